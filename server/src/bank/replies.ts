import { SECOND, shift } from "@repasse/domain";
import { z } from "zod";
import { amountInCents } from "./amounts";
import type { PixReturn, ReceivedPix, TransferRecord } from "./bank";
import { operatorsCause } from "./complaints";

// Only what a decision rests on must be readable. Other fields may be absent, null or new.

export const TXID = /^[a-zA-Z0-9]{26,35}$/;
export const REMOVED = "REMOVIDA_PELO_USUARIO_RECEBEDOR";

const ifReadable = <Value>(schema: z.ZodType<Value>) => schema.optional().catch(undefined);
const identifier = z.string().min(1);

/** The standard's own examples give a lone object where a list is due. */
const listOf = <Item>(item: z.ZodType<Item>) =>
  z.preprocess((value) => [value ?? []].flat(), z.array(item));

/** A time with no offset is Brasília's, whatever this server's own zone is. */
const moment = z
  .string()
  .regex(/^\d{4}-\d\d-\d\d[T ]\d\d:\d\d/)
  .transform((text) => new Date(/(Z|[+-]\d\d:?\d\d)$/i.test(text) ? text : `${text}-03:00`))
  .pipe(z.date());

/** A status that we don't know is neither paid nor failed, so it is looked at again later. */
function stateOf(status: string): PixReturn["state"] {
  if (status === "DEVOLVIDO" || status === "REALIZADO") return "done";
  return status === "NAO_REALIZADO" ? "failed" : "processing";
}

const returnSchema = z
  .object({
    id: identifier,
    rtrId: ifReadable(identifier),
    valor: amountInCents,
    status: z.string(),
  })
  .transform(({ id, rtrId, valor, status }) => ({
    id,
    reference: rtrId ?? null,
    amountCents: valor,
    state: stateOf(status),
  }));

export const pixSchema = z
  .object({
    endToEndId: identifier,
    txid: ifReadable(identifier),
    valor: amountInCents,
    horario: moment,
    devolucoes: listOf(returnSchema),
  })
  .transform((pix): ReceivedPix => ({
    endToEndId: pix.endToEndId,
    txid: pix.txid ?? null,
    amountCents: pix.valor,
    settledAt: pix.horario,
    returns: pix.devolucoes,
  }));

export const chargeSchema = z
  .object({
    status: z.string(),
    calendario: ifReadable(z.object({ criacao: moment, expiracao: z.coerce.number().positive() })),
    pixCopiaECola: ifReadable(identifier),
    location: ifReadable(identifier),
    loc: ifReadable(z.object({ location: identifier })),
    pix: listOf(pixSchema),
  })
  .transform(({ status, calendario, pixCopiaECola, location, loc, pix }) => ({
    isClosed: status === "CONCLUIDA" || status.startsWith("REMOVIDA") || pix.length > 0,
    expiresAt: calendario && shift(calendario.criacao, calendario.expiracao * SECOND),
    pixCode: pixCopiaECola,
    location: location ?? loc?.location,
    pix,
  }));

/** A Pix that can't be for one of our charges must not stop the listing by being unreadable. */
const foreignPix = z
  .object({ txid: ifReadable(z.string().regex(TXID)) })
  .refine(({ txid }) => !txid)
  .transform(() => null);

const paging = z.object({
  quantidadeDePaginas: ifReadable(z.coerce.number().positive()),
});

export const pixPageSchema = z
  .looseObject({})
  .refine((page) => "parametros" in page || "pix" in page)
  .pipe(
    z.object({
      parametros: ifReadable(z.object({ paginacao: paging })),
      pix: listOf(z.union([pixSchema, foreignPix])),
    }),
  );

/** A refund or a payout. */
export const transferSchema = z
  .object({
    status: z.string(),
    rtrId: ifReadable(identifier),
    endToEndId: ifReadable(identifier),
    e2eId: ifReadable(identifier),
    motivo: ifReadable(z.string()),
  })
  .transform(({ status, rtrId, endToEndId, e2eId, motivo = "" }): TransferRecord => {
    const state = stateOf(status);
    if (state === "done") return { state, reference: rtrId ?? endToEndId ?? e2eId ?? null };
    const blockedBy = state === "failed" && operatorsCause(motivo);
    return blockedBy ? { state: "failed", blockedBy } : { state };
  });

export const webhookSchema = z.object({ webhookUrl: z.string() });
