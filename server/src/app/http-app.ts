import rateLimit from "@fastify/rate-limit";
import { Refusal } from "@repasse/domain";
import { sql } from "drizzle-orm";
import { fastify, LogController, type FastifyInstance } from "fastify";
import type { Context } from "../context";
import { apiRoutes } from "./api";
import { sendError, validateWithZod } from "../http/errors";
import { addSecurityHeaders } from "../http/guards";
import { serveMedia, serveWebApp } from "../pages/web-app";
import { measureRequests } from "../operator/metrics";
import { SUBJECTS } from "./subjects";

const MAX_BODY_BYTES = 16 * 1024;

/** JSON only. An empty body is no body, since many clients name the type on every call. */
function acceptOnlyJson(app: FastifyInstance) {
  const parseJson = app.getDefaultJsonParser("error", "error");
  app.removeAllContentTypeParsers();
  app.addContentTypeParser<string>(
    "application/json",
    { parseAs: "string" },
    (request, text, done) => (text === "" ? done(null) : parseJson(request, text, done)),
  );
}

export async function buildApp(
  context: Context,
  options: { mediaFolders: string[]; isReady: () => boolean },
): Promise<FastifyInstance> {
  const { settings, database, log } = context;
  const app = fastify({
    loggerInstance: log,
    childLoggerFactory: () => log,
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: settings.TRUST_PROXY,
    bodyLimit: MAX_BODY_BYTES,
    // An overlong id is then refused by its route, like any other that names nothing.
    routerOptions: { maxParamLength: MAX_BODY_BYTES },
    frameworkErrors: sendError,
  });
  acceptOnlyJson(app);
  app.setValidatorCompiler(validateWithZod);
  // Reply schemas type the handlers and make the OpenAPI document; replies aren't parsed again.
  app.setSerializerCompiler(() => (data) => JSON.stringify(data));
  app.setErrorHandler(sendError);
  app.decorateRequest("session");
  app.decorateRequest("operator");
  measureRequests(app, context);
  addSecurityHeaders(app, settings);
  await app.register(rateLimit, { global: false });

  if (settings.LOG_LEVEL === "debug") {
    app.addHook("onResponse", async ({ method, routeOptions }, { statusCode, elapsedTime }) => {
      log.debug({ method, route: routeOptions.url, statusCode, elapsedTime }, "request");
    });
  }

  app.get("/api/health", async () => {
    if (!options.isReady()) throw new Refusal("unavailable");
    await database.db.execute(sql`select 1`);
    return { status: "ok", clock: context.clock.isRight() ? "right" : "wrong" };
  });
  await app.register(apiRoutes, { context, prefix: "/api" });
  for (const routes of SUBJECTS.flatMap(({ pages = [] }) => pages)) {
    await app.register(routes, { context });
  }
  await serveMedia(app, options.mediaFolders);
  await serveWebApp(app);
  return app;
}
