import swagger from "@fastify/swagger";
import { MODE_HEADER, SERVER_TIME_HEADER } from "@repasse/domain";
import type { FastifyInstance, FastifyRequest } from "fastify";
import { jsonSchemaTransform } from "fastify-type-provider-zod";
import { shedLoad, type Standing } from "../http/overload";
import type { Routes } from "../http/routes";
import { VERSION } from "../paths";
import { createGates } from "./gates";
import { SUBJECTS } from "./subjects";

const bearer = { type: "http", scheme: "bearer" } as const;
const SECURITY_SCHEMES = { open: null, signedIn: "session", operator: "operator" } as const;

/** The payment page and the bank's callbacks stand outside /api, and are never refused either. */
function standingOf(route: string): Standing {
  if (route === "GET /api/events") return "arriving";
  if (route === "GET /api/me" || route === "GET /api/orders") return "starting";
  if (/^GET \/api\/(events|listings\/|faq)/.test(route)) return "browsing";
  return /\/api\/(orders\/|operator\/)/.test(route) ? "never" : "signedIn";
}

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
  shedLoad(app, standingOf);

  const gates = createGates(app, context);
  app.get("/openapi.json", { schema: { hide: true }, onRequest: gates.open }, async () =>
    app.swagger(),
  );
  for (const callers of ["open", "signedIn", "operator"] as const) {
    await app.register(async (scope) => {
      guard(scope, gates[callers], SECURITY_SCHEMES[callers]);
      for (const routes of SUBJECTS.flatMap((subject) => subject[callers] ?? [])) {
        await scope.register(routes, { context });
      }
    });
  }
};

function guard(
  scope: FastifyInstance,
  gate: (request: FastifyRequest) => Promise<void>,
  scheme: string | null,
) {
  scope.addHook("onRequest", gate);
  if (!scheme) return;
  scope.addHook("onRoute", (route) => {
    route.schema = { ...route.schema, security: [{ [scheme]: [] }] };
  });
}
