import { ShowRow } from "@/components/ShowRow";
import { StatusChip, Tag } from "@/components/StatusChip";
import { salesTexts } from "@/i18n/sales";
import { priceOrder, type Order, type OrderStatus, type OrderStory } from "@repasse/domain";

export function SaleHeading({ sale }: { sale: Order }) {
  return (
    <ShowRow of={sale} detail={`${sale.qty} × ${sale.show.sectorName} · ${sale.ticketType}`} />
  );
}

/** To a seller, "Paid" alone would read as their own payout. */
export function SaleStatus({ status, story }: { status: OrderStatus; story?: OrderStory }) {
  return status === "paid" ? (
    <Tag label={salesTexts().buyerPaid} tone="info" icon="credit-card" />
  ) : (
    <StatusChip status={status} story={story} />
  );
}

/** The sale's amount, less the buyer's fee. It is called a payout only while one is to come. */
export function saleAmount(sale: Order, { happened }: OrderStory) {
  const t = salesTexts();
  const cents = priceOrder(sale.qty, sale.unitPriceCents).subtotalCents;
  const unpaid = (label: string) => ({ label, cents, isPayout: false });
  if (sale.status === "reserved") return unpaid(t.notPaidYet);
  if (sale.status === "cancelled") return unpaid(t.notPaid);
  if (sale.status === "refunded" || happened === "show_cancelled") {
    return unpaid(sale.payoutStatus === "paid" ? t.paidToYou : t.noPayout);
  }
  return { label: t.yourPayout, cents, isPayout: true };
}
