import { Button } from "@/components/Button";
import { Deadline } from "@/components/Deadline";
import { HoldActions } from "@/components/HoldActions";
import { MailWarning } from "@/components/MailWarning";
import { Notice } from "@/components/Notice";
import { OfflineNotice } from "@/components/OfflineNotice";
import { OrderNotes } from "@/components/OrderNotes";
import { TransferNotice } from "@/components/TransferNotice";
import { spacing } from "@/constants/theme";
import { purchaseTexts } from "@/i18n/purchase";
import { purchaseActionTexts } from "@/i18n/purchase-actions";
import { useNavigation } from "@react-navigation/native";
import type { Order, OrderStory, StoryAction } from "@repasse/domain";
import { StyleSheet, View } from "react-native";
import { Cancel } from "./Cancel";
import { ConfirmOrReport } from "./ConfirmOrReport";
import { Correction } from "./Correction";
import { OrderAgain } from "./OrderAgain";
import { Protection } from "./Protection";
import { Standing } from "./Standing";

const WRITES: readonly StoryAction[] = [
  "give_up",
  "correct_email",
  "edit_note",
  "confirm",
  "claim",
];

/** What has happened, what comes next and by when, and what the buyer can do about it. */
export function NextStep({ order, story }: { order: Order; story: OrderStory }) {
  const t = purchaseTexts();
  const navigation = useNavigation();
  const { id, eventId, dateId } = order;
  const { timeZone } = order.show;
  const { next, cancelCause } = story;
  const can = (action: StoryAction) => story.actions.includes(action);

  return (
    <View style={styles.stack}>
      <Standing order={order} story={story} />
      <OrderNotes order={order} party="buyer" />
      {story.transfers.map((transfer, index) => (
        <TransferNotice key={index} transfer={transfer} timeZone={timeZone} />
      ))}
      {(cancelCause === "date_moved" || cancelCause === "seller_suspended") && (
        <Notice tone="info" icon="rotate-ccw">
          {t.mayCancel[cancelCause]}
        </Notice>
      )}
      {next?.step === "deliver" && (
        <Deadline words={can("cancel") ? t.due : t.deliver} at={next.at} timeZone={timeZone} />
      )}

      {WRITES.some(can) && <OfflineNotice />}
      {can("pay") && <HoldActions order={order} />}
      {can("give_up") && <Cancel orderId={id} cause={cancelCause} />}
      {can("cancel") && <Cancel orderId={id} cause={cancelCause} />}
      {can("confirm") && <ConfirmOrReport orderId={id} />}
      {(can("correct_email") || can("edit_note")) && (
        <Correction order={order} withEmail={can("correct_email")} />
      )}
      {can("order_again") && <OrderAgain order={order} />}
      {can("find_others") && (
        <Button
          variant="secondary"
          label={purchaseActionTexts().findOthers}
          onPress={() => navigation.navigate("Event", { eventId, dateId })}
        />
      )}

      {next?.step === "refund_if_undelivered" && (
        <Deadline words={t.refundIfUndelivered} at={next.at} timeZone={timeZone} />
      )}
      {next?.step === "confirm" && <Deadline words={t.confirm} at={next.at} timeZone={timeZone} />}
      {(next?.step === "claim" || next?.step === "claim_later") && (
        <Protection order={order} canClaim={can("claim")} />
      )}
      {(order.status === "paid" || order.status === "delivered") && <MailWarning />}
    </View>
  );
}

const styles = StyleSheet.create({ stack: { gap: spacing.md } });
