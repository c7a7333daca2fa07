import {
  debtSettlementSchema,
  moneyNoteSchema,
  pauseSchema,
  settlementSchema,
  transferSchema,
} from "@repasse/domain/operator";
import { recordParams, replies, type Routes } from "../http/routes";
import { findPayoutOr, findTransfer } from "./acting";
import { handBackTransfer, settleTransfer, takeTransfer } from "./by-hand";
import {
  chargeSeller,
  releaseTransfer,
  retryTransfer,
  setPause,
  settleDebt,
  withdrawRefund,
} from "./decisions";

const body = moneyNoteSchema.nullish();
const oneTransfer = { params: recordParams, body, response: replies(transferSchema) };

const PLAIN_ACTIONS = [
  ["transfers/:id/take", findTransfer, takeTransfer],
  ["transfers/:id/hand-back", findTransfer, handBackTransfer],
  ["transfers/:id/retry", findTransfer, retryTransfer],
  ["transfers/:id/release", findTransfer, releaseTransfer],
  ["transfers/:id/withdraw", findTransfer, withdrawRefund],
  ["orders/:id/release", findPayoutOr("nothing_to_release"), releaseTransfer],
  ["orders/:id/debt", findPayoutOr("nothing_to_charge"), chargeSeller],
] as const;

export const transferRoutes: Routes = async (app, { context }) => {
  for (const [path, find, act] of PLAIN_ACTIONS) {
    app.post(`/operator/${path}`, { schema: oneTransfer }, async ({ params, body, operator }) =>
      act(context, await find(context, params.id), { operatorId: operator.id, note: body?.note }),
    );
  }

  app.post(
    "/operator/transfers/:id/settle",
    { schema: { ...oneTransfer, body: settlementSchema } },
    async ({ params, body, operator }) => {
      const transfer = await findTransfer(context, params.id);
      return settleTransfer(context, transfer, { operatorId: operator.id }, body.endToEndId);
    },
  );

  app.post(
    "/operator/orders/:id/debt/settle",
    { schema: { ...oneTransfer, body: debtSettlementSchema } },
    async ({ params, body: { outcome, note }, operator }) => {
      const payout = await findPayoutOr("no_open_debt")(context, params.id);
      return settleDebt(context, payout, { operatorId: operator.id, note }, outcome);
    },
  );

  for (const verb of ["pause", "resume"] as const) {
    app.post(
      `/operator/transfers/${verb}`,
      { schema: { body, response: replies(pauseSchema) } },
      ({ body, operator }) =>
        setPause(context, verb, { operatorId: operator.id, note: body?.note }),
    );
  }
};
