import { readFile } from "node:fs/promises";
import { join } from "node:path";
import { setTimeout as wait } from "node:timers/promises";
import {
  catalogueId,
  languageFor,
  recordId,
  requiredLine,
  SECOND,
  withoutStuckPunctuation,
  type Language,
} from "@repasse/domain";
import type { FastifyReply } from "fastify";
import { html } from "hono/html";
import { z } from "zod";
import type { Routes } from "../http/routes";
import { createReadSharer } from "../http/shared-reads";
import { WEB_APP_DIR } from "../paths";
import { previewEvent, type LinkedTickets, type Preview } from "./event-preview";
import { eventReads, HOME_READS, withPreloads } from "./first-reads";

/** Past this, the page goes out with no preview: a fan is waiting for it too. */
const LONGEST_WAIT = SECOND;

const optional = <Field extends z.ZodType>(field: Field) => field.optional().catch(undefined);

const linkSchema = z.object({
  eventId: catalogueId,
  dateId: optional(catalogueId),
  sectorId: optional(catalogueId),
  ticketType: optional(requiredLine(100)),
  listingId: optional(recordId),
});

/** A shared link has the short names, and one copied from the address bar the long ones. */
function readLink(url: string): LinkedTickets | undefined {
  const [path = "", search] = withoutStuckPunctuation(url).split("?");
  const params = new URLSearchParams(search);
  const either = (short: string, long: string) => params.get(short) ?? params.get(long);
  return linkSchema.safeParse({
    eventId: path.split("/")[2]?.replace(/%2E/gi, "."),
    dateId: either("date", "dateId"),
    sectorId: either("sector", "sectorId"),
    ticketType: either("type", "ticketType"),
    listingId: either("listing", "listingId"),
  }).data;
}

/** Chats' robots often name no language, and most links are shared in Brazil. */
const languageOf = (accepted = "*"): Language =>
  accepted.startsWith("*") ? "pt-BR" : languageFor(accepted);

const headFor = ({ title, description, image }: Preview) =>
  html`<title>${title} · Repasse</title>
    <meta name="description" content="${description}" />
    <meta property="og:type" content="website" />
    <meta property="og:site_name" content="Repasse" />
    <meta property="og:title" content="${title}" />
    <meta property="og:description" content="${description}" />
    <meta property="og:image" content="${image}" />
    <meta name="twitter:card" content="summary_large_image" />`;

/** The web app's page for Home and for an event's link, with the tags for a chat's preview. */
export const eventPageRoutes =
  (webAppDir = WEB_APP_DIR): Routes =>
  async (app, { context }) => {
    const share = createReadSharer<Preview | undefined>();

    async function findPreview(link: LinkedTickets, language: Language) {
      const reading = share(JSON.stringify([link, language]), () =>
        previewEvent(context, link, language),
      ).catch((error: unknown) => void context.log.warn({ err: error }, "no preview for a link"));
      return Promise.race([reading, wait(LONGEST_WAIT, undefined, { ref: false })]);
    }

    async function sendPage(reply: FastifyReply, fill: (page: string) => Promise<string>) {
      const page = await readFile(join(webAppDir, "index.html"), "utf8").catch(() => null);
      if (page === null) return reply.callNotFound();
      return reply
        .type("text/html; charset=utf-8")
        .headers({ "cache-control": "no-cache", vary: "accept-language" })
        .send(await fill(page));
    }

    app.get("/", (_, reply) => sendPage(reply, async (page) => withPreloads(page, HOME_READS)));

    app.get("/e/*", ({ url, headers }, reply) =>
      sendPage(reply, async (page) => {
        const link = readLink(url);
        const preview = link && (await findPreview(link, languageOf(headers["accept-language"])));
        if (!preview) return page;
        const titled = page.replace(/<title>.*?<\/title>/, () => String(headFor(preview)));
        return withPreloads(titled, eventReads(link, preview.dateId));
      }),
    );
  };
