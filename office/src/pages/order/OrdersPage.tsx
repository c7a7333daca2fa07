import { OPEN_STATUSES } from "@repasse/domain";
import type { OrderRow } from "@repasse/domain/operator";
import { PagedTable } from "@/components/DataTable";
import { Filters } from "@/components/Filters";
import { Page } from "@/components/Page";
import { ORDER_TABLE } from "@/components/record-tables";
import { withQuery } from "@/lib/api";
import { orderStatusNames } from "@/lib/market-names";
import { usePagedRead } from "@/lib/reads";
import { useFilter } from "@/lib/useFilter";
import { words } from "@/lib/words";
import { texts } from "./texts";

const STATUSES = Object.fromEntries(
  OPEN_STATUSES.map((status) => [status, orderStatusNames[status]]),
);

export function OrdersPage() {
  const [q] = useFilter("q");
  const [status] = useFilter("status");
  const orders = usePagedRead<OrderRow>(withQuery("/orders", { q, status }));
  return (
    <Page title={words.orders}>
      <Filters label={texts.find} statuses={STATUSES} />
      <PagedTable {...ORDER_TABLE} read={orders} empty={texts.none} />
    </Page>
  );
}
