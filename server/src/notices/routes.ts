import { noticeSchema, pageOf, pageQuerySchema, readNoticesSchema } from "@repasse/domain";
import { noContent, replies, type Routes } from "../http/routes";
import { listNotices, markRead } from "./list";

export const noticeRoutes: Routes = async (app, { context }) => {
  const { db } = context.database;

  app.get(
    "/notices",
    { schema: { querystring: pageQuerySchema, response: replies(pageOf(noticeSchema)) } },
    ({ session, query }) => listNotices(db, session.userId, query),
  );

  app.post(
    "/notices/read",
    { schema: { body: readNoticesSchema, response: noContent } },
    async ({ session, body }, reply) => {
      await markRead(db, session.userId, body?.id);
      return reply.code(204).send();
    },
  );
};
