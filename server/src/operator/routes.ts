import { pageOf, pageQuerySchema } from "@repasse/domain";
import {
  attentionItemSchema,
  closureSchema,
  orderFileSchema,
  resetCodeRequestSchema,
  resetCodeSchema,
} from "@repasse/domain/operator";
import { issueResetCode } from "../accounts/password-reset";
import { noContent, recordParams, replies, type Routes } from "../http/routes";
import { listAttention } from "./attention";
import { closeOrderItem } from "./closing";
import { readOrderFile } from "./order-file";

export const operatorRoutes: Routes = async (app, { context }) => {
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
    "/operator/orders/:id/close",
    { schema: { params: recordParams, body: closureSchema, response: noContent } },
    async ({ params, body, operator }, reply) => {
      await closeOrderItem(context, params.id, body, operator.id);
      return reply.code(204).send();
    },
  );

  app.post(
    "/operator/reset-codes",
    { schema: { body: resetCodeRequestSchema, response: replies(resetCodeSchema) } },
    ({ body }) => issueResetCode(context, body.email),
  );
};
