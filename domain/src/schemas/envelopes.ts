import { z } from "zod";
import { ERROR_CODES } from "../errors/codes";
import { blockerSchema } from "./accounts";
import { problem, typedText } from "./fields";

export const DEFAULT_PAGE_SIZE = 50;
export const MAX_PAGE_SIZE = 100;

export const pageQuerySchema = z.object({
  cursor: typedText().optional(),
  limit: z.coerce
    .number<number>(problem("invalid"))
    .int("invalid")
    .min(1, "invalid")
    .max(MAX_PAGE_SIZE, "invalid")
    .default(DEFAULT_PAGE_SIZE),
});
export type PageQuery = z.input<typeof pageQuerySchema>;

export const pageOf = <Item extends z.ZodType>(item: Item) =>
  z.object({ items: z.array(item), nextCursor: z.string().nullable() });

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export const errorSchema = z.object({
  code: z.enum(ERROR_CODES),
  message: z.string(),
  fields: z.record(z.string(), z.string()).optional(),
  fieldCodes: z.record(z.string(), z.string()).optional(),
  blockers: z.array(blockerSchema).optional(),
});
export type ErrorBody = z.infer<typeof errorSchema>;

/** On a request that creates something: a repeat with the same key creates nothing more. */
export const IDEMPOTENCY_HEADER = "idempotency-key";

/** On every API reply: the server's clock in ISO 8601, by which countdowns and deadlines run. */
export const SERVER_TIME_HEADER = "x-server-time";
/** On every API reply: "demo" when the money is not real, else "live". */
export const MODE_HEADER = "x-repasse-mode";
export type Mode = "demo" | "live";
