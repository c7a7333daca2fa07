import { z } from "zod";
import { amountInCents } from "./amounts";
import { sumOfFinished, type PixReturn, type ReceivedPix, type TransferRecord } from "./bank";
import { failureFrom } from "./complaints";

// Only what a decision rests on must be readable. Other fields may be absent, null or new.

export const TXID = /^[a-zA-Z0-9]{26,35}$/;
export const REQUEST_ID = /^[a-zA-Z0-9]{1,35}$/;
export const REMOVED = "REMOVIDA_PELO_USUARIO_RECEBEDOR";

export const ifReadable = <Value>(schema: z.ZodType<Value>) => schema.optional().catch(undefined);
const identifier = z.string().min(1);

/** The standard's own examples give a lone object where a list is due. */
export const listOf = <Item>(item: z.ZodType<Item>) =>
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

/** It is never known to be over, so the money that it may concern waits for the operator. */
const UNREADABLE_RETURN: PixReturn = {
  id: null,
  reference: null,
  amountCents: 0,
  state: "processing",
  isForced: false,
};

const returnSchema = z
  .object({
    id: ifReadable(identifier),
    rtrId: ifReadable(identifier),
    valor: amountInCents,
    status: z.string(),
    natureza: ifReadable(z.string()),
  })
  .transform(({ id, rtrId, valor, status, natureza }): PixReturn => ({
    id: id ?? null,
    reference: rtrId ?? null,
    amountCents: valor,
    state: stateOf(status),
    isForced: natureza?.startsWith("MED_") ?? false,
  }))
  .catch(UNREADABLE_RETURN);

/** The txid of a record, by either of its spellings, if it could be that of a charge. */
export const txidSchema = z
  .object({ txid: ifReadable(z.string().regex(TXID)), txId: ifReadable(z.string().regex(TXID)) })
  .transform(({ txid, txId }) => txid ?? txId ?? null)
  .catch(null);

export const pixSchema = z
  .looseObject({
    endToEndId: identifier,
    valor: amountInCents,
    horario: moment,
    devolucoes: listOf(returnSchema),
  })
  .transform((pix): ReceivedPix => ({
    endToEndId: pix.endToEndId,
    txid: txidSchema.parse(pix),
    amountCents: pix.valor,
    settledAt: pix.horario,
    returns: pix.devolucoes,
  }));

export const chargeSchema = z
  .object({
    status: z.string(),
    pixCopiaECola: ifReadable(identifier),
    location: ifReadable(identifier),
    loc: ifReadable(z.object({ location: identifier })),
    pix: listOf(pixSchema),
  })
  .transform(({ status, pixCopiaECola, location, loc, pix }) => ({
    isClosed: status === "CONCLUIDA" || status.startsWith("REMOVIDA") || pix.length > 0,
    pixCode: pixCopiaECola,
    location: location ?? loc?.location,
    pix,
  }));

const paging = z.object({
  quantidadeDePaginas: ifReadable(z.coerce.number().positive()),
});

export const pixPageSchema = z
  .looseObject({})
  .refine((page) => "parametros" in page || "pix" in page)
  .pipe(
    z.object({
      parametros: ifReadable(z.object({ paginacao: paging })),
      // Each is read apart, so that an odd one spoils nothing else.
      pix: listOf(z.unknown()),
    }),
  );

const errorDetail = ifReadable(z.object({ motivo: z.string() }));

/** What Efí adds to a payout. Its docs spell the error's field `erro`, and others report `error`. */
export const extrasSchema = z
  .object({
    idEnvio: ifReadable(z.string().regex(REQUEST_ID)),
    erro: errorDetail,
    error: errorDetail,
  })
  .transform(({ idEnvio, erro, error }) => ({ id: idEnvio, motive: (erro ?? error)?.motivo }));

/** A refund or a payout. */
export const transferSchema = z
  .object({
    status: z.string(),
    rtrId: ifReadable(identifier),
    endToEndId: ifReadable(identifier),
    e2eId: ifReadable(identifier),
    valor: ifReadable(amountInCents),
    motivo: ifReadable(z.string()),
    gnExtras: ifReadable(extrasSchema),
    devolucoes: listOf(returnSchema),
  })
  .transform((transfer): TransferRecord => {
    const state = stateOf(transfer.status);
    if (state === "processing") return { state };
    if (state === "failed") {
      return { state, ...failureFrom(transfer.motivo ?? transfer.gnExtras?.motive) };
    }
    return {
      state,
      reference: transfer.rtrId ?? transfer.endToEndId ?? transfer.e2eId ?? null,
      amountCents: transfer.valor ?? null,
      returnedCents: sumOfFinished(transfer.devolucoes),
    };
  });

export const webhookSchema = z.object({ webhookUrl: z.string() });
