import { z } from "zod";
import type { Failure } from "./bank";
import { failureFrom } from "./complaints";
import { extrasSchema, ifReadable, listOf, REQUEST_ID, txidSchema } from "./replies";

/** A payout that the bank has news of. Only a lookup can say what became of it. */
export interface PayoutHint {
  id: string | null;
  endToEndId: string | null;
  /** Why it failed, which some banks tell in no other way. */
  failure: Failure | null;
}

const callbackSchema = z.object({ pix: listOf(z.unknown()) }).catch({ pix: [] });

const payoutHintSchema = z
  .object({
    endToEndId: ifReadable(z.string().regex(REQUEST_ID)),
    gnExtras: ifReadable(extrasSchema),
    devolucoes: z.unknown().optional(),
  })
  .refine(({ endToEndId, gnExtras, devolucoes }) => gnExtras?.id ?? (endToEndId && devolucoes))
  .transform(({ endToEndId, gnExtras }): PayoutHint => ({
    id: gnExtras?.id ?? null,
    endToEndId: endToEndId ?? null,
    failure: gnExtras?.motive ? failureFrom(gnExtras.motive) : null,
  }));

const namedReturnsSchema = z
  .object({ devolucoes: listOf(z.object({ id: z.string().regex(REQUEST_ID) })) })
  .catch({ devolucoes: [] })
  .transform(({ devolucoes }): (string | null)[] =>
    devolucoes.length > 0 ? devolucoes.map(({ id }) => id) : [null],
  );

export interface Callback {
  txids: string[];
  /** For each txid. Null stands for a Pix that names no return, or one with no readable id. */
  returnIds: Map<string, (string | null)[]>;
  payouts: PayoutHint[];
}

/** What a callback asks us to look at. It has no signature, so no amount or status is read. */
export function readCallback(body: unknown): Callback {
  const returnIds: Callback["returnIds"] = new Map();
  const payouts = [];
  for (const item of callbackSchema.parse(body).pix) {
    const txid = txidSchema.parse(item);
    const payout = txid ? undefined : payoutHintSchema.safeParse(item).data;
    if (txid) returnIds.set(txid, namedReturnsSchema.parse(item).concat(returnIds.get(txid) ?? []));
    if (payout) payouts.push(payout);
  }
  return { txids: [...returnIds.keys()], returnIds, payouts };
}
