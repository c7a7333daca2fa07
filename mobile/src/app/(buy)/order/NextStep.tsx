import { Button } from "@/components/Button";
import { Deadline } from "@/components/Deadline";
import { HoldActions } from "@/components/HoldActions";
import { Notice } from "@/components/Notice";
import { STATUS_LOOKS } from "@/components/StatusChip";
import { Strong } from "@/components/Text";
import { TransferNotice } from "@/components/TransferNotice";
import { spacing } from "@/constants/theme";
import { money } from "@/i18n/format";
import { purchaseTexts } from "@/i18n/purchase";
import { transferStage } from "@/lib/orders/transfer-stage";
import { useSalesAreOpen } from "@/lib/reads/useSalesAreOpen";
import { useHasPassed } from "@/stores/clock";
import { useNavigation } from "@react-navigation/native";
import { isOneOf, undeliveredDeadline, UNDONE_STATUSES, type Order } from "@repasse/domain";
import { StyleSheet, View } from "react-native";
import { ConfirmOrReport } from "./ConfirmOrReport";
import { GiveUp } from "./GiveUp";

/** Why the order stands as it does. For a ticket on its way, that ends in where it goes. */
function Reason({ order: { status, timeline, deliveryEmail, refundStatus } }: { order: Order }) {
  const t = purchaseTexts();
  const isEmailed = isOneOf(["paid", "delivered", "completed"], status);
  return (
    <Notice icon={isEmailed ? "mail" : STATUS_LOOKS[status].icon}>
      {t.causes[timeline.at(-1)?.cause ?? "reservation"]}
      {isEmailed && <Strong>{`\n${deliveryEmail}`}</Strong>}
      {status === "cancelled" && refundStatus === "none" && ` ${t.notCharged}`}
    </Notice>
  );
}

/** What happens next and by when, and what the buyer can do about it. */
export function NextStep({ order }: { order: Order }) {
  const t = purchaseTexts();
  const navigation = useNavigation();
  const { status, show, eventId, dateId } = order;
  const refund = transferStage(order.refundStatus, order.refundWaitsFor);
  const isOnSale = useSalesAreOpen(show);
  const hasStarted = useHasPassed(show.startsAt);
  const support = { label: t.getHelp, onPress: () => navigation.navigate("Help") };

  return (
    <View style={styles.stack}>
      <Reason order={order} />
      {order.deliveryNote && (
        <Notice tone="purple" icon="message-circle" title={t.sellersNote}>
          {order.deliveryNote}
        </Notice>
      )}
      {order.reportReason && (
        <Notice tone="neutral" icon="flag" title={t.yourReport}>
          {order.reportReason}
        </Notice>
      )}
      {refund && (
        <TransferNotice stage={refund} title={t.refundOf(money(order.refundCents))}>
          {status !== "refunded" && `${t.strayPayment} `}
          {t.refund[refund]}
        </TransferNotice>
      )}

      {status === "reserved" && (
        <>
          <HoldActions order={order} />
          <GiveUp orderId={order.id} />
        </>
      )}
      {status === "paid" && (
        <>
          {hasStarted ? (
            <Notice tone="warning" icon="clock" action={support}>
              {t.overdue}
            </Notice>
          ) : (
            <Notice tone="info" icon="bell-off">
              {t.checkBack}
            </Notice>
          )}
          <Deadline
            words={t.refundIfUndelivered}
            at={undeliveredDeadline(show.startsAt)}
            timeZone={show.timeZone}
          />
        </>
      )}
      {status === "delivered" && <ConfirmOrReport order={order} />}
      {status === "completed" && show.eventStatus === "cancelled" && (
        <Notice tone="danger" icon="alert-triangle">
          {t.showCancelled}
        </Notice>
      )}
      {status === "disputed" && <Button variant="secondary" {...support} />}
      {isOneOf(UNDONE_STATUSES, status) && isOnSale && (
        <Button
          variant="secondary"
          label={t.findOthers}
          onPress={() => navigation.navigate("Event", { eventId, dateId })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ stack: { gap: spacing.md } });
