import { orderSchema } from "@repasse/domain";
import {
  catalogueSchema,
  eventImpactSchema,
  importResultSchema,
  resolutionSchema,
} from "@repasse/domain/operator";
import { closeEvent, readEventImpact } from "./close-event";
import { importCatalogue } from "../catalogue/import";
import { eventParams, recordParams, replies, type Routes } from "../http/routes";
import { resolveOrder } from "./resolve";

const MAX_CATALOGUE_BYTES = 10 * 1024 * 1024;
const oneEvent = { schema: { params: eventParams, response: replies(eventImpactSchema) } };

export const moderationRoutes: Routes = async (app, { context }) => {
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

  app.post(
    "/operator/orders/:id/resolve",
    { schema: { params: recordParams, body: resolutionSchema, response: replies(orderSchema) } },
    ({ params, body }) => resolveOrder(context, params.id, body),
  );
};
