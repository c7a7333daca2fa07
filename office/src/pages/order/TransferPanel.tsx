import { Group, Text } from "@mantine/core";
import type { Tone, TransferState } from "@repasse/domain";
import type { Transfer, TransferAction } from "@repasse/domain/operator";
import { ActionDialog } from "@/components/ActionDialog";
import { Callout } from "@/components/Callout";
import { Chip } from "@/components/Chip";
import { Facts } from "@/components/Facts";
import { Panel } from "@/components/Panel";
import { call } from "@/lib/api";
import { dotted, money, written } from "@/lib/format";
import { pickNames } from "@/lib/language";
import {
  transferKindNames,
  transferReasonNames,
  transferStateNames,
  waitReasonNames,
} from "@/lib/money-names";
import { words } from "@/lib/words";
import { texts as orderTexts } from "./texts";

const texts = pickNames({
  reason: ["Reason", "Motivo"],
  left: ["Still to send", "Falta enviar"],
  heldFor: ["Held because", "Retido porque"],
  trouble: ["Last try", "Última tentativa"],
  refusals: ["Refusals by the bank", "Recusas do banco"],
  key: ["Recipient's Pix key", "Chave Pix do destinatário"],
  paidAt: ["Paid", "Pago em"],
  mayHaveGone: [
    "A try went out whose outcome is unknown. Check the bank's statement before you pay by hand.",
    "Saiu uma tentativa de resultado desconhecido. Confira o extrato antes de pagar à mão.",
  ],
  releasingRefund: [
    "The buyer is refunded although the seller was paid. That payout becomes our loss and the seller's debt.",
    "O comprador é reembolsado, embora o vendedor tenha recebido. Esse repasse vira perda nossa e dívida do vendedor.",
  ],
  charge: ["Charge the seller", "Cobrar do vendedor"],
  charging: [
    "What the bank took back becomes the seller's debt, and their payouts are held to cover it.",
    "O que o banco devolveu vira dívida do vendedor, e os repasses dele ficam retidos para cobri-la.",
  ],
});

const LABELS = pickNames<TransferAction>({
  retry: ["Retry", "Reenviar"],
  release: ["Release", "Liberar"],
  withdraw: ["Drop the refund", "Anular o reembolso"],
  take: ["Take, to pay by hand", "Assumir, para pagar à mão"],
  "hand-back": ["Hand back", "Devolver ao automático"],
  settle: ["Record the payment", "Registrar o pagamento"],
});

const EFFECTS = pickNames<TransferAction>({
  retry: [
    "It gets a fresh set of tries, starting now.",
    "Ela ganha novas tentativas, a partir de agora.",
  ],
  release: [
    "It stops waiting for the show, and is sent unless something else holds it.",
    "Ela deixa de esperar o show, e sai se nada mais a retiver.",
  ],
  withdraw: [
    "The payout that the bank shows stands, and the buyer gets no refund.",
    "O repasse que o banco mostra fica valendo, e o comprador não é reembolsado.",
  ],
  take: [
    "Automatic tries stop. Then pay what this page shows in the bank's own app, and record it here.",
    "As tentativas automáticas param. Depois, pague no app do banco o que esta página mostrar e registre aqui.",
  ],
  "hand-back": [
    "Only if you did not pay it: automatic tries start again.",
    "Só se você não pagou: as tentativas automáticas recomeçam.",
  ],
  settle: [
    "Copy the id from the receipt of the Pix that you sent.",
    "Copie o id do comprovante do Pix que você enviou.",
  ],
});

const TONES: Partial<Record<TransferState, Tone>> = {
  paid: "success",
  void: "neutral",
  failed: "danger",
  queued: "info",
};

export function TransferPanel({ transfer }: { transfer: Transfer }) {
  const { id, state, amountCents, sentCents, trouble, paidAt } = transfer;
  const isOwed = state !== "paid" && state !== "void";
  const summary = (
    <Facts
      facts={[
        [words.amount, money(amountCents)],
        [texts.left, isOwed && sentCents > 0 && money(amountCents - sentCents)],
        [texts.key, isOwed && transfer.pixKey],
      ]}
    />
  );
  const warning = transfer.mayHaveGone && state !== "queued" && (
    <Callout tone="warning">{texts.mayHaveGone}</Callout>
  );

  return (
    <Panel
      title={transferKindNames[transfer.kind]}
      aside={<Chip tone={TONES[state] ?? "warning"}>{transferStateNames[state]}</Chip>}
    >
      {summary}
      <Facts
        facts={[
          [texts.reason, transferReasonNames[transfer.reason]],
          [texts.heldFor, transfer.holdReasons.map((reason) => waitReasonNames[reason]).join("; ")],
          [texts.trouble, trouble && dotted(waitReasonNames[trouble], transfer.troubleDetail)],
          [texts.refusals, transfer.attempts > 0 && transfer.attempts],
          [texts.paidAt, paidAt && written(paidAt).fullDayTime],
          [orderTexts.endToEndId, transfer.providerRef],
        ]}
      />
      {warning}
      <Group gap="xs">
        {transfer.actions.map((action) => (
          <ActionDialog
            key={action}
            label={LABELS[action]}
            asks={
              action === "settle" ? { label: orderTexts.endToEndId, isOneLine: true } : undefined
            }
            run={(answer) =>
              call("POST", `/transfers/${id}/${action}`, {
                [action === "settle" ? "endToEndId" : "note"]: answer,
              })
            }
          >
            <Text>
              {action === "release" && transfer.kind === "refund"
                ? texts.releasingRefund
                : EFFECTS[action]}
            </Text>
            {summary}
            {warning}
          </ActionDialog>
        ))}
        {transfer.chargeableCents > 0 && (
          <ActionDialog
            label={texts.charge}
            isDangerous
            run={(note) => call("POST", `/orders/${transfer.orderId}/debt`, { note })}
          >
            <Text>{texts.charging}</Text>
            <Facts facts={[[words.amount, money(transfer.chargeableCents)]]} />
          </ActionDialog>
        )}
      </Group>
    </Panel>
  );
}
