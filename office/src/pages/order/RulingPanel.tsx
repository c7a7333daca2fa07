import { Button, Radio, Stack, Text, Textarea } from "@mantine/core";
import { useForm } from "@mantine/form";
import {
  rulingSchema,
  type OrderFile,
  type Outcome,
  type RulingEffect,
} from "@repasse/domain/operator";
import { useState } from "react";
import { Callout, Problem } from "@/components/Callout";
import { Detail } from "@/components/DataTable";
import { Facts } from "@/components/Facts";
import { Panel } from "@/components/Panel";
import { call } from "@/lib/api";
import { money } from "@/lib/format";
import { checkFields } from "@/lib/problems";
import { useAction } from "@/lib/useAction";
import { words } from "@/lib/words";
import { Quote } from "./facts";
import { texts } from "./texts";

export function RulingPanel({ file: { order, rulings } }: { file: OrderFile }) {
  // A choice stands only for the order as it was then, whenever the page is read again.
  const [choice, setChoice] = useState<{ outcome: Outcome; version: string } | null>(null);
  const form = useForm({
    initialValues: { message: "", note: "" },
    validate: (values) => checkFields(rulingSchema, { ...values, ...choice }),
  });
  const ruling = useAction(async () => {
    await call("POST", `/orders/${order.id}/resolve`, { ...form.values, ...choice });
    setChoice(null);
    form.reset();
  }, texts.ruled);
  const outcome = choice?.version === rulings.version ? choice.outcome : null;
  const effect = outcome && rulings[outcome];
  const offered = (["refunded", "completed"] as const).filter((one) => rulings[one]);

  return (
    <Panel title={texts.ruling}>
      <Quote label={texts.lastMessage} text={order.rulingMessage} />
      {choice && !outcome ? (
        <Callout tone="danger">{texts.changed}</Callout>
      ) : (
        <Problem error={ruling.error} />
      )}
      {offered.length === 0 && <Text c="dimmed">{texts.noRuling}</Text>}
      <Stack gap="xs" role="radiogroup" aria-label={texts.outcome}>
        {offered.map((one) => (
          <Radio
            key={one}
            name="outcome"
            label={texts[one]}
            checked={outcome === one}
            onChange={() => {
              ruling.reset();
              setChoice({ outcome: one, version: rulings.version });
            }}
          />
        ))}
      </Stack>
      {outcome && effect && (
        <form onSubmit={form.onSubmit(() => ruling.mutate())}>
          <Stack gap="sm">
            <Textarea label={texts.message} minRows={3} {...form.getInputProps("message")} />
            <Textarea label={words.note} minRows={1} {...form.getInputProps("note")} />
            <Effect outcome={outcome} effect={effect} />
            <Button type="submit" loading={ruling.isPending}>
              {buttonText(outcome, effect)}
            </Button>
            <Detail>{words.final}</Detail>
          </Stack>
        </form>
      )}
    </Panel>
  );
}

function buttonText(outcome: Outcome, { buyerCents, sellerCents }: RulingEffect) {
  if (outcome === "refunded")
    return buyerCents > 0 ? texts.refund(money(buyerCents)) : texts.refundOnly;
  return sellerCents > 0 ? texts.complete(money(sellerCents)) : texts.completeOnly;
}

const Effect = ({ outcome, effect }: { outcome: Outcome; effect: RulingEffect }) => (
  <Callout tone="note">
    <Text fw={600}>{texts.effect}</Text>
    <Facts
      facts={[
        [texts.buyerGets, money(effect.buyerCents)],
        [texts.sellerGets, money(effect.sellerCents)],
        [texts.feeGivenUp, money(effect.feeGivenUpCents)],
        [texts.loss, money(effect.lossCents)],
      ]}
    />
    {outcome === "refunded" && effect.buyerCents === 0 && <Detail>{texts.alreadyBack}</Detail>}
    {outcome === "refunded" && effect.lossCents > 0 && <Detail>{texts.becomesDebt}</Detail>}
    {effect.waits && <Detail>{texts.payoutUnderWay}</Detail>}
    {effect.sellerCents > 0 && <Detail>{texts.holdsStay}</Detail>}
  </Callout>
);
