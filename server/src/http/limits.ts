import { MINUTE, Refusal } from "@repasse/domain";
import type { FastifyInstance, FastifyRequest } from "fastify";
import type { Settings } from "../base/settings";

export interface RateLimit {
  perMinute: number;
  keyOf: (request: FastifyRequest) => string;
}

/**
 * Counts a request, and gives the refusal if it is one too many. Each process counts for itself;
 * the throttles on guessing are shared, and are in sign-in/throttle.ts.
 */
export function createLimiter(app: FastifyInstance, settings: Settings, limit: RateLimit) {
  const count = app.createRateLimit({
    max: Math.ceil(limit.perMinute * settings.RATE_LIMIT_SCALE),
    timeWindow: MINUTE,
    keyGenerator: limit.keyOf,
  });
  return async (request: FastifyRequest): Promise<Refusal | undefined> => {
    const counted = await count(request);
    if (counted.isAllowed || !counted.isExceeded) return undefined;
    return new Refusal("too_many_requests", { retryAfterSeconds: counted.ttlInSeconds });
  };
}
