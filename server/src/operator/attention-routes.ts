import { pageOf } from "@repasse/domain";
import {
  attentionCountSchema,
  attentionItemSchema,
  attentionQuerySchema,
  bulkClosureSchema,
  closedCountSchema,
  closureSchema,
  healthSchema,
} from "@repasse/domain/operator";
import { noContent, recordParams, replies, type Routes } from "../http/routes";
import { countAttention, listAttention } from "./attention";
import { closeItems, closeOrderItem } from "./closing";
import { readHealth } from "./health";
import { METRICS_TYPE, writeMetrics } from "./metrics";

const MAX_CLOSURE_BYTES = 256 * 1024;

export const attentionRoutes: Routes = async (app, { context }) => {
  app.get(
    "/operator/attention",
    {
      schema: { querystring: attentionQuerySchema, response: replies(pageOf(attentionItemSchema)) },
    },
    ({ query }) => listAttention(context, query),
  );
  app.get(
    "/operator/attention/count",
    { schema: { response: replies(attentionCountSchema) } },
    () => countAttention(context),
  );
  app.post(
    "/operator/attention/close",
    {
      bodyLimit: MAX_CLOSURE_BYTES,
      schema: { body: bulkClosureSchema, response: replies(closedCountSchema) },
    },
    ({ body, operator }) => closeItems(context, body, operator.id),
  );
  app.post(
    "/operator/orders/:id/close",
    { schema: { params: recordParams, body: closureSchema, response: noContent } },
    async ({ params, body, operator }, reply) => {
      await closeOrderItem(context, params.id, body, operator.id);
      return reply.code(204).send();
    },
  );

  app.get("/operator/health", { schema: { response: replies(healthSchema) } }, () =>
    readHealth(context),
  );
  app.get("/operator/metrics", async (_, reply) => {
    const metrics = await writeMetrics(context);
    return reply.type(METRICS_TYPE).send(metrics);
  });
};
