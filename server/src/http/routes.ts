import {
  catalogueId,
  errorSchema,
  IDEMPOTENCY_HEADER,
  recordId,
  Refusal,
  typedText,
} from "@repasse/domain";
import type { FastifyRequest } from "fastify";
import type { FastifyPluginAsyncZod } from "fastify-type-provider-zod";
import { z } from "zod";
import type { Context } from "../context";

declare module "fastify" {
  interface FastifyRequest {
    /** Set on the routes that need an account. */
    session: { userId: string; tokenHash: string };
    /** Set on the operator's routes. The command line's token has no id. */
    operator: { id: string | null };
  }
}

export type Routes = FastifyPluginAsyncZod<{ context: Context }>;

export const recordParams = z.object({ id: recordId });
export const eventParams = z.object({ id: catalogueId });

export const idempotencyHeaders = z.looseObject({
  [IDEMPOTENCY_HEADER]: typedText(255).optional(),
});

/** For the OpenAPI document: a route's reply, beside the error that any route may give. */
export const replies = <Schema extends z.ZodType, Status extends number = 200>(
  schema: Schema,
  status = 200 as Status,
) => ({ [status]: schema, "4xx": errorSchema }) as Record<Status, Schema>;

export const noContent = replies(z.void().describe("No content"), 204);

export function bearerToken(request: FastifyRequest): string {
  const token = /^Bearer +(.+)$/i.exec(request.headers.authorization ?? "")?.[1];
  if (!token) throw new Refusal("unauthorized");
  return token;
}
