import { readFile } from "node:fs/promises";
import { importPreviewSchema, importResultSchema } from "@repasse/domain/operator";
import {
  findNodeAtLocation,
  getNodeValue,
  parseTree,
  printParseErrorCode,
  type JSONPath,
  type Node,
  type ParseError,
} from "jsonc-parser";
import { CommandError, Refused, type Client } from "./client";
import { counted, money, printTable, say, time } from "./output";

const SYNTAX_PROBLEMS: Partial<Record<ReturnType<typeof printParseErrorCode>, string>> = {
  InvalidSymbol: 'This is not JSON. Names and texts go in straight double quotes, like "this".',
  PropertyNameExpected: "A name in double quotes should come here.",
  ValueExpected: "A value should come here.",
  ColonExpected: "A colon is missing before this.",
  CommaExpected: "A comma is missing before this.",
  CloseBraceExpected: "A closing } is missing.",
  CloseBracketExpected: "A closing ] is missing.",
  EndOfFileExpected: "The catalogue has ended, but the file goes on.",
  UnexpectedEndOfString: "This text has no closing quote on its line.",
  InvalidEscapeCharacter: "This text has a lone backslash. Write \\\\ for one.",
  InvalidCharacter: "This text has a tab or another control character in it.",
};

async function readText(file: string) {
  const bytes = await readFile(file).catch((error: Error) => {
    throw new CommandError(`Can't read ${file}: ${error.message}`);
  });
  try {
    return new TextDecoder("utf-8", { fatal: true }).decode(bytes);
  } catch {
    throw new CommandError(`${file} is not UTF-8 text. Save it again with the encoding UTF-8.`);
  }
}

/** JSON would silently keep the last of two equal names, and lose the first one's content. */
function findRepeatedName({ type, children = [] }: Node): Node | undefined {
  const names = new Set<unknown>();
  for (const child of children) {
    const name = type === "object" ? child.children?.[0] : undefined;
    if (name && names.has(name.value)) return name;
    names.add(name?.value);
    const repeated = findRepeatedName(child);
    if (repeated) return repeated;
  }
  return undefined;
}

/** The value at a path such as `events[0].name`, or the nearest one around it if it is missing. */
function findField(root: Node, field: string): Node {
  const steps: JSONPath = (field.match(/\w+/g) ?? []).map((step) =>
    /^\d+$/.test(step) ? Number(step) : step,
  );
  return steps.reduce((node, _, index) => {
    return findNodeAtLocation(root, steps.slice(0, index + 1)) ?? node;
  }, root);
}

/** Reads the file for `send`, and points each refused field to its line. */
async function sendFile<Reply>(file: string, send: (catalogue: unknown) => Promise<Reply>) {
  const text = await readText(file);
  const at = ({ offset }: { offset: number }) => {
    const lines = text.slice(0, offset).split(/\r\n?|\n/);
    return `line ${lines.length}, column ${(lines.at(-1)?.length ?? 0) + 1}`;
  };
  const rejection = (...problems: string[]) =>
    new CommandError(`Nothing was imported from ${file}:`, ...problems);

  const errors: ParseError[] = [];
  const root = parseTree(text, errors, { allowTrailingComma: true, allowEmptyContent: true });
  const [error] = errors;
  if (error) {
    const problem = SYNTAX_PROBLEMS[printParseErrorCode(error.error)] ?? "This is not valid JSON.";
    throw rejection(`${at(error)}: ${problem}`);
  }
  if (root?.type !== "object" || !root.children?.length) {
    throw rejection('A catalogue is one JSON object, with "venues", "events" or "faq" in it.');
  }
  const repeated = findRepeatedName(root);
  if (repeated) throw rejection(`${at(repeated)}: "${repeated.value}" is given twice.`);

  try {
    return await send(getNodeValue(root));
  } catch (thrown) {
    if (!(thrown instanceof Refused) || !thrown.body.fields) throw thrown;
    throw rejection(
      ...Object.entries(thrown.body.fields).map(
        ([field, message]) => `${at(findField(root, field))}, ${field}: ${message}`,
      ),
    );
  }
}

export async function importCatalogueFile(client: Client, file: string) {
  const saved = await sendFile(file, (body) =>
    client.call("PUT", "/catalogue", importResultSchema, body),
  );
  const faq = counted(saved.faq, "FAQ entry", "FAQ entries");
  say(`Imported ${counted(saved.venues, "venue")}, ${counted(saved.events, "event")} and ${faq}.`);
}

export async function previewCatalogueFile(client: Client, file: string) {
  const { moves } = await sendFile(file, (body) =>
    client.call("POST", "/catalogue/preview", importPreviewSchema, body),
  );
  say(`${file} can be imported. It would move ${counted(moves.length, "date")}.`);
  printTable(
    "Dates that would move",
    moves.map((move) => ({
      Event: move.eventName,
      Date: move.dateId,
      From: time(move.formerStartsAt),
      To: time(move.startsAt),
      "New venue": move.changesVenue && "yes",
      Orders: move.orders,
      "May cancel": `${move.mayCancel}, ${money(move.mayCancelCents)}`,
    })),
  );
}
