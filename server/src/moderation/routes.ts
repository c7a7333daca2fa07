import { catalogueId, orderSchema } from "@repasse/domain";
import {
  closingImpactSchema,
  moderationNoteSchema,
  paidOutRefundSchema,
  rulingSchema,
  rulingsSchema,
  STANDING_CHANGES,
  standingSchema,
} from "@repasse/domain/operator";
import { eventParams, noContent, recordParams, replies, type Routes } from "../http/routes";
import { closeEvent, readClosingImpact } from "./close-event";
import { previewPaidOutRefund, refundPaidOut } from "./paid-out";
import { readRulings, resolveOrder } from "./resolve";
import { changeStanding, removeListing } from "./standing";

const response = replies(closingImpactSchema);
const oneEvent = { schema: { params: eventParams, response } };
const oneDate = { schema: { params: eventParams.extend({ dateId: catalogueId }), response } };
const paidOut = { schema: { params: eventParams, response: replies(paidOutRefundSchema) } };
const withNote = { params: recordParams, body: moderationNoteSchema };

export const moderationRoutes: Routes = async (app, { context }) => {
  app.get("/operator/events/:id", oneEvent, ({ params }) =>
    readClosingImpact(context, { eventId: params.id }),
  );
  app.post("/operator/events/:id/end", oneEvent, ({ params, operator }) =>
    closeEvent(context, { eventId: params.id }, "ended", operator.id),
  );
  app.post("/operator/events/:id/cancel", oneEvent, ({ params, operator }) =>
    closeEvent(context, { eventId: params.id }, "cancelled", operator.id),
  );
  app.get("/operator/events/:id/dates/:dateId", oneDate, ({ params }) =>
    readClosingImpact(context, { eventId: params.id, dateId: params.dateId }),
  );
  app.post("/operator/events/:id/dates/:dateId/cancel", oneDate, ({ params, operator }) =>
    closeEvent(context, { eventId: params.id, dateId: params.dateId }, "cancelled", operator.id),
  );
  app.get("/operator/events/:id/refund-paid-out", paidOut, ({ params }) =>
    previewPaidOutRefund(context, params.id),
  );
  app.post("/operator/events/:id/refund-paid-out", paidOut, ({ params, operator }) =>
    refundPaidOut(context, params.id, operator.id),
  );

  app.get(
    "/operator/orders/:id/rulings",
    { schema: { params: recordParams, response: replies(rulingsSchema) } },
    ({ params }) => readRulings(context, context.database.db, params.id),
  );
  app.post(
    "/operator/orders/:id/resolve",
    { schema: { params: recordParams, body: rulingSchema, response: replies(orderSchema) } },
    ({ params, body, operator }) => resolveOrder(context, params.id, body, operator.id),
  );

  for (const change of STANDING_CHANGES) {
    app.post(
      `/operator/users/:id/${change}`,
      { schema: { ...withNote, response: replies(standingSchema) } },
      ({ params, body, operator }) =>
        changeStanding(context, params.id, change, { ...body, operatorId: operator.id }),
    );
  }
  app.post(
    "/operator/listings/:id/remove",
    { schema: { ...withNote, response: noContent } },
    async ({ params, body, operator }, reply) => {
      await removeListing(context, params.id, { ...body, operatorId: operator.id });
      return reply.code(204).send();
    },
  );
};
