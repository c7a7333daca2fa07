import {
  deliverySchema,
  IDEMPOTENCY_HEADER,
  orderSchema,
  ordersQuerySchema,
  pageOf,
  reportSchema,
  reservationSchema,
} from "@repasse/domain";
import { idempotencyHeaders, recordParams, replies, type Routes } from "../http/routes";
import { actOnOrder } from "./actions";
import { reserve } from "./reserve";
import { listOrders, readOrder } from "./views";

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

  app.post(
    "/orders/:id/deliver",
    { schema: { ...oneOrder, body: deliverySchema } },
    ({ session, params, body }) =>
      actOnOrder(context, session.userId, params.id, "deliver", { deliveryNote: body.note }),
  );

  app.post(
    "/orders/:id/report",
    { schema: { ...oneOrder, body: reportSchema } },
    ({ session, params, body }) =>
      actOnOrder(context, session.userId, params.id, "report", { reportReason: body.reason }),
  );

  for (const action of ["confirm", "cancel"] as const) {
    app.post(`/orders/:id/${action}`, { schema: oneOrder }, ({ session, params }) =>
      actOnOrder(context, session.userId, params.id, action),
    );
  }
};
