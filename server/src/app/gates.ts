import { Refusal } from "@repasse/domain";
import type { FastifyInstance, FastifyRequest } from "fastify";
import type { Context } from "../context";
import { addressOf } from "../http/guards";
import { createLimiter } from "../http/limits";
import { bearerToken } from "../http/routes";
import { identifyOperator } from "../operator/guard";
import { findSession } from "../sign-in/sessions";

// Generous, because a mobile carrier puts hundreds of fans behind one address.
const PER_ADDRESS = 6000;
const PER_ACCOUNT = 1200;

/** What each kind of caller passes before a route: who they are, and how much they have asked. */
export function createGates(app: FastifyInstance, context: Context) {
  const { settings } = context;
  const countAddress = createLimiter(app, settings, { perMinute: PER_ADDRESS, keyOf: addressOf });
  const countAccount = createLimiter(app, settings, {
    perMinute: PER_ACCOUNT,
    keyOf: ({ session }) => session.userId,
  });

  /** Counts a request against its address only when it proves to be nobody's. */
  async function identify<Caller>(request: FastifyRequest, find: () => Promise<Caller>) {
    try {
      return await find();
    } catch (error) {
      throw (error instanceof Refusal && (await countAddress(request))) || error;
    }
  }

  async function signedIn(request: FastifyRequest) {
    request.session = await identify(request, () => findSession(context, bearerToken(request)));
    const refusal = await countAccount(request);
    if (refusal) throw refusal;
  }

  return {
    signedIn,
    async open(request: FastifyRequest) {
      const refusal = await countAddress(request);
      if (!refusal) return;
      // The token is looked up only now, so that browsing costs no query for it.
      if (!request.headers.authorization) throw refusal;
      await signedIn(request);
    },
    async operator(request: FastifyRequest) {
      request.operator = await identify(request, () => identifyOperator(context, request));
    },
  };
}
