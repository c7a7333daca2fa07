import { Button, Paper, Table, Text } from "@mantine/core";
import type { ReactNode } from "react";
import { pickTexts } from "@/lib/language";
import type { PagedRead } from "@/lib/reads";
import { Loaded } from "./Loaded";

export interface Column<Row> {
  name: string;
  /** Drawn in place of the name. */
  heading?: ReactNode;
  cell: (row: Row) => ReactNode;
  isFigure?: boolean;
}

interface Layout<Row> {
  label: string;
  columns: Column<Row>[];
  keyOf: (row: Row, index: number) => string | number;
  empty: string;
}

export function DataTable<Row>({
  label,
  columns,
  keyOf,
  empty,
  rows,
}: Layout<Row> & { rows: Row[] }) {
  if (rows.length === 0) {
    return (
      <Text c="dimmed" py="sm">
        {empty}
      </Text>
    );
  }
  const classOf = ({ isFigure }: Column<Row>) => (isFigure ? "figure" : undefined);
  return (
    // Focusable, so that a keyboard can scroll it in a narrow window.
    <Paper withBorder radius="lg" style={{ overflowX: "auto" }} tabIndex={0} pos="relative">
      <Table className="data-table" aria-label={label} horizontalSpacing="sm" verticalSpacing="xs">
        <Table.Thead>
          <Table.Tr>
            {columns.map((column) => (
              <Table.Th key={column.name} className={classOf(column)}>
                {column.heading ?? column.name}
              </Table.Th>
            ))}
          </Table.Tr>
        </Table.Thead>
        <Table.Tbody>
          {rows.map((row, index) => (
            <Table.Tr key={keyOf(row, index)}>
              {columns.map((column) => (
                <Table.Td key={column.name} className={classOf(column)}>
                  {column.cell(row)}
                </Table.Td>
              ))}
            </Table.Tr>
          ))}
        </Table.Tbody>
      </Table>
    </Paper>
  );
}

const showMore = pickTexts({ en: "Show more", "pt-BR": "Mostrar mais" });

export function PagedTable<Row>({ read, ...layout }: Layout<Row> & { read: PagedRead<Row> }) {
  return (
    <>
      <Loaded read={read}>{(rows) => <DataTable {...layout} rows={rows} />}</Loaded>
      {read.hasNextPage && (
        <Button
          variant="default"
          mx="auto"
          loading={read.isFetchingNextPage}
          onClick={() => read.fetchNextPage()}
        >
          {showMore}
        </Button>
      )}
    </>
  );
}

export const Detail = ({ children }: { children: ReactNode }) => (
  <Text size="xs" c="dimmed" className="typed">
    {children}
  </Text>
);
