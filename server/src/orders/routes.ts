import {
  correctionSchema,
  deliverySchema,
  IDEMPOTENCY_HEADER,
  orderSchema,
  ordersQuerySchema,
  pageOf,
  replySchema,
  reportSchema,
  reservationSchema,
  salesTotalsSchema,
} from "@repasse/domain";
import { idempotencyHeaders, recordParams, replies, type Routes } from "../http/routes";
import { actOnOrder, correctOrder, deliverOrder, replyToOrder } from "./actions";
import { listOrders, readSalesTotals } from "./lists";
import { reserve } from "./reserve";
import { readOrder } from "./views";

const oneOrder = { params: recordParams, response: replies(orderSchema) };

export const orderRoutes: Routes = async (app, { context }) => {
  app.post(
    "/orders",
    {
      schema: {
        headers: idempotencyHeaders,
        body: reservationSchema,
        response: replies(orderSchema, 201),
      },
    },
    async ({ session, headers, body }, reply) => {
      const idempotencyKey = headers[IDEMPOTENCY_HEADER] || null;
      const order = await reserve(context, { ...body, buyerId: session.userId, idempotencyKey });
      return reply.code(201).send(order);
    },
  );

  app.get(
    "/orders",
    { schema: { querystring: ordersQuerySchema, response: replies(pageOf(orderSchema)) } },
    ({ session, query }) => listOrders(context, session.userId, query),
  );

  app.get("/orders/:id", { schema: oneOrder }, ({ session, params }) =>
    readOrder(context, context.database.db, session.userId, params.id),
  );

  app.get("/sales/totals", { schema: { response: replies(salesTotalsSchema) } }, ({ session }) =>
    readSalesTotals(context, session.userId),
  );

  app.patch(
    "/orders/:id",
    { schema: { ...oneOrder, body: correctionSchema } },
    ({ session, params, body }) => correctOrder(context, session.userId, params.id, body),
  );

  app.post(
    "/orders/:id/deliver",
    { schema: { ...oneOrder, body: deliverySchema } },
    ({ session, params, body }) => deliverOrder(context, session.userId, params.id, body),
  );

  app.post("/orders/:id/confirm", { schema: oneOrder }, ({ session, params }) =>
    actOnOrder(context, session.userId, params.id, "confirm"),
  );

  for (const action of ["report", "claim"] as const) {
    app.post(
      `/orders/:id/${action}`,
      { schema: { ...oneOrder, body: reportSchema } },
      ({ session, params, body }) =>
        actOnOrder(context, session.userId, params.id, action, () => ({
          reportReason: body.reason,
        })),
    );
  }

  app.post(
    "/orders/:id/reply",
    { schema: { ...oneOrder, body: replySchema } },
    ({ session, params, body }) => replyToOrder(context, session.userId, params.id, body.text),
  );
};
