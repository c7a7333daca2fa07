import { languageFor, PAYMENT_RETURN_PATH } from "@repasse/domain";
import type { FastifyReply, FastifyRequest } from "fastify";
import { z } from "zod";
import { limitRate } from "../../http/guards";
import { HTML_TYPE, sendPage, serveScript } from "../../http/html-pages";
import type { Routes } from "../../http/routes";
import { isPayable, millisecondsLeft, obtainPixCode, openBill, readBillStatus } from "../charge";
import { txidOf } from "../txid";
import { renderPaymentPage } from "./render";
import { renderErrorPage } from "./render-error";

/** An open page makes 20, which leaves room for several tabs and reloads. */
const REQUESTS_PER_ORDER_PER_MINUTE = 120;

const PAGE_PATH = "/pay/:token(^[\\w-]{32}$)";
const params = z.object({ token: z.string() });
const languageQuery = z.object({ lang: z.string().optional() }).catch({});

const languageOf = ({ query, headers }: FastifyRequest) =>
  languageFor(languageQuery.parse(query).lang ?? headers["accept-language"]);

/** A person reads this reply, so any refusal or failure becomes a page. */
async function errorsAsPage(request: FastifyRequest, reply: FastifyReply, payload: unknown) {
  if (reply.statusCode < 400) return payload;
  const retryAfterSeconds = Number(reply.getHeader("retry-after") ?? 0);
  reply.type(HTML_TYPE).header("cache-control", "no-store");
  return (
    await renderErrorPage(languageOf(request), reply.statusCode, retryAfterSeconds)
  ).toString();
}

const routesOfOneOrder: Routes = async (app, { context }) => {
  const publicUrl = new URL(context.settings.PUBLIC_URL);
  const isDemo = context.mode === "demo";
  // By order, since a mobile carrier puts many paying fans behind one address.
  await limitRate(app, context.settings, {
    perMinute: REQUESTS_PER_ORDER_PER_MINUTE,
    keyOf: (request) => params.parse(request.params).token,
  });

  app.get(PAGE_PATH, { schema: { params }, onSend: errorsAsPage }, async (request, reply) => {
    const bill = await openBill(context, request.params.token);
    const returnUrl = `${publicUrl.origin}${PAYMENT_RETURN_PATH}?order=${bill.id}`;
    if (!isPayable(bill, context.clock.now())) {
      return reply.header("cache-control", "no-store").redirect(returnUrl, 303);
    }

    const pixCode = await obtainPixCode(context, bill);
    const language = languageOf(request);
    const path = `/pay/${request.params.token}`;
    const atBank = new URLSearchParams({
      txid: txidOf(bill.id),
      lang: language,
      back: `${path}?lang=${language}`,
    });
    const page = renderPaymentPage({
      ...bill,
      language,
      host: publicUrl.host,
      secure: publicUrl.protocol === "https:",
      isDemo,
      millisecondsLeft: millisecondsLeft(bill, context.clock.now()),
      pixCode,
      statusUrl: `${path}/status`,
      returnUrl,
      sandboxBankUrl: isDemo ? `/sandbox/bank/app?${atBank}` : null,
    });
    return sendPage(reply, page);
  });

  app.get(`${PAGE_PATH}/status`, { schema: { params } }, (request, reply) => {
    reply.header("cache-control", "no-store");
    return readBillStatus(context, request.params.token);
  });
};

export const paymentPageRoutes: Routes = async (app, { context }) => {
  app.get("/pay/page.js", serveScript("payment-page.js"));
  await app.register(routesOfOneOrder, { context });
};
