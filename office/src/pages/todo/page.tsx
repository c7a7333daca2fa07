import { Button, Tabs, Text } from "@mantine/core";
import {
  ATTENTION_GROUP_NAMES,
  ATTENTION_GROUPS,
  type AttentionCount,
  type Audit,
  type Health,
} from "@repasse/domain/operator";
import { ActionDialog } from "@/components/ActionDialog";
import { Problem } from "@/components/Callout";
import { Chip } from "@/components/Chip";
import { Loaded } from "@/components/Loaded";
import { Page } from "@/components/Page";
import { call } from "@/lib/api";
import { groupNames } from "@/lib/attention-names";
import { useRead } from "@/lib/reads";
import { useAction } from "@/lib/useAction";
import { useFilter } from "@/lib/useFilter";
import { words } from "@/lib/words";
import { AuditProblems } from "./AuditProblems";
import { HealthStrip } from "./HealthStrip";
import { countOf, Queue } from "./Queue";
import { texts } from "./texts";

export function ToDoPage() {
  const health = useRead<Health>("/health");
  const { data: counts, dataUpdatedAt } = useRead<AttentionCount>("/attention/count");
  const audit = useAction(() => call<Audit>("GET", "/audit"), words.done);
  const [chosen, choose] = useFilter("group", "all");
  const group = ATTENTION_GROUP_NAMES.find((name) => name === chosen);
  const tabs = [
    { value: "all", name: words.all, count: counts?.total ?? 0 },
    ...ATTENTION_GROUP_NAMES.map((value) => ({
      value,
      name: groupNames[value],
      count: countOf(ATTENTION_GROUPS[value], counts),
    })).filter(({ value, count }) => count > 0 || value === group),
  ];

  return (
    <Page
      title={words.toDo}
      badges={counts && <Text c="dimmed">{texts.waiting(counts.total)}</Text>}
      buttons={
        <>
          <Button variant="light" loading={audit.isPending} onClick={() => audit.mutate()}>
            {texts.runAudit}
          </Button>
          {health.data && <PauseSwitch isPaused={health.data.transfersPaused} />}
        </>
      }
    >
      <Loaded read={health}>{(read) => <HealthStrip health={read} />}</Loaded>
      <Problem error={audit.error} />
      {audit.data && <AuditProblems problems={audit.data.problems} />}
      <Tabs value={group ?? "all"} onChange={choose} keepMounted={false}>
        <Tabs.List mb="sm">
          {tabs.map(({ value, name, count }) => (
            <Tabs.Tab key={value} value={value}>
              {name} <Chip tone="neutral">{count}</Chip>
            </Tabs.Tab>
          ))}
        </Tabs.List>
        <Tabs.Panel value={group ?? "all"}>
          <Queue key={group} group={group} counts={counts} countedAt={dataUpdatedAt} />
        </Tabs.Panel>
      </Tabs>
    </Page>
  );
}

function PauseSwitch({ isPaused }: { isPaused: boolean }) {
  const verb = isPaused ? "resume" : "pause";
  return (
    <ActionDialog
      key={verb}
      label={texts[verb]}
      run={(note) => call("POST", `/transfers/${verb}`, { note })}
    >
      <Text>{isPaused ? texts.resuming : texts.pausing}</Text>
    </ActionDialog>
  );
}
