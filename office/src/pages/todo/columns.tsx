import { Button, Group, Text } from "@mantine/core";
import { colors, DAY, type Tone } from "@repasse/domain";
import {
  ATTENTION_GROUP_NAMES,
  ATTENTION_GROUPS,
  type AttentionGroup,
  type AttentionItem,
} from "@repasse/domain/operator";
import { IconChevronRight } from "@tabler/icons-react";
import { Link } from "react-router";
import { Chip } from "@/components/Chip";
import { Detail, type Column } from "@/components/DataTable";
import { TextLink } from "@/components/TextLink";
import { groupNames, kindNames, nextStepNames } from "@/lib/attention-names";
import { age, dotted, elapsed, money, shortId } from "@/lib/format";
import { nameIn } from "@/lib/language";
import { waitReasonNames } from "@/lib/money-names";
import { words } from "@/lib/words";
import { texts } from "./texts";

const GROUP_TONES: Record<AttentionGroup, Tone> = {
  disputes: "danger",
  transfers: "warning",
  cancelled: "teal",
  debts: "purple",
  bank: "info",
  holds: "neutral",
  sellers: "neutral",
};
const OVERDUE_AFTER = 2 * DAY;

function GroupChip({ kind }: Pick<AttentionItem, "kind">) {
  const group = ATTENTION_GROUP_NAMES.find((name) =>
    ATTENTION_GROUPS[name].some((one) => one === kind),
  );
  return group && <Chip tone={GROUP_TONES[group]}>{groupNames[group]}</Chip>;
}

export function headline({ kind, reasons, quote }: AttentionItem) {
  if (kind === "dispute") {
    return `${reasons.includes("claim") ? texts.claim : texts.report}${quote ? `: “${quote}”` : ""}`;
  }
  const why = reasons.map((reason) => nameIn(waitReasonNames, reason)).join("; ");
  return why ? `${kindNames[kind]}: ${why}` : kindNames[kind];
}

function Happened({ item }: { item: AttentionItem }) {
  const { kind, orderId, details, claimReference } = item;
  return (
    <>
      <Text
        fw={600}
        lineClamp={kind === "dispute" ? 2 : undefined}
        miw={220}
        style={{ overflowWrap: "anywhere" }}
      >
        {headline(item)}
      </Text>
      <Detail>
        {dotted(
          item.eventName ?? item.subject,
          orderId && `${words.order} ${shortId(orderId)}`,
          kind === "dispute" && (item.reasons.includes("replied") ? texts.replied : texts.noReply),
          !!details?.orders && texts.orders(details.orders),
          !!details?.holds && texts.unpaid(details.unpaid ?? 0, details.holds),
          claimReference && `${texts.reference} ${claimReference}`,
        )}
      </Detail>
      <Group gap="0 12px">
        {details?.userIds?.map((id, index) => (
          <TextLink key={id} to={`/people/${id}`}>
            {texts.account(index + 1)}
          </TextLink>
        ))}
      </Group>
    </>
  );
}

function NextStep({ item: { kind, orderId, eventId } }: { item: AttentionItem }) {
  const path = orderId
    ? `/orders/${orderId}`
    : kind === "paid_out_on_cancelled_event" && `/shows/${eventId}`;
  if (!path) return nextStepNames[kind];
  return (
    <Button
      component={Link}
      to={path}
      variant="light"
      fullWidth
      miw="max-content"
      justify="space-between"
      rightSection={<IconChevronRight size={16} />}
    >
      {nextStepNames[kind]}
    </Button>
  );
}

export const ITEM_COLUMNS: Column<AttentionItem>[] = [
  { name: texts.kind, cell: ({ kind }) => <GroupChip kind={kind} /> },
  { name: texts.happened, cell: (item) => <Happened item={item} /> },
  {
    name: texts.age,
    isFigure: true,
    cell: ({ since }) => (
      <Text c={elapsed(since) >= OVERDUE_AFTER ? colors.red : undefined}>{age(since)}</Text>
    ),
  },
  {
    name: words.amount,
    isFigure: true,
    cell: ({ amountCents }) => (
      <Text fw={600}>{amountCents === null ? "–" : money(amountCents)}</Text>
    ),
  },
  { name: texts.nextStep, cell: (item) => <NextStep item={item} /> },
];
