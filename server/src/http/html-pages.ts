import { readFileSync } from "node:fs";
import { join } from "node:path";
import type { FastifyReply, FastifyRequest } from "fastify";
import type { html } from "hono/html";
import { BROWSER_DIR } from "../paths";

/** Markup in which every value was escaped. */
export type Markup = ReturnType<typeof html>;

export const HTML_TYPE = "text/html; charset=utf-8";

/** For a page about one person's business, which nothing may keep. */
export const sendPage = async (reply: FastifyReply, page: Markup) =>
  reply
    .type(HTML_TYPE)
    .header("cache-control", "no-store")
    .send((await page).toString());

/** The handler for one file of server/browser. */
export function serveScript(name: string) {
  const script = readFileSync(join(BROWSER_DIR, name));
  return (_: FastifyRequest, reply: FastifyReply) =>
    reply.type("text/javascript; charset=utf-8").header("cache-control", "no-cache").send(script);
}
