import {
  eventDetailSchema,
  eventQuerySchema,
  eventsQuerySchema,
  eventSummarySchema,
  faqItemSchema,
  faqQuerySchema,
  pageOf,
  supportSchema,
} from "@repasse/domain";
import { eventParams, replies, type Routes } from "../http/routes";
import { sendShared } from "../http/shared-reads";
import { listEvents, listFaq } from "./browse";
import { readEvent } from "./event";

export const catalogueRoutes: Routes = async (app, { context }) => {
  app.get(
    "/events",
    { schema: { querystring: eventsQuerySchema, response: replies(pageOf(eventSummarySchema)) } },
    ({ query }, reply) => sendShared(reply, () => listEvents(context, query)),
  );

  app.get(
    "/events/:id",
    {
      schema: {
        params: eventParams,
        querystring: eventQuerySchema,
        response: replies(eventDetailSchema),
      },
    },
    ({ params, query }, reply) => sendShared(reply, () => readEvent(context, params.id, query)),
  );

  app.get(
    "/faq",
    { schema: { querystring: faqQuerySchema, response: replies(pageOf(faqItemSchema)) } },
    ({ query }) => listFaq(context, query),
  );

  app.get("/support", { schema: { response: replies(supportSchema) } }, async () => ({
    profileUrl: context.settings.SUPPORT_URL,
    mailEnabled: context.mailer !== null,
  }));
};
