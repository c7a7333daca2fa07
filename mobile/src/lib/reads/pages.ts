import type { Page } from "@repasse/domain";
import { isOutcomeUnknown, isRefusal } from "@/lib/api/failures";
import { peek, type Query, type SchemaOf } from "@/lib/cache/store";

export interface Row {
  id: string;
}

export interface PagedQuery<Item> extends Query<Page<Item>> {
  /** Reads from the top, until the list has this many rows or ends. */
  load(length?: number): Promise<Page<Item>>;
  /** The list with its next page added. */
  extend(list: Page<Item>): Promise<Page<Item>>;
}

export const pageOf =
  <Item>(item: SchemaOf<Item>): SchemaOf<Page<Item>> =>
  (schemas) =>
    schemas.pageSchemaOf(item(schemas));

/** A list that the server gives in pages. Each load reads at least `atLeast` rows. */
export function paged<Item extends Row>(
  keyParts: unknown[],
  item: SchemaOf<Item>,
  loadPage: (cursor?: string) => Promise<Page<Item>>,
  atLeast = 0,
): PagedQuery<Item> {
  async function extend(list: Page<Item>): Promise<Page<Item>> {
    if (list.nextCursor === null) return list;
    const { items, nextCursor } = await loadPage(list.nextCursor);
    // A row that moved between two requests comes twice.
    const known = new Set(list.items.map(({ id }) => id));
    return { items: [...list.items, ...items.filter(({ id }) => !known.has(id))], nextCursor };
  }

  async function load(length = 0) {
    let list = await loadPage();
    try {
      while (list.nextCursor !== null && list.items.length < Math.max(length, atLeast)) {
        list = await extend(list);
      }
    } catch (error) {
      // The pages that came are worth showing, but never in place of a longer list.
      const isShorter = list.items.length < (peek(query)?.items.length ?? 0);
      if (isShorter || !(isOutcomeUnknown(error) || isRefusal(error, "too_many_requests"))) {
        throw error;
      }
    }
    return list;
  }

  const query = { key: keyParts.join("/"), schema: pageOf(item), load, extend };
  return query;
}
