import { cleanLine, formatMoney } from "@repasse/domain";
import Table from "cli-table3";
import { format } from "date-fns/format";

type Cell = string | number | null | undefined | false;

/** Users' text, on one line, with nothing that could steer a terminal or reorder what it shows. */
export const printable = (text: string) => cleanLine(text).replace(/\p{Bidi_Control}/gu, "");

export const say = (...lines: string[]) => console.log(lines.map(printable).join("\n"));

export const money = (cents: number) => formatMoney(cents, "en");

/** In this machine's time zone. */
export const time = (instant: string) => format(instant, "yyyy-MM-dd HH:mm xxx");

export const counted = (count: number, one: string, many = `${one}s`) =>
  `${count} ${count === 1 ? one : many}`;

const isGiven = (cell: Cell) => Boolean(cell) || cell === 0;

/** Labelled values, less the empty ones. */
export function printDetails(details: Record<string, Cell>) {
  const given = Object.entries(details).filter(([, value]) => isGiven(value));
  const width = Math.max(...given.map(([label]) => label.length));
  for (const [label, value] of given) {
    console.log(`  ${label.padEnd(width)}  ${printable(String(value))}`);
  }
}

/** The time to lay a table out grows with the square of its rows, so a long one comes in parts. */
const ROWS_PER_TABLE = 200;

/** Each row maps headings to cells. A column that is empty in every row is left out. */
export function printTable(title: string, rows: Record<string, Cell>[]) {
  if (rows.length === 0) return;
  const head = Object.keys(rows[0] ?? {}).filter((name) => rows.some((row) => isGiven(row[name])));
  console.log(`\n${title}`);
  for (let first = 0; first < rows.length; first += ROWS_PER_TABLE) {
    console.log(drawTable(head, rows.slice(first, first + ROWS_PER_TABLE)));
  }
}

function drawTable(head: string[], rows: Record<string, Cell>[]) {
  const table = new Table({
    head,
    colAligns: head.map((name) => (name === "Amount" ? "right" : "left")),
    style: { head: [], border: [], compact: true },
  });
  for (const row of rows) {
    table.push(head.map((name) => (isGiven(row[name]) ? printable(String(row[name])) : "")));
  }
  return table.toString();
}

export const NO_MATCH = "Nothing matches.";

export const printMatches = <Item>(items: Item[], print: (items: Item[]) => void) =>
  items.length > 0 ? print(items) : say(NO_MATCH);
