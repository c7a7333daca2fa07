import { Text } from "@mantine/core";
import { SEARCH_RESULTS_PER_KIND, type SearchResult } from "@repasse/domain/operator";
import type { ComponentProps } from "react";
import { Navigate } from "react-router";
import { Callout } from "@/components/Callout";
import { DataTable } from "@/components/DataTable";
import { Loaded } from "@/components/Loaded";
import { Page } from "@/components/Page";
import { Panel } from "@/components/Panel";
import { ORDER_TABLE, PEOPLE_TABLE, SHOW_TABLE } from "@/components/record-tables";
import { TextLink } from "@/components/TextLink";
import { withQuery } from "@/lib/api";
import { pickNames } from "@/lib/language";
import { useRead } from "@/lib/reads";
import { useFilter } from "@/lib/useFilter";

const texts = pickNames({
  title: ["Search", "Busca"],
  more: ["See every match", "Ver todos os resultados"],
  unknownPix: [
    "This Pix reached the account, but belongs to no order. It is on the To do list:",
    "Este Pix chegou à conta, mas não é de nenhum pedido. Ele está nas pendências:",
  ],
  nothing: [
    "Nothing matches. Try a whole e-mail or phone, a name, an Instagram, an order's id, a show, or the id on the Pix receipt. A Pix that isn't found by its id has not reached us: check that the bank is being read.",
    "Nada encontrado. Tente um e-mail ou celular completo, um nome, um Instagram, o id de um pedido, um show ou o id do comprovante do Pix. Um Pix que não aparece pelo id não chegou até nós: confira se o banco está sendo lido.",
  ],
});

export function SearchPage() {
  const [q] = useFilter("q");
  const found = useRead<SearchResult>(withQuery("/search", { q }));
  return (
    <Page title={texts.title}>
      <Loaded read={found}>{(result) => <Results q={q} {...result} />}</Loaded>
    </Page>
  );
}

function Results({ q, users, orders, events, unknownPix }: SearchResult & { q: string }) {
  const [only, another] = [
    ...users.map(({ id }) => `/people/${id}`),
    ...orders.map(({ id }) => `/orders/${id}`),
    ...events.map(({ id }) => `/shows/${id}`),
  ];
  if (unknownPix.length === 0 && !another) {
    return only ? <Navigate to={only} replace /> : <Text>{texts.nothing}</Text>;
  }
  return (
    <>
      {unknownPix.map((id) => (
        <Callout key={id} tone="warning">
          {texts.unknownPix} {id}
        </Callout>
      ))}
      <Matches {...PEOPLE_TABLE} rows={users} more={withQuery("/people", { q })} />
      <Matches {...ORDER_TABLE} rows={orders} more={withQuery("/orders", { q })} />
      <Matches {...SHOW_TABLE} rows={events} more={withQuery("/shows", { q })} />
    </>
  );
}

function Matches<Row>({
  more,
  ...table
}: ComponentProps<typeof DataTable<Row>> & { more: string }) {
  if (table.rows.length === 0) return null;
  const isCut = table.rows.length === SEARCH_RESULTS_PER_KIND;
  return (
    <Panel title={table.label} aside={isCut && <TextLink to={more}>{texts.more}</TextLink>}>
      <DataTable {...table} />
    </Panel>
  );
}
