import swagger from "@fastify/swagger";
import { MODE_HEADER, Refusal, SERVER_TIME_HEADER } from "@repasse/domain";
import type { FastifyInstance, FastifyRequest } from "fastify";
import { jsonSchemaTransform } from "fastify-type-provider-zod";
import { accountRoutes, signInRoutes } from "../accounts/routes";
import { findSession } from "../accounts/sessions";
import { catalogueRoutes } from "../catalogue/routes";
import type { Context } from "../context";
import { browseListingRoutes, sellerRoutes } from "../listings/routes";
import { operatorRoutes } from "../operator/routes";
import { orderRoutes } from "../orders/routes";
import { VERSION } from "../paths";
import { secretsMatch } from "../secrets";
import { limitRate } from "./guards";
import { bearerToken, type Routes } from "./routes";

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
  for (const routes of [signInRoutes, catalogueRoutes, browseListingRoutes]) {
    await app.register(routes, { context });
  }

  await guarded(
    app,
    context,
    "session",
    [accountRoutes, sellerRoutes, orderRoutes],
    async (request) => {
      request.session = await findSession(context, bearerToken(request));
    },
  );

  await guarded(app, context, "operator", [operatorRoutes], async (request) => {
    const isOperator = secretsMatch(bearerToken(request), context.settings.OPERATOR_TOKEN);
    if (!isOperator) throw new Refusal("unauthorized");
  });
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
