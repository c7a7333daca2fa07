import { Stack, Tabs, Text } from "@mantine/core";
import type { OwnListing } from "@repasse/domain";
import type { Debt, OrderRow } from "@repasse/domain/operator";
import { ActionDialog } from "@/components/ActionDialog";
import { ActionLog, ACTIONS_TITLE } from "@/components/ActionLog";
import { Detail, PagedTable, type Column } from "@/components/DataTable";
import { ORDER_TABLE } from "@/components/record-tables";
import { SettleDebt } from "@/components/SettleDebt";
import { OrderLink, TextLink } from "@/components/TextLink";
import { call, withQuery } from "@/lib/api";
import { dotted, money, written } from "@/lib/format";
import { listingStatusNames } from "@/lib/market-names";
import { debtStatusNames } from "@/lib/money-names";
import { usePagedRead } from "@/lib/reads";
import { useFilter } from "@/lib/useFilter";
import { words } from "@/lib/words";
import { texts } from "./texts";

const LISTING_COLUMNS: Column<OwnListing>[] = [
  {
    name: words.show,
    cell: ({ eventId, show }) => (
      <>
        <TextLink to={`/shows/${eventId}`}>{show.eventName}</TextLink>
        <Detail>{written(show.startsAt, show.timeZone).fullDayTime}</Detail>
      </>
    ),
  },
  {
    name: texts.tickets,
    cell: ({ show, ticketType, details }) => (
      <>
        {dotted(show.sectorName, ticketType)}
        <Detail>{details}</Detail>
      </>
    ),
  },
  { name: words.status, cell: ({ status }) => listingStatusNames[status] },
  {
    name: texts.available,
    isFigure: true,
    cell: (listing) => `${listing.quantityAvailable} / ${listing.quantityTotal}`,
  },
  { name: texts.price, isFigure: true, cell: ({ unitPriceCents }) => money(unitPriceCents) },
  {
    name: words.actions,
    isFigure: true,
    cell: ({ id }) => (
      <ActionDialog
        label={texts.removeListing}
        isDangerous
        run={(note) => call("POST", `/listings/${id}/remove`, { note })}
      >
        <Text>{texts.removing}</Text>
      </ActionDialog>
    ),
  },
];

const DEBT_COLUMNS: Column<Debt>[] = [
  { name: words.order, cell: ({ orderId }) => <OrderLink id={orderId} /> },
  { name: words.when, cell: ({ since }) => written(since).fullDay },
  { name: words.status, cell: ({ status }) => debtStatusNames[status] },
  { name: words.amount, isFigure: true, cell: ({ amountCents }) => money(amountCents) },
  { name: words.actions, cell: (debt) => <SettleDebt debt={debt} /> },
];

const Orders = ({ path }: { path: string }) => (
  <PagedTable {...ORDER_TABLE} read={usePagedRead<OrderRow>(path)} empty={texts.empty} />
);

const Listings = ({ path }: { path: string }) => (
  <PagedTable
    read={usePagedRead<OwnListing>(path)}
    label={texts.listings}
    columns={LISTING_COLUMNS}
    keyOf={({ id }) => id}
    empty={texts.empty}
  />
);

const Debts = ({ path }: { path: string }) => (
  <PagedTable
    read={usePagedRead<Debt>(path)}
    label={texts.debts}
    columns={DEBT_COLUMNS}
    keyOf={({ orderId }) => orderId}
    empty={texts.empty}
  />
);

export function PersonLists({ userId }: { userId: string }) {
  const [tab, setTab] = useFilter("tab", "orders");
  const orders = `/users/${userId}/orders`;
  const tabs = [
    { value: "orders", name: words.orders, list: <Orders path={orders} /> },
    {
      value: "listings",
      name: texts.listings,
      list: <Listings path={`/users/${userId}/listings`} />,
    },
    {
      value: "disputes",
      name: texts.disputes,
      list: <Orders path={withQuery(orders, { only: "disputes" })} />,
    },
    { value: "debts", name: texts.debts, list: <Debts path={`/users/${userId}/debts`} /> },
    { value: "actions", name: ACTIONS_TITLE, list: <ActionLog subject={userId} /> },
  ];
  return (
    <Tabs value={tab} onChange={setTab} keepMounted={false}>
      <Tabs.List mb="sm">
        {tabs.map(({ value, name }) => (
          <Tabs.Tab key={value} value={value}>
            {name}
          </Tabs.Tab>
        ))}
      </Tabs.List>
      {tabs.map(({ value, list }) => (
        <Tabs.Panel key={value} value={value}>
          <Stack gap="sm">{list}</Stack>
        </Tabs.Panel>
      ))}
    </Tabs>
  );
}
