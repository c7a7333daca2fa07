import { basename } from "node:path";
import staticFiles from "@fastify/static";
import { Refusal } from "@repasse/domain";
import type { FastifyInstance } from "fastify";
import { WEB_APP_DIR } from "../paths";

const SERVER_PATHS = /^\/(api|bank|media|sandbox|\.well-known)(\/|\?|$)/;
// The build puts a hash of its content in each file's name.
const HASHED_NAME = /[.-][\da-f]{32}[.@]/;

export async function serveMedia(app: FastifyInstance, folders: string[]) {
  if (folders.length === 0) return;
  await app.register(staticFiles, {
    root: folders,
    prefix: "/media/",
    index: false,
    dotfiles: "ignore",
    maxAge: "1h",
    decorateReply: false,
    setHeaders: (reply) => {
      // An SVG opened by itself must not run as a page of ours.
      reply.header("content-security-policy", "default-src 'none'; style-src 'unsafe-inline'");
      reply.header("cross-origin-resource-policy", "cross-origin");
    },
  });
}

/** The app routes in the browser, so every page that isn't the server's gets its index.html. */
export async function serveWebApp(app: FastifyInstance) {
  await app.register(staticFiles, {
    root: WEB_APP_DIR,
    preCompressed: true,
    dotfiles: "ignore",
    cacheControl: false,
    suppressWarning: true,
    setHeaders: (reply, path) => {
      const isHashed = HASHED_NAME.test(basename(path));
      reply.header("cache-control", isHashed ? "public, max-age=31536000, immutable" : "no-cache");
    },
  });
  app.setNotFoundHandler((request, reply) => {
    const { method, url, headers } = request;
    const wantsPage = headers.accept?.includes("text/html") || !/^[^?]*\.\w+(\?|$)/.test(url);
    if (!["GET", "HEAD"].includes(method) || SERVER_PATHS.test(url) || !wantsPage) {
      throw new Refusal("not_found");
    }
    return reply.sendFile("index.html");
  });
}
