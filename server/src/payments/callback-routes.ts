import { Refusal } from "@repasse/domain";
import { z } from "zod";
import { BankUnavailable } from "../bank/bank";
import { readCallback } from "../bank/callback";
import { secretsMatch } from "../base/secrets";
import type { Routes } from "../http/routes";
import { notePayoutHints } from "../ledger/payout-hints";
import { withoutEchoes } from "./echoes";
import { checkCharges } from "./record";
import { CALLBACK_PATH } from "./webhook";

const MAX_CALLBACK_BYTES = 1024 * 1024;

const params = z.object({ secret: z.string() });

/** No rate limit: the bank calls once for each payment, and only it knows the path. */
export const callbackRoutes: Routes = async (app, { context }) => {
  // A bank's test ping may have any type and any body.
  const parseJson = app.getDefaultJsonParser("remove", "remove");
  app.removeAllContentTypeParsers();
  app.addContentTypeParser<string>("*", { parseAs: "string" }, (request, text, done) =>
    parseJson(request, text, (_, body: unknown) => done(null, body)),
  );

  const options = { schema: { params }, bodyLimit: MAX_CALLBACK_BYTES };
  for (const suffix of ["", "/pix"]) {
    app.post(`${CALLBACK_PATH}/:secret${suffix}`, options, async (request) => {
      if (!secretsMatch(request.params.secret, context.callbackSecret)) {
        throw new Refusal("not_found");
      }
      const { db } = context.database;
      const callback = readCallback(request.body);
      await notePayoutHints(db, callback.payouts, context.clock.now());
      try {
        await checkCharges(context, await withoutEchoes(db, callback));
      } catch (error) {
        if (!(error instanceof BankUnavailable)) throw error;
        context.log.warn({ err: error }, "a callback is left to reconciliation");
      }
      return {};
    });
  }
};
