import { Button } from "@mantine/core";
import type { VenueRow } from "@repasse/domain/operator";
import { IconPlus } from "@tabler/icons-react";
import { Link } from "react-router";
import { PagedTable, type Column } from "@/components/DataTable";
import { Filters } from "@/components/Filters";
import { Page } from "@/components/Page";
import { TextLink } from "@/components/TextLink";
import { withQuery } from "@/lib/api";
import { usePagedRead } from "@/lib/reads";
import { useFilter } from "@/lib/useFilter";
import { words } from "@/lib/words";
import { texts } from "./texts";

const COLUMNS: Column<VenueRow>[] = [
  { name: words.name, cell: ({ id, name }) => <TextLink to={`/venues/${id}`}>{name}</TextLink> },
  { name: words.city, cell: ({ city }) => city },
  { name: texts.timeZone, cell: ({ timeZone }) => timeZone },
  { name: texts.sectors, isFigure: true, cell: ({ sectorCount }) => sectorCount },
];

export function VenuesPage() {
  const [q] = useFilter("q");
  const venues = usePagedRead<VenueRow>(withQuery("/venues", { q }));
  return (
    <Page
      title={words.venues}
      buttons={
        <Button component={Link} to="/venues/_new" leftSection={<IconPlus size={16} />}>
          {texts.add}
        </Button>
      }
    >
      <Filters label={texts.find} />
      <PagedTable
        read={venues}
        label={words.venues}
        columns={COLUMNS}
        keyOf={({ id }) => id}
        empty={q ? words.noMatch : texts.none}
      />
    </Page>
  );
}
