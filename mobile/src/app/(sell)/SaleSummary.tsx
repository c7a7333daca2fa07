import { ShowRow } from "@/components/ShowRow";
import { StatusChip } from "@/components/StatusChip";
import { Strong, Text } from "@/components/Text";
import { money } from "@/i18n/format";
import { salesTexts } from "@/i18n/sales";
import { isOneOf, priceOrder, UNDONE_STATUSES, type Order } from "@repasse/domain";

export function SaleHeading({ sale }: { sale: Order }) {
  return (
    <ShowRow
      of={sale}
      detail={`${sale.qty} × ${sale.show.sectorName} · ${sale.ticketType}`}
      tag={<StatusChip status={sale.status} />}
    />
  );
}

/** What the seller gets, which leaves out the buyer's fee. */
export function SaleAmount({ sale }: { sale: Order }) {
  const t = salesTexts();
  const amount = money(priceOrder(sale.qty, sale.unitPriceCents).subtotalCents);
  if (isOneOf(UNDONE_STATUSES, sale.status)) return <Text color="muted">{t.noPayout(amount)}</Text>;
  return (
    <Text color="muted">
      {t.yourPayout} <Strong color="purple">{amount}</Strong>
    </Text>
  );
}
