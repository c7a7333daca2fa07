import { NativeSelect, Text } from "@mantine/core";
import type { Operator } from "@repasse/domain/operator";
import { ActionDialog } from "@/components/ActionDialog";
import { ActionLog } from "@/components/ActionLog";
import { Chip } from "@/components/Chip";
import { PagedTable, type Column } from "@/components/DataTable";
import { Page } from "@/components/Page";
import { Panel } from "@/components/Panel";
import { call } from "@/lib/api";
import { written } from "@/lib/format";
import { usePagedRead } from "@/lib/reads";
import { useFilter } from "@/lib/useFilter";
import { words } from "@/lib/words";
import { InvitePanel } from "./InvitePanel";
import { texts } from "./texts";

const COLUMNS: Column<Operator>[] = [
  { name: words.name, cell: ({ name }) => name },
  { name: words.email, cell: ({ email }) => email },
  {
    name: texts.joined,
    cell: ({ joinedAt }) =>
      joinedAt ? written(joinedAt).fullDay : <Chip tone="warning">{texts.invited}</Chip>,
  },
  {
    name: words.actions,
    isFigure: true,
    cell: ({ id, email }) => (
      <ActionDialog
        label={words.remove}
        isDangerous
        asks={null}
        run={() => call("DELETE", `/team/${id}`)}
      >
        <Text>{texts.removal(email)}</Text>
      </ActionDialog>
    ),
  },
];

export function TeamPage() {
  const team = usePagedRead<Operator>("/team");
  const [operatorId, setOperatorId] = useFilter("operator");
  const choices = (team.data ?? []).map(({ id, name }) => ({ value: id, label: name }));
  return (
    <Page title={words.team}>
      <PagedTable
        read={team}
        label={words.team}
        columns={COLUMNS}
        keyOf={({ id }) => id}
        empty={words.noMatch}
      />
      <InvitePanel />
      <Panel
        title={texts.log}
        aside={
          <NativeSelect
            aria-label={texts.whose}
            data={[{ value: "", label: words.all }, ...choices]}
            value={operatorId}
            onChange={({ target }) => setOperatorId(target.value)}
          />
        }
      >
        <ActionLog operatorId={operatorId} />
      </Panel>
    </Page>
  );
}
