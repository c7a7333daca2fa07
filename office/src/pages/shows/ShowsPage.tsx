import { Button } from "@mantine/core";
import type { ShowRow } from "@repasse/domain/operator";
import { IconPlus } from "@tabler/icons-react";
import { Link } from "react-router";
import { PagedTable } from "@/components/DataTable";
import { Filters } from "@/components/Filters";
import { Page } from "@/components/Page";
import { SHOW_TABLE } from "@/components/record-tables";
import { withQuery } from "@/lib/api";
import { eventStatusNames } from "@/lib/market-names";
import { usePagedRead } from "@/lib/reads";
import { useFilter } from "@/lib/useFilter";
import { words } from "@/lib/words";
import { texts } from "./texts";

export function ShowsPage() {
  const [q] = useFilter("q");
  const [status] = useFilter("status");
  const shows = usePagedRead<ShowRow>(withQuery("/shows", { q, status }));
  return (
    <Page
      title={words.shows}
      buttons={
        <Button component={Link} to="/shows/_new" leftSection={<IconPlus size={16} />}>
          {texts.add}
        </Button>
      }
    >
      <Filters label={texts.find} statuses={eventStatusNames} />
      <PagedTable {...SHOW_TABLE} read={shows} empty={q || status ? words.noMatch : texts.none} />
    </Page>
  );
}
