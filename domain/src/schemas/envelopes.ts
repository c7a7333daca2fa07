import { z } from "zod";
import { ERROR_CODES } from "../errors/codes";
import { DEFAULT_PAGE_SIZE, MAX_PAGE_SIZE } from "../protocol";
import { blockerSchema } from "./accounts";
import { problem, typedText } from "./fields";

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
