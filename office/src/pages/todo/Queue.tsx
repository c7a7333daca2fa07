import { Checkbox, Group, Stack, Text } from "@mantine/core";
import { useSet } from "@mantine/hooks";
import {
  ATTENTION_GROUPS,
  isFlagKind,
  type AttentionCount,
  type AttentionGroup,
  type AttentionItem,
  type AttentionKind,
} from "@repasse/domain/operator";
import { ActionDialog } from "@/components/ActionDialog";
import { PagedTable, type Column } from "@/components/DataTable";
import { call, serverTimeOf, withQuery } from "@/lib/api";
import { usePagedRead } from "@/lib/reads";
import { words } from "@/lib/words";
import { headline, ITEM_COLUMNS } from "./columns";
import { texts } from "./texts";

const keyOf = ({ kind, subject }: AttentionItem) => `${kind} ${subject}`;

export const countOf = (kinds: readonly AttentionKind[], counts?: AttentionCount) =>
  kinds.reduce((sum, kind) => sum + (counts?.byKind[kind] ?? 0), 0);

interface Props {
  group?: AttentionGroup;
  counts?: AttentionCount;
  /** When the counts were read, by this browser's clock. */
  countedAt: number;
}

export function Queue({ group, counts, countedAt }: Props) {
  const queue = usePagedRead<AttentionItem>(withQuery("/attention", { group, orderBy: "kind" }));
  const ticked = useSet<string>();
  const closable = (queue.data ?? []).filter(({ kind }) => isFlagKind(kind));
  const chosen = closable.filter((item) => ticked.has(keyOf(item)));
  const kinds = group ? ATTENTION_GROUPS[group].filter(isFlagKind) : [];
  const tick = (items: AttentionItem[], isOn: boolean) =>
    items.forEach((item) => (isOn ? ticked.add(keyOf(item)) : ticked.delete(keyOf(item))));

  const choice: Column<AttentionItem> = {
    name: texts.choose,
    heading: (
      <Checkbox
        aria-label={texts.chooseAll}
        checked={chosen.length === closable.length}
        onChange={({ target }) => tick(closable, target.checked)}
      />
    ),
    cell: (item) =>
      isFlagKind(item.kind) && (
        <Checkbox
          aria-label={`${texts.choose}: ${headline(item)}`}
          checked={ticked.has(keyOf(item))}
          onChange={({ target }) => tick([item], target.checked)}
        />
      ),
  };
  const closer = (label: string, what: object, disabled = false) => (
    <ActionDialog
      label={label}
      disabled={disabled}
      run={(note) => call("POST", "/attention/close", { ...what, note })}
    >
      <Text>{texts.closing}</Text>
    </ActionDialog>
  );
  const items = chosen.map(({ kind, subject }) => ({ kind, subject }));

  return (
    <Stack gap="sm">
      {closable.length > 0 && (
        <Group gap="xs">
          {closer(texts.closeChosen(chosen.length), { items }, chosen.length === 0)}
          {/* What is raised after the count was read has not been seen, and stays. */}
          {group &&
            counts &&
            closer(texts.closeAll(countOf(kinds, counts)), {
              kinds,
              raisedBy: serverTimeOf(countedAt),
            })}
        </Group>
      )}
      <PagedTable
        read={queue}
        label={words.toDo}
        columns={closable.length > 0 ? [choice, ...ITEM_COLUMNS] : ITEM_COLUMNS}
        keyOf={keyOf}
        empty={texts.nothing}
      />
    </Stack>
  );
}
