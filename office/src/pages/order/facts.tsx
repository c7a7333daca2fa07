import { Divider, Group, Image, Paper, Text } from "@mantine/core";
import { colors, formatMobile, priceOrder, type Order } from "@repasse/domain";
import type { OrderFile, Person } from "@repasse/domain/operator";
import { Fragment } from "react";
import { Detail } from "@/components/DataTable";
import { Facts } from "@/components/Facts";
import { Panel } from "@/components/Panel";
import { SettleDebt } from "@/components/SettleDebt";
import { StandingChips, StatusChip } from "@/components/StatusChips";
import { PersonLink, TextLink } from "@/components/TextLink";
import { dotted, money, written } from "@/lib/format";
import { causeNames } from "@/lib/market-names";
import { debtStatusNames } from "@/lib/money-names";
import { words } from "@/lib/words";
import { texts } from "./texts";

export function Tickets({ order }: { order: Order }) {
  const { show, formerStartsAt, formerVenueName } = order;
  const former = dotted(
    formerStartsAt && written(formerStartsAt, show.timeZone).fullDayTime,
    formerVenueName,
  );
  return (
    <Paper withBorder radius="lg" p="md">
      <Group>
        {show.imageUrl && <Image src={show.imageUrl} alt="" w={48} h={48} radius="md" />}
        <div style={{ flex: "1 1 200px" }}>
          <TextLink to={`/shows/${order.eventId}`}>{show.eventName}</TextLink>
          <Text c="dimmed">
            {dotted(
              show.dateLabel,
              written(show.startsAt, show.timeZone).fullDayTime,
              show.venueName,
              show.city,
            )}
          </Text>
          {former && <Detail>{`${texts.wasBefore}: ${former}`}</Detail>}
        </div>
        {show.eventStatus !== "on_sale" && <StatusChip status={show.eventStatus} />}
        <div>
          <Text fw={600}>{dotted(`${order.qty} × ${show.sectorName}`, order.ticketType)}</Text>
          <Detail>{order.details}</Detail>
        </div>
      </Group>
    </Paper>
  );
}

export const Quote = ({ label, text }: { label: string; text: string | null }) =>
  text && (
    <Paper bg={colors.strip} p="sm">
      <Text size="xs" fw={600}>
        {label}
      </Text>
      <Text className="typed">{text}</Text>
    </Paper>
  );

interface PartyProps {
  title: string;
  person: Person;
  said: [label: string, text: string | null][];
}

export function Party({ title, person, said }: PartyProps) {
  const { purchases, sales, disputes, openDebtCents } = person.record;
  return (
    <Panel title={title} aside={<StandingChips person={person} />}>
      <div>
        <PersonLink {...person} />
        <Text c="dimmed" className="typed">
          {person.email ?? `${texts.reference} ${person.claimReference}`}
        </Text>
        <Text c="dimmed">{person.phone && formatMobile(person.phone)}</Text>
        <Detail>
          {dotted(
            texts.record(purchases, sales, disputes),
            openDebtCents > 0 && texts.owes(money(openDebtCents)),
          )}
        </Detail>
      </div>
      {said.map(([label, text]) => (
        <Quote key={label} label={label} text={text} />
      ))}
    </Panel>
  );
}

export function HistoryPanel({ order }: { order: Order }) {
  return (
    <Panel title={texts.history}>
      <Facts
        facts={order.timeline.map(({ cause, at }) => [causeNames[cause], written(at).dayTime])}
      />
      <Divider />
      <Facts
        facts={[
          [texts.deliverBy, order.deliverBy && written(order.deliverBy).dayTime],
          [texts.claimUntil, order.claimUntil && written(order.claimUntil).dayTime],
          [texts.deliverTo, order.deliveryEmail],
          [texts.formerEmail, order.formerDeliveryEmail],
          [texts.deliveredTo, order.deliveredTo],
        ]}
      />
    </Panel>
  );
}

export function MoneyPanel({ file: { order, payments, debts } }: { file: OrderFile }) {
  const { subtotalCents } = priceOrder(order.qty, order.unitPriceCents);
  return (
    <Panel title={texts.money}>
      <Facts
        facts={[
          [`${order.qty} × ${money(order.unitPriceCents)}`, money(subtotalCents)],
          [texts.fee, money(order.feeCents)],
          [words.total, money(order.totalCents)],
          [texts.received, payments.length === 0 && money(0)],
        ]}
      />
      {payments.map(({ endToEndId, accepted, amountCents, returnedCents, settledAt }) => (
        <Fragment key={endToEndId}>
          <Divider />
          <Facts
            facts={[
              [accepted ? texts.received : texts.stray, money(amountCents)],
              [texts.returned, returnedCents > 0 && money(returnedCents)],
            ]}
          />
          <Detail>{dotted(written(settledAt).dayTime, endToEndId)}</Detail>
        </Fragment>
      ))}
      {debts.map((debt, index) => (
        <Fragment key={index}>
          <Divider />
          <Facts
            facts={[[texts.debt, dotted(money(debt.amountCents), debtStatusNames[debt.status])]]}
          />
          <SettleDebt debt={debt} />
        </Fragment>
      ))}
    </Panel>
  );
}
