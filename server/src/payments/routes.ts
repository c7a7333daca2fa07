import { found, languageFor, PAYMENT_RETURN_PATH, Refusal } from "@repasse/domain";
import { sql } from "drizzle-orm";
import { z } from "zod";
import { BankUnavailable } from "../bank/bank";
import { readCallback } from "../bank/callback";
import { limitRate } from "../http/guards";
import { type Routes } from "../http/routes";
import { selectOrders } from "../orders/views";
import { secretsMatch } from "../base/secrets";
import { isPayable, millisecondsLeft, obtainPixCode, openBill } from "./charge";
import { PAYMENT_SCRIPT, renderPaymentPage } from "./page";
import { checkCharges } from "./record";
import { txidOf } from "./txid";
import { CALLBACK_PATH } from "./webhook";

const PAGE_PATH = "/pay/:token(^[\\w-]{32}$)";
const params = z.object({ token: z.string() });
const querystring = z.object({ lang: z.string().optional().catch(undefined) });

export const paymentPageRoutes: Routes = async (app, { context }) => {
  const publicUrl = new URL(context.settings.PUBLIC_URL);
  const isDemo = context.mode === "demo";
  await limitRate(app, context.settings);

  app.get("/pay/page.js", (_, reply) =>
    reply.type("text/javascript").header("cache-control", "no-cache").send(PAYMENT_SCRIPT),
  );

  app.get(PAGE_PATH, { schema: { params, querystring } }, async (request, reply) => {
    const bill = await openBill(context, request.params.token);
    const returnUrl = `${publicUrl.origin}${PAYMENT_RETURN_PATH}?order=${bill.id}`;
    reply.header("cache-control", "no-store");
    if (!isPayable(bill, context.clock.now())) return reply.redirect(returnUrl, 303);

    const pixCode = await obtainPixCode(context, bill);
    const language = languageFor(request.query.lang ?? request.headers["accept-language"]);
    const path = `/pay/${request.params.token}`;
    const atBank = new URLSearchParams({
      txid: txidOf(bill.id),
      lang: language,
      back: `${path}?lang=${language}`,
    });
    return reply.type("text/html; charset=utf-8").send(
      renderPaymentPage({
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
      }),
    );
  });

  app.get(`${PAGE_PATH}/status`, { schema: { params } }, async (request, reply) => {
    const byToken = sql`where o.payment_token = ${request.params.token}`;
    const order = found((await selectOrders(context, context.database.db, byToken))[0]);
    reply.header("cache-control", "no-store");
    const { status, refundStatus } = order;
    return { status, refundStatus, millisecondsLeft: millisecondsLeft(order, context.clock.now()) };
  });
};

const MAX_CALLBACK_BYTES = 1024 * 1024;

/** No rate limit: the bank calls once for each payment, and only it knows the path. */
export const callbackRoutes: Routes = async (app, { context }) => {
  // A bank's test ping may have any type and any body.
  const parseJson = app.getDefaultJsonParser("remove", "remove");
  app.removeAllContentTypeParsers();
  app.addContentTypeParser<string>("*", { parseAs: "string" }, (request, text, done) =>
    parseJson(request, text, (_, body: unknown) => done(null, body)),
  );

  for (const suffix of ["", "/pix"]) {
    app.post(
      `${CALLBACK_PATH}/:token${suffix}`,
      { schema: { params }, bodyLimit: MAX_CALLBACK_BYTES },
      async (request) => {
        if (!secretsMatch(request.params.token, context.callbackSecret))
          throw new Refusal("not_found");
        try {
          await checkCharges(context, readCallback(request.body).txids);
        } catch (error) {
          if (!(error instanceof BankUnavailable)) throw error;
          context.log.warn({ err: error }, "a callback is left to reconciliation");
        }
        return {};
      },
    );
  }
};
