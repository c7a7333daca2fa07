import { Group, Paper, Text } from "@mantine/core";
import { colors, tones } from "@repasse/domain";
import type { Books } from "@repasse/domain/operator";
import { Fragment } from "react";
import { DataTable, Detail } from "@/components/DataTable";
import { Panel } from "@/components/Panel";
import { OrderLink } from "@/components/TextLink";
import { money, written } from "@/lib/format";
import { debtStatusNames } from "@/lib/money-names";
import { words } from "@/lib/words";
import { texts } from "./texts";

/** The books' equation, term by term. */
export function TotalsRow({ books: { totals, counts } }: { books: Books }) {
  const terms = [
    ["", texts.received, totals.receivedCents, texts.payments(counts.payments)],
    ["=", texts.refunded, totals.refundedCents, texts.refunds(counts.refunds)],
    ["+", texts.paidOut, totals.paidOutCents, texts.payouts(counts.payouts)],
    ["+", texts.fees, totals.feeCents, texts.feesHint],
    ["+", texts.held, totals.heldCents, texts.heldHint],
    ["−", texts.losses, totals.lossCents, texts.lossesHint],
  ] as const;
  return (
    <Group gap={4}>
      {terms.map(([sign, name, cents, hint]) => (
        <Fragment key={name}>
          {sign && <Text c="dimmed">{sign}</Text>}
          <Paper
            withBorder={!!sign}
            radius="lg"
            p="sm"
            flex="1 1 140px"
            bg={sign ? undefined : tones.purple.ground}
          >
            <Detail>{name}</Detail>
            <Text fw={700} fz={19} c={sign === "−" && cents > 0 ? colors.red : undefined}>
              {money(cents)}
            </Text>
            <Detail>{hint}</Detail>
          </Paper>
        </Fragment>
      ))}
    </Group>
  );
}

type Held = Books["heldAtStart"];

const HELD_PARTS: [string, (held: Held) => number][] = [
  [texts.openOrders, (held) => held.openOrdersCents],
  [texts.unsentPayouts, (held) => held.unsentPayoutsCents],
  [texts.unsentRefunds, (held) => held.unsentRefundsCents],
  [words.total, (held) => held.openOrdersCents + held.unsentPayoutsCents + held.unsentRefundsCents],
];

export function HeldPanel({ books: { heldAtStart, heldAtEnd } }: { books: Books }) {
  return (
    <Panel title={texts.whatIsHeld}>
      <DataTable
        label={texts.whatIsHeld}
        rows={HELD_PARTS.map(([name, of]) => ({
          name,
          start: of(heldAtStart),
          end: of(heldAtEnd),
        }))}
        keyOf={({ name }) => name}
        empty={texts.noMovement}
        columns={[
          { name: texts.part, cell: ({ name }) => name },
          { name: texts.atStart, isFigure: true, cell: ({ start }) => money(start) },
          { name: texts.atEnd, isFigure: true, cell: ({ end }) => money(end) },
          { name: texts.change, isFigure: true, cell: ({ start, end }) => money(end - start) },
        ]}
      />
    </Panel>
  );
}

export function LossesPanel({ books: { losses } }: { books: Books }) {
  return (
    <Panel title={texts.losses}>
      <DataTable
        label={texts.losses}
        rows={losses}
        keyOf={(_, index) => index}
        empty={texts.noLosses}
        columns={[
          { name: words.when, cell: ({ at }) => written(at).day },
          { name: words.order, cell: ({ orderId }) => <OrderLink id={orderId} /> },
          {
            name: texts.debt,
            cell: ({ debtStatus }) => (debtStatus ? debtStatusNames[debtStatus] : "–"),
          },
          { name: words.amount, isFigure: true, cell: ({ amountCents }) => money(amountCents) },
        ]}
      />
      {losses.length > 0 && <Detail>{texts.lossesNote}</Detail>}
    </Panel>
  );
}
