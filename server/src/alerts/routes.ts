import { alertEditSchema, alertSchema, pageOf } from "@repasse/domain";
import { eventParams, noContent, replies, type Routes } from "../http/routes";
import { listAlerts, removeAlert, saveAlert } from "./manage";

export const alertRoutes: Routes = async (app, { context }) => {
  app.get(
    "/alerts",
    { schema: { response: replies(pageOf(alertSchema)) } },
    async ({ session }) => ({
      items: await listAlerts(context, session.userId),
      nextCursor: null,
    }),
  );

  app.put(
    "/alerts/:id",
    { schema: { params: eventParams, body: alertEditSchema, response: replies(alertSchema) } },
    ({ session, params, body }) => saveAlert(context, session.userId, params.id, body),
  );

  app.delete(
    "/alerts/:id",
    { schema: { params: eventParams, response: noContent } },
    async ({ session, params }, reply) => {
      await removeAlert(context.database.db, session.userId, params.id);
      return reply.code(204).send();
    },
  );
};
