import { colors, languageFor, recordId } from "@repasse/domain";
import { eq } from "drizzle-orm";
import type { FastifyRequest } from "fastify";
import { html } from "hono/html";
import { z } from "zod";
import { alerts } from "../db/schema";
import { limitRate } from "../http/guards";
import { sendPage, serveScript } from "../http/html-pages";
import type { Routes } from "../http/routes";

export const stopAlertPath = (token: string) => `/stop-alert/${token}`;

const TEXTS = {
  en: { stop: "Stop this alert", stopped: "This alert is off", manage: "See your alerts" },
  "pt-BR": { stop: "Parar este alerta", stopped: "Alerta desativado", manage: "Ver seus alertas" },
};

const CONTROL = `padding:14px 24px;border:0;border-radius:12px;font:inherit;font-weight:600;text-decoration:none;background:${colors.blue};color:${colors.white}`;

function renderPage({ headers, method }: FastifyRequest) {
  const language = languageFor(headers["accept-language"]);
  const t = TEXTS[language];
  const isStopped = method === "POST";
  const title = isStopped ? t.stopped : t.stop;
  const control = isStopped
    ? html`<a href="/alerts" style="display:inline-block;${CONTROL}">${t.manage}</a>`
    : html`<form method="post"><button style="${CONTROL}">${t.stop}</button></form>
        <script src="/stop-alert.js"></script>`;
  return html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title}</title>
      </head>
      <body
        style="margin:0;padding:25vh 24px;text-align:center;font:16px system-ui,sans-serif;background:${colors.note};color:${colors.ink}"
      >
        <main>
          <h1>${title}</h1>
          ${control}
        </main>
      </body>
    </html>`;
}

/**
 * Mail programs post here for RFC 8058's one click. A GET changes nothing, since scanners follow
 * links: its page posts for the reader.
 */
export const stopAlertPage: Routes = async (app, { context }) => {
  const path = stopAlertPath(":token");
  const schema = { params: z.object({ token: recordId }) };
  await limitRate(app, context.settings);
  app.addContentTypeParser("*", { parseAs: "buffer" }, (_request, _body, done) => done(null));

  app.get(path, { schema }, (request, reply) => sendPage(reply, renderPage(request)));
  app.get("/stop-alert.js", serveScript("stop-alert.js"));
  app.post(path, { schema }, async (request, reply) => {
    await context.database.db.delete(alerts).where(eq(alerts.stopToken, request.params.token));
    return sendPage(reply, renderPage(request));
  });
};
