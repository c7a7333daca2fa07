import { Group } from "@mantine/core";
import { formatMobile } from "@repasse/domain";
import type { OrderRow, PersonRow, ShowRow } from "@repasse/domain/operator";
import { dotted, money, written } from "@/lib/format";
import { pickNames } from "@/lib/language";
import { words } from "@/lib/words";
import { Detail, type Column } from "./DataTable";
import { StandingChips, StatusChip } from "./StatusChips";
import { OrderLink, PersonLink, TextLink } from "./TextLink";

const texts = pickNames({
  phone: ["Phone", "Celular"],
  joined: ["Joined", "Cadastro"],
  firstDate: ["First date", "Primeira data"],
  dates: ["Dates", "Datas"],
});

const layout = <Row extends { id: string }>(label: string, columns: Column<Row>[]) => ({
  label,
  columns,
  keyOf: ({ id }: Row) => id,
  empty: words.noMatch,
});

export const ORDER_TABLE = layout<OrderRow>(words.orders, [
  { name: words.order, cell: ({ id }) => <OrderLink id={id} /> },
  { name: words.when, cell: ({ createdAt }) => written(createdAt).fullDayTime },
  { name: words.show, cell: ({ qty, eventName }) => `${qty} × ${eventName}` },
  { name: words.buyer, cell: (order) => <PersonLink id={order.buyerId} name={order.buyerName} /> },
  {
    name: words.seller,
    cell: (order) => <PersonLink id={order.sellerId} name={order.sellerName} />,
  },
  { name: words.status, cell: ({ status }) => <StatusChip status={status} /> },
  { name: words.total, isFigure: true, cell: ({ totalCents }) => money(totalCents) },
]);

export const PEOPLE_TABLE = layout<PersonRow>(words.people, [
  {
    name: words.name,
    cell: (person) => (
      <Group gap="xs">
        <PersonLink {...person} />
        <StandingChips person={person} />
      </Group>
    ),
  },
  { name: words.email, cell: ({ email }) => email },
  { name: texts.phone, cell: ({ phone }) => phone && formatMobile(phone) },
  { name: texts.joined, cell: ({ createdAt }) => written(createdAt).fullDay },
]);

export const SHOW_TABLE = layout<ShowRow>(words.shows, [
  {
    name: words.show,
    cell: ({ id, name, venueName, city }) => (
      <>
        <TextLink to={`/shows/${id}`}>{name}</TextLink>
        <Detail>{dotted(venueName, city)}</Detail>
      </>
    ),
  },
  { name: texts.firstDate, cell: (show) => written(show.firstDate, show.timeZone).fullDayTime },
  { name: words.status, cell: ({ status }) => <StatusChip status={status} /> },
  { name: texts.dates, isFigure: true, cell: ({ dateCount }) => dateCount },
]);
