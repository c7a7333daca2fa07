import { ActionIcon, Button, Group, SimpleGrid, TextInput } from "@mantine/core";
import { isBalanced, type Books } from "@repasse/domain/operator";
import { IconChevronLeft, IconChevronRight, IconDownload } from "@tabler/icons-react";
import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { Problem } from "@/components/Callout";
import { Chip } from "@/components/Chip";
import { Loaded } from "@/components/Loaded";
import { Page } from "@/components/Page";
import { download, serverNow, withQuery } from "@/lib/api";
import { wallTime } from "@/lib/format";
import { language } from "@/lib/language";
import { refusedFields } from "@/lib/problems";
import { useRead } from "@/lib/reads";
import { words } from "@/lib/words";
import { ByDay } from "./ByDay";
import { monthAround } from "./period";
import { HeldPanel, LossesPanel, TotalsRow } from "./sums";
import { texts } from "./texts";

export function BooksPage() {
  const thisMonth = monthAround(wallTime(serverNow()).slice(0, 10));
  const [period, setPeriod] = useState(thisMonth);
  const books = useRead<Books>(withQuery("/books", period));
  const { from, to } = books.data ?? period;
  const exporting = useMutation({
    mutationFn: () =>
      download(withQuery("/books.csv", { from, to, language }), `repasse-${from}-${to}.csv`),
  });

  const dayField = (end: "from" | "to") => (
    <TextInput
      type="date"
      label={texts[end]}
      value={period[end]}
      max="2999-12-31"
      error={refusedFields(books.error)[end]}
      onChange={({ target }) => setPeriod({ ...period, [end]: target.value })}
    />
  );
  const monthButton = (step: number, label: string, Icon: typeof IconChevronLeft) => (
    <ActionIcon
      variant="default"
      size={36}
      aria-label={label}
      onClick={() => setPeriod(monthAround(period.from || thisMonth.from, step))}
    >
      <Icon size={18} />
    </ActionIcon>
  );

  return (
    <Page
      title={words.books}
      badges={books.data && <Standing books={books.data} />}
      buttons={
        <Group gap="xs" align="end">
          {monthButton(-1, texts.earlier, IconChevronLeft)}
          {dayField("from")}
          {dayField("to")}
          {monthButton(1, texts.later, IconChevronRight)}
          <Button
            leftSection={<IconDownload size={16} />}
            loading={exporting.isPending}
            onClick={() => exporting.mutate()}
          >
            {texts.exportFile}
          </Button>
        </Group>
      }
    >
      <Problem error={exporting.error} />
      <Loaded read={books}>
        {(read) => (
          <>
            <TotalsRow books={read} />
            <ByDay books={read} />
            <SimpleGrid cols={{ base: 1, lg: 2 }}>
              <HeldPanel books={read} />
              <LossesPanel books={read} />
            </SimpleGrid>
          </>
        )}
      </Loaded>
    </Page>
  );
}

const Standing = ({ books: { isClosed, totals } }: { books: Books }) => (
  <>
    <Chip tone="neutral">{isClosed ? texts.closed : texts.open}</Chip>
    {isBalanced(totals) ? (
      <Chip tone="success">{texts.balanced}</Chip>
    ) : (
      <Chip tone="danger">{texts.unbalanced}</Chip>
    )}
  </>
);
