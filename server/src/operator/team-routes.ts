import { catalogueId, found, pageOf, pageQuerySchema, recordId } from "@repasse/domain";
import {
  enrolmentSchema,
  invitationRequestSchema,
  invitationSchema,
  invitationTokenSchema,
  joiningSchema,
  operatorActionSchema,
  operatorLanguageSchema,
  operatorSchema,
  operatorSignInSchema,
} from "@repasse/domain/operator";
import type { FastifyRequest } from "fastify";
import { addressOf } from "../http/guards";
import { noContent, recordParams, replies, type Routes } from "../http/routes";
import { listActions } from "./actions";
import { refuseOtherSites, sessionTokenOf, setSessionCookie } from "./guard";
import { inviteOperator, joinTeam, readEnrolment } from "./invitations";
import { endOperatorSession } from "./sessions";
import { signInOperator } from "./sign-in";
import { listOperators, readOperator, removeOperator, setOperatorLanguage } from "./team";

/** The back office's way in. These stand outside /operator, where every route needs credentials. */
export const entranceRoutes: Routes = async (app, { context }) => {
  app.addHook("onRequest", async (request) => refuseOtherSites(request));

  app.post(
    "/office/sign-in",
    { schema: { body: operatorSignInSchema, response: noContent } },
    async (request, reply) => {
      const token = await signInOperator(context, request.body, addressOf(request));
      setSessionCookie(context, reply, token);
      return reply.code(204).send();
    },
  );

  app.post(
    "/office/invitation",
    { schema: { body: invitationTokenSchema, response: replies(enrolmentSchema) } },
    ({ body }) => readEnrolment(context, body.token),
  );

  app.post(
    "/office/join",
    { schema: { body: joiningSchema, response: noContent } },
    async ({ body }, reply) => {
      setSessionCookie(context, reply, await joinTeam(context, body));
      return reply.code(204).send();
    },
  );
};

const ownId = ({ operator }: FastifyRequest) => found(operator.id ?? undefined);

const actionsQuery = pageQuerySchema.extend({
  operatorId: recordId.optional(),
  subject: catalogueId.optional(),
});

export const teamRoutes: Routes = async (app, { context }) => {
  const oneOperator = { response: replies(operatorSchema) };

  app.get("/operator/me", { schema: oneOperator }, (request) =>
    readOperator(context, ownId(request)),
  );
  app.patch(
    "/operator/me",
    { schema: { ...oneOperator, body: operatorLanguageSchema } },
    (request) => setOperatorLanguage(context, ownId(request), request.body.language),
  );
  app.post("/operator/sign-out", { schema: { response: noContent } }, async (request, reply) => {
    await endOperatorSession(context, sessionTokenOf(request) ?? "");
    setSessionCookie(context, reply, null);
    return reply.code(204).send();
  });

  app.get(
    "/operator/team",
    { schema: { querystring: pageQuerySchema, response: replies(pageOf(operatorSchema)) } },
    ({ query }) => listOperators(context, query),
  );
  app.post(
    "/operator/team",
    { schema: { body: invitationRequestSchema, response: replies(invitationSchema) } },
    ({ body, operator }) => inviteOperator(context, body, operator.id),
  );
  app.delete(
    "/operator/team/:id",
    { schema: { params: recordParams, response: noContent } },
    async ({ params, operator }, reply) => {
      await removeOperator(context, params.id, operator.id);
      return reply.code(204).send();
    },
  );

  app.get(
    "/operator/actions",
    { schema: { querystring: actionsQuery, response: replies(pageOf(operatorActionSchema)) } },
    ({ query }) => listActions(context, query),
  );
};
