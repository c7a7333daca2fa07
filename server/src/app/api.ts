import swagger from "@fastify/swagger";
import { MODE_HEADER, SERVER_TIME_HEADER } from "@repasse/domain";
import type { FastifyInstance, FastifyRequest } from "fastify";
import { jsonSchemaTransform } from "fastify-type-provider-zod";
import { findSession } from "../sign-in/sessions";
import type { Context } from "../context";
import { VERSION } from "../paths";
import { limitRate } from "../http/guards";
import { bearerToken, type Routes } from "../http/routes";
import { identifyOperator } from "../operator/guard";
import { SUBJECTS } from "./subjects";

const bearer = { type: "http", scheme: "bearer" } as const;

/** Everything under /api, grouped by who may call it. */
export const apiRoutes: Routes = async (app, { context }) => {
  await app.register(swagger, {
    transform: jsonSchemaTransform,
    openapi: {
      openapi: "3.1.0",
      info: { title: "Repasse", version: VERSION },
      servers: [{ url: context.settings.PUBLIC_URL }],
      components: { securitySchemes: { session: bearer, operator: bearer } },
    },
  });

  app.addHook("onRequest", (_, reply, done) => {
    reply.header(SERVER_TIME_HEADER, context.clock.now().toISOString());
    reply.header(MODE_HEADER, context.mode);
    reply.header("cache-control", "no-store");
    done();
  });
  await limitRate(app, context.settings);

  app.get("/openapi.json", { schema: { hide: true } }, async () => app.swagger());
  for (const routes of SUBJECTS.flatMap(({ open = [] }) => open)) {
    await app.register(routes, { context });
  }

  await guarded(
    app,
    context,
    "session",
    SUBJECTS.flatMap(({ signedIn = [] }) => signedIn),
    async (request) => {
      request.session = await findSession(context, bearerToken(request));
    },
  );

  await guarded(
    app,
    context,
    "operator",
    SUBJECTS.flatMap(({ operator = [] }) => operator),
    async (request) => {
      request.operator = await identifyOperator(context, request);
    },
  );
};

async function guarded(
  app: FastifyInstance,
  context: Context,
  scheme: string,
  groups: Routes[],
  guard: (request: FastifyRequest) => Promise<void>,
) {
  await app.register(async (scope) => {
    scope.addHook("onRequest", guard);
    scope.addHook("onRoute", (route) => {
      route.schema = { ...route.schema, security: [{ [scheme]: [] }] };
    });
    for (const routes of groups) await scope.register(routes, { context });
  });
}
