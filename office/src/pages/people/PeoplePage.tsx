import type { PersonRow } from "@repasse/domain/operator";
import { PagedTable } from "@/components/DataTable";
import { Filters } from "@/components/Filters";
import { Page } from "@/components/Page";
import { PEOPLE_TABLE } from "@/components/record-tables";
import { withQuery } from "@/lib/api";
import { usePagedRead } from "@/lib/reads";
import { useFilter } from "@/lib/useFilter";
import { words } from "@/lib/words";
import { texts } from "./texts";

export function PeoplePage() {
  const [q] = useFilter("q");
  const people = usePagedRead<PersonRow>(withQuery("/users", { q }));
  return (
    <Page title={words.people}>
      <Filters label={texts.find} />
      <PagedTable {...PEOPLE_TABLE} read={people} empty={texts.none} />
    </Page>
  );
}
