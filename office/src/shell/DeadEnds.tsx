import { Anchor } from "@mantine/core";
import { Page } from "@/components/Page";
import { pickNames } from "@/lib/language";

const texts = pickNames({
  missing: ["There is no such page", "Esta página não existe"],
  broken: ["This page could not be shown", "Não foi possível mostrar esta página"],
  home: ["Go to the start", "Ir para o início"],
});

const deadEnd = (title: string) => (
  <Page title={title}>
    <Anchor href="/office">{texts.home}</Anchor>
  </Page>
);

export const MissingPage = () => deadEnd(texts.missing);
export const BrokenPage = () => deadEnd(texts.broken);
