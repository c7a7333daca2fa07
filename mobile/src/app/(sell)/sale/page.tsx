import { Card } from "@/components/Card";
import { Deadline } from "@/components/Deadline";
import { Divider } from "@/components/Divider";
import { Loaded } from "@/components/Loaded";
import { Notice } from "@/components/Notice";
import { OrderNotes } from "@/components/OrderNotes";
import { OrderNotFound } from "@/components/OrderNotFound";
import { OrderSupport } from "@/components/OrderSupport";
import { OrderTimeline } from "@/components/OrderTimeline";
import { Screen } from "@/components/Screen";
import { ShowChange } from "@/components/ShowChange";
import { Spread } from "@/components/Spread";
import { storyLook } from "@/components/StatusChip";
import { Text } from "@/components/Text";
import { spacing } from "@/constants/theme";
import { commonTexts } from "@/i18n/common";
import { money } from "@/i18n/format";
import { saleStoryTexts } from "@/i18n/sales-story";
import { ticketTexts } from "@/i18n/ticket";
import type { ScreenProps } from "@/lib/navigation/screens";
import { lookUp } from "@/lib/orders/look-up";
import { useOrder } from "@/lib/orders/useOrder";
import { useStory } from "@/lib/orders/useStory";
import { claimDeadline, type Order, type OrderStory } from "@repasse/domain";
import { StyleSheet, View } from "react-native";
import { saleAmount, SaleHeading, SaleStatus } from "../SaleSummary";
import { SendBy } from "../SendBy";
import { DeliveryEmail } from "./DeliveryEmail";
import { Payout } from "./Payout";
import { SaleActions } from "./SaleActions";

/** What has happened, and whatever follows from it with no deadline. */
function standing({ status, returnedCents }: Order, story: OrderStory): string {
  const { happened, next, cancelCause } = story;
  const t = saleStoryTexts();
  return [
    lookUp(t.happened, happened, ticketTexts().changed),
    (cancelCause === "date_moved" || cancelCause === "seller_suspended") &&
      t.mayCancel[cancelCause],
    returnedCents > 0 && status !== "refunded" && t.returned(money(returnedCents)),
    next?.step === "review" && t.review,
    next?.step === "refund" && t.refund,
    next?.step === "refund_decision" && t.refundDecision,
  ]
    .filter(Boolean)
    .join(" ");
}

function NextDeadline({ sale: { show }, story: { next } }: { sale: Order; story: OrderStory }) {
  const t = saleStoryTexts();
  switch (next?.step) {
    case "refund_if_undelivered":
      return <Deadline words={t.refundIfUndelivered} at={next.at} timeZone={show.timeZone} />;
    case "confirm":
      return <Deadline words={t.confirm} at={next.at} timeZone={show.timeZone} />;
    case "claim":
    case "claim_later":
      return <Deadline words={t.claim} at={claimDeadline(show)} timeZone={show.timeZone} />;
    default:
      return null;
  }
}

function SaleDetail({ sale }: { sale: Order }) {
  const story = useStory(sale, "seller");
  const amount = saleAmount(sale, story);
  const [payout] = story.transfers;
  const isSettled = sale.status === "completed" && story.happened !== "show_cancelled";
  const happened = (
    <Notice icon={storyLook(sale.status, story).icon}>{standing(sale, story)}</Notice>
  );
  const exchange = (
    <>
      <DeliveryEmail sale={sale} />
      <OrderNotes order={sale} party="seller" />
      <SaleActions sale={sale} story={story} />
      <NextDeadline sale={sale} story={story} />
    </>
  );

  return (
    <>
      <Card style={styles.card}>
        <SaleHeading sale={sale} />
        {sale.details ? <Text color="muted">{sale.details}</Text> : null}
        <ShowChange of={sale} />
        <Divider />
        <Spread>
          <View accessible style={styles.amount}>
            <Text variant="caption" color="muted">
              {amount.label}
            </Text>
            <Text variant="title" color={amount.isPayout ? "purple" : "muted"}>
              {money(amount.cents)}
            </Text>
          </View>
          <SaleStatus status={sale.status} story={story} />
        </Spread>
        {!isSettled && happened}
        <SendBy sale={sale} story={story} />
        {payout && <Payout payout={payout} timeZone={sale.show.timeZone} />}
        {!isSettled && exchange}
      </Card>
      <Card style={styles.card}>
        <OrderTimeline order={sale} story={story} />
        {/* Once a sale has completed, its payout comes first and the rest is history. */}
        {isSettled && happened}
        {isSettled && exchange}
        <OrderSupport orderId={sale.id} />
      </Card>
    </>
  );
}

export default function SalePage({ route }: ScreenProps<"Sale">) {
  const read = useOrder(route.params.orderId, "seller");
  return (
    <Screen title={commonTexts().screens.Sale} read={read}>
      <Loaded read={read} notFound={<OrderNotFound list="Sales" />}>
        {(sale) => <SaleDetail sale={sale} />}
      </Loaded>
    </Screen>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.md }, amount: { maxWidth: "100%" } });
