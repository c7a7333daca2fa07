import type { ScreenProps } from "@/lib/navigation/screens";
import { Card } from "@/components/Card";
import { Deadline } from "@/components/Deadline";
import { Divider } from "@/components/Divider";
import { Loaded } from "@/components/Loaded";
import { Notice } from "@/components/Notice";
import { OrderNotFound } from "@/components/OrderNotFound";
import { OrderTimeline } from "@/components/OrderTimeline";
import { Screen } from "@/components/Screen";
import { STATUS_LOOKS } from "@/components/StatusChip";
import { Text } from "@/components/Text";
import { TransferNotice } from "@/components/TransferNotice";
import { spacing } from "@/constants/theme";
import { commonTexts } from "@/i18n/common";
import { salesTexts } from "@/i18n/sales";
import { ticketTexts } from "@/i18n/ticket";
import { useOrder } from "@/lib/orders/useOrder";
import { transferStage } from "@/lib/orders/transfer-stage";
import { reportDeadline, type Order } from "@repasse/domain";
import { StyleSheet } from "react-native";
import { SaleAmount, SaleHeading } from "../SaleSummary";
import { DeliveryActions } from "./DeliveryActions";
import { DeliveryEmail } from "./DeliveryEmail";

function SaleDetail({ sale }: { sale: Order }) {
  const t = salesTexts();
  const { status, deliveredAt, show } = sale;
  const payout = transferStage(sale.payoutStatus, sale.payoutWaitsFor);
  return (
    <>
      <Card style={styles.card}>
        <SaleHeading sale={sale} />
        <SaleAmount sale={sale} />
        <Divider />
        <Notice icon={STATUS_LOOKS[status].icon}>
          {t.causes[sale.timeline.at(-1)?.cause ?? "reservation"]}
        </Notice>
        {payout && status === "completed" && (
          <TransferNotice stage={payout} title={t.payout[payout]}>
            {t.payoutNote[payout]}
          </TransferNotice>
        )}
        {sale.reportReason && (
          <Notice tone="neutral" icon="flag" title={t.buyersReport}>
            {sale.reportReason}
          </Notice>
        )}
        {sale.deliveryEmail && <DeliveryEmail address={sale.deliveryEmail} />}
        {sale.deliveryNote && (
          <Notice tone="purple" icon="message-circle" title={t.yourNote}>
            {sale.deliveryNote}
          </Notice>
        )}
        {status === "paid" && <DeliveryActions sale={sale} />}
        {status === "delivered" && deliveredAt && (
          <Deadline
            words={t.completesAt}
            at={reportDeadline(deliveredAt)}
            timeZone={show.timeZone}
          />
        )}
      </Card>
      <Card style={styles.card}>
        <OrderTimeline order={sale} party="seller" />
        <Text variant="caption" color="muted" center selectable>
          {ticketTexts().reference(sale.id)}
        </Text>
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

const styles = StyleSheet.create({ card: { gap: spacing.md } });
