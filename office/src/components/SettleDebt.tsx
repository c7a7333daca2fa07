import { Group, Text } from "@mantine/core";
import type { Debt } from "@repasse/domain/operator";
import { call } from "@/lib/api";
import { money } from "@/lib/format";
import { pickTexts } from "@/lib/language";
import { words } from "@/lib/words";
import { ActionDialog } from "./ActionDialog";
import { Detail } from "./DataTable";

const texts = pickTexts({
  en: {
    labels: { repaid: "Record as repaid", written_off: "Write off" },
    repaid: (amount: string) => `Only once the seller's ${amount} is on the bank's statement.`,
    written_off: (amount: string) => `The ${amount} stays our loss, and the seller owes nothing.`,
    freed: "The payouts that were held to cover it go out.",
  },
  "pt-BR": {
    labels: { repaid: "Registrar quitação", written_off: "Dar baixa" },
    repaid: (amount) => `Só depois que os ${amount} do vendedor constarem no extrato.`,
    written_off: (amount) =>
      `Os ${amount} ficam como perda nossa, e o vendedor não deve mais nada.`,
    freed: "Os repasses retidos para cobrir a dívida são enviados.",
  },
});

export function SettleDebt({ debt: { status, orderId, amountCents } }: { debt: Debt }) {
  if (status !== "open") return null;
  return (
    <Group gap="xs">
      {(["repaid", "written_off"] as const).map((outcome) => (
        <ActionDialog
          key={outcome}
          label={texts.labels[outcome]}
          run={(note) => call("POST", `/orders/${orderId}/debt/settle`, { outcome, note })}
        >
          <Text>
            {texts[outcome](money(amountCents))} {texts.freed}
          </Text>
          <Detail>{words.final}</Detail>
        </ActionDialog>
      ))}
    </Group>
  );
}
