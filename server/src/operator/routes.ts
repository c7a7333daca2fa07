import { orderSchema, pageOf, pageQuerySchema } from "@repasse/domain";
import {
  attentionItemSchema,
  auditSchema,
  catalogueSchema,
  closureSchema,
  eventImpactSchema,
  importResultSchema,
  operatorActionSchema,
  orderFileSchema,
  resetCodeRequestSchema,
  resetCodeSchema,
  resolutionSchema,
  settlementSchema,
  transferSchema,
} from "@repasse/domain/operator";
import { issueResetCode } from "../accounts/password-reset";
import { closeEvent, readEventImpact } from "../catalogue/close-event";
import { importCatalogue } from "../catalogue/import";
import { eventParams, noContent, recordParams, replies, type Routes } from "../http/routes";
import { handBackTransfer, settleTransfer, takeTransfer } from "../transfers/by-hand";
import { listActions } from "./actions";
import { listAttention } from "./attention";
import { audit } from "./audit";
import { closeFlag } from "./flags";
import { readOrderFile } from "./order-file";
import { resolveOrder } from "./resolve";

const MAX_CATALOGUE_BYTES = 10 * 1024 * 1024;

const oneEvent = { schema: { params: eventParams, response: replies(eventImpactSchema) } };
const oneTransfer = { params: recordParams, response: replies(transferSchema) };

export const operatorRoutes: Routes = async (app, { context }) => {
  app.put(
    "/operator/catalogue",
    {
      bodyLimit: MAX_CATALOGUE_BYTES,
      schema: { body: catalogueSchema, response: replies(importResultSchema) },
    },
    ({ body }) => importCatalogue(context, body),
  );

  app.get("/operator/events/:id", oneEvent, ({ params }) => readEventImpact(context, params.id));
  app.post("/operator/events/:id/end", oneEvent, ({ params }) =>
    closeEvent(context, params.id, "ended"),
  );
  app.post("/operator/events/:id/cancel", oneEvent, ({ params }) =>
    closeEvent(context, params.id, "cancelled"),
  );

  app.get(
    "/operator/attention",
    { schema: { querystring: pageQuerySchema, response: replies(pageOf(attentionItemSchema)) } },
    ({ query }) => listAttention(context, query),
  );

  app.get(
    "/operator/orders/:id",
    { schema: { params: recordParams, response: replies(orderFileSchema) } },
    ({ params }) => readOrderFile(context, params.id),
  );

  app.post(
    "/operator/orders/:id/resolve",
    { schema: { params: recordParams, body: resolutionSchema, response: replies(orderSchema) } },
    ({ params, body }) => resolveOrder(context, params.id, body),
  );

  app.post(
    "/operator/orders/:id/close",
    { schema: { params: recordParams, body: closureSchema, response: noContent } },
    async ({ params, body }, reply) => {
      await closeFlag(context, params.id, body);
      return reply.code(204).send();
    },
  );

  app.post("/operator/transfers/:id/take", { schema: oneTransfer }, ({ params }) =>
    takeTransfer(context, params.id),
  );
  app.post("/operator/transfers/:id/hand-back", { schema: oneTransfer }, ({ params }) =>
    handBackTransfer(context, params.id),
  );
  app.post(
    "/operator/transfers/:id/settle",
    { schema: { ...oneTransfer, body: settlementSchema } },
    ({ params, body }) => settleTransfer(context, params.id, body.endToEndId),
  );

  app.post(
    "/operator/reset-codes",
    { schema: { body: resetCodeRequestSchema, response: replies(resetCodeSchema) } },
    ({ body }) => issueResetCode(context, body.email),
  );

  app.get(
    "/operator/actions",
    { schema: { querystring: pageQuerySchema, response: replies(pageOf(operatorActionSchema)) } },
    ({ query }) => listActions(context, query),
  );

  app.get("/operator/audit", { schema: { response: replies(auditSchema) } }, () => audit(context));
};
