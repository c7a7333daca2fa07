import { z } from "zod";
import { TXID } from "./replies";

const callbackSchema = z.object({ pix: z.unknown() });
const hintSchema = z.object({ txid: z.string().regex(TXID) });

/** The charges that a callback asks us to look at. Anyone can post one, so nothing else is read. */
export function txidsInCallback(body: unknown): string[] {
  const items = [callbackSchema.safeParse(body).data?.pix].flat();
  return [...new Set(items.flatMap((item) => hintSchema.safeParse(item).data?.txid ?? []))];
}
