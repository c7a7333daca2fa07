import { Button, SimpleGrid, Text } from "@mantine/core";
import { formatMobile } from "@repasse/domain";
import type { Person, ResetCode } from "@repasse/domain/operator";
import { useState } from "react";
import { useParams } from "react-router";
import { ActionDialog } from "@/components/ActionDialog";
import { Problem } from "@/components/Callout";
import { Facts } from "@/components/Facts";
import { Loaded } from "@/components/Loaded";
import { Page } from "@/components/Page";
import { Panel } from "@/components/Panel";
import { Secret } from "@/components/Secret";
import { StandingChips } from "@/components/StatusChips";
import { call, download } from "@/lib/api";
import { dotted, money, written } from "@/lib/format";
import { useRead } from "@/lib/reads";
import { useAction } from "@/lib/useAction";
import { words } from "@/lib/words";
import { PersonLists } from "./PersonLists";
import { standingEffects, texts } from "./texts";

export function PersonPage() {
  const { id } = useParams();
  const file = useRead<Person>(`/users/${id}`);
  return <Loaded read={file}>{(person) => <Sheet key={id} person={person} />}</Loaded>;
}

function Sheet({ person }: { person: Person }) {
  const { id, email, record } = person;
  const [issued, setIssued] = useState<ResetCode>();
  const exporting = useAction(() => download(`/users/${id}/export`, `repasse-${id}.json`));
  const changes = [
    person.trusted ? "distrust" : "trust",
    person.suspended ? "unsuspend" : "suspend",
  ] as const;

  return (
    <Page
      title={person.name ?? words.deletedAccount}
      parent={{ to: "/people", name: words.people }}
      badges={<StandingChips person={person} />}
      buttons={
        email && (
          <>
            <Button
              variant="light"
              loading={exporting.isPending}
              onClick={() => exporting.mutate()}
            >
              {texts.exportData}
            </Button>
            <ActionDialog
              label={texts.issueCode}
              asks={null}
              run={() => call<ResetCode>("POST", "/reset-codes", { email }).then(setIssued)}
            >
              <Text>{texts.issuing}</Text>
            </ActionDialog>
            {changes.map((change) => (
              <ActionDialog
                key={change}
                label={texts[change]}
                isDangerous={change === "suspend"}
                run={(note) => call("POST", `/users/${id}/${change}`, { note })}
              >
                <Text>{standingEffects[change]}</Text>
              </ActionDialog>
            ))}
          </>
        )
      }
    >
      <Problem error={exporting.error} />
      {issued && (
        <Secret value={issued.code}>
          {`${texts.sendCodeTo} ${issued.email}. ${texts.expires} ${written(issued.expiresAt).dayTime}.`}
        </Secret>
      )}
      <SimpleGrid cols={{ base: 1, md: 2 }}>
        <Panel title={texts.contact}>
          <Facts
            facts={[
              [words.email, email && dotted(email, !person.emailConfirmed && texts.unconfirmed)],
              [texts.phone, person.phone && formatMobile(person.phone)],
              ["Instagram", person.instagram && `@${person.instagram}`],
              [texts.pixKey, person.pixKey],
              [texts.reference, person.claimReference],
              [texts.joined, written(person.createdAt).fullDay],
              [texts.left, person.deletedAt && written(person.deletedAt).fullDay],
            ]}
          />
        </Panel>
        <Panel title={texts.record}>
          <Facts
            facts={[
              [texts.purchases, record.purchases],
              [texts.sales, record.sales],
              [texts.disputes, record.disputes],
              [texts.owes, money(record.openDebtCents)],
            ]}
          />
        </Panel>
      </SimpleGrid>
      <PersonLists userId={id} />
    </Page>
  );
}
