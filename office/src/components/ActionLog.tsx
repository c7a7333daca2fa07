import { Text } from "@mantine/core";
import type { OperatorAction } from "@repasse/domain/operator";
import { withQuery } from "@/lib/api";
import { kindNames } from "@/lib/attention-names";
import { shortId, written } from "@/lib/format";
import { nameIn, pickNames } from "@/lib/language";
import { usePagedRead } from "@/lib/reads";
import { words } from "@/lib/words";
import { DataTable, Detail, PagedTable, type Column } from "./DataTable";
import { OrderLink, TextLink } from "./TextLink";

const texts = pickNames({
  log: ["Operators' actions", "Ações dos operadores"],
  who: ["Who", "Quem"],
  what: ["What", "O quê"],
  on: ["On", "Sobre"],
  token: ["Command line", "Linha de comando"],
  closed: ["Closed an item", "Fechou uma pendência"],
  none: ["No operator has acted here.", "Nenhum operador agiu aqui."],
});

const ACTION_NAMES = pickNames({
  sign_in: ["Signed in", "Entrou"],
  join_team: ["Joined the team", "Entrou para a equipe"],
  invite_operator: ["Invited an operator", "Convidou um operador"],
  remove_operator: ["Removed an operator", "Removeu um operador"],
  upload_image: ["Uploaded an image", "Enviou uma imagem"],
  import_catalogue: ["Saved shows or venues", "Salvou shows ou locais"],
  edit_content: ["Edited the content", "Editou o conteúdo"],
  end_event: ["Ended a show", "Encerrou um show"],
  cancel_event: ["Cancelled a show", "Cancelou um show"],
  cancel_date: ["Cancelled a date", "Cancelou uma data"],
  refund_paid_out: ["Refunded paid-out orders", "Reembolsou pedidos já repassados"],
  resolve_completed: ["Ruled for the seller", "Decidiu pelo vendedor"],
  resolve_refunded: ["Refunded the buyer", "Reembolsou o comprador"],
  suspend_user: ["Suspended an account", "Suspendeu uma conta"],
  unsuspend_user: ["Lifted a suspension", "Retirou uma suspensão"],
  trust_user: ["Trusted a seller", "Deu confiança a um vendedor"],
  distrust_user: ["Withdrew trust", "Retirou a confiança"],
  remove_listing: ["Removed a listing", "Removeu um anúncio"],
  issue_reset_code: ["Issued a reset code", "Emitiu um código de senha"],
  export_user: ["Exported a person's data", "Exportou os dados de uma pessoa"],
  retry_transfer: ["Retried a transfer", "Reenviou uma transferência"],
  release_payout: ["Released a payout", "Liberou um repasse"],
  release_refund: ["Released a refund", "Liberou um reembolso"],
  withdraw_refund: ["Dropped a refund", "Anulou um reembolso"],
  take_transfer: ["Took a transfer", "Assumiu uma transferência"],
  hand_back_transfer: ["Handed a transfer back", "Devolveu uma transferência"],
  settle_transfer: ["Paid a transfer by hand", "Pagou uma transferência à mão"],
  pause_transfers: ["Paused transfers", "Pausou as transferências"],
  resume_transfers: ["Resumed transfers", "Retomou as transferências"],
  charge_seller: ["Charged a loss to the seller", "Cobrou uma perda do vendedor"],
  record_repayment: ["Recorded a repayment", "Registrou uma quitação"],
  write_off_debt: ["Wrote a debt off", "Deu baixa em uma dívida"],
});

function describe(action: string) {
  const closedKind = /^close_(.+)/.exec(action)?.[1];
  return closedKind
    ? `${texts.closed}: ${nameIn(kindNames, closedKind)}`
    : nameIn(ACTION_NAMES, action);
}

const ON_TEAM = /_operator$|^upload_/;

function subjectOf({ action, orderId, subject }: OperatorAction) {
  if (orderId) return <OrderLink id={orderId} />;
  if (!subject || ON_TEAM.test(action)) return null;
  if (action === "import_catalogue") return subject;
  // The search knows what kind of record an id names, and goes straight to it.
  const name = /^[\da-f-]{36}$/.test(subject) ? shortId(subject) : subject;
  return <TextLink to={withQuery("/search", { q: subject })}>{name}</TextLink>;
}

const COLUMNS: Column<OperatorAction>[] = [
  { name: words.when, cell: ({ at }) => written(at).fullDayTime },
  { name: texts.who, cell: ({ operatorName }) => operatorName ?? texts.token },
  {
    name: texts.what,
    cell: ({ action, note }) => (
      <>
        <Text>{describe(action)}</Text>
        {note && <Detail>{note}</Detail>}
      </>
    ),
  },
  { name: texts.on, cell: subjectOf },
];

const LAYOUT = {
  label: texts.log,
  columns: COLUMNS,
  keyOf: (_: unknown, index: number) => index,
  empty: texts.none,
};

export const ACTIONS_TITLE = texts.log;

export const ActionTable = ({ actions }: { actions: OperatorAction[] }) => (
  <DataTable {...LAYOUT} rows={actions} />
);

export const ActionLog = (filter: { operatorId?: string; subject?: string }) => (
  <PagedTable
    {...LAYOUT}
    read={usePagedRead<OperatorAction>(withQuery("/actions", { ...filter }))}
  />
);
