import { fieldMessage, Refusal, refusalFrom, type ErrorBody } from "@repasse/domain";
import type { FastifyError, FastifyReply, FastifyRequest, FastifySchemaCompiler } from "fastify";
import type { z } from "zod";
import { DatabaseUnavailable, unwrap } from "../db/errors";

/** A bad id in a path names no record; a bad value anywhere else names its field. */
export const validateWithZod: FastifySchemaCompiler<z.ZodType> =
  ({ schema, httpPart }) =>
  (data: unknown) => {
    const result = schema.safeParse(data ?? {});
    if (result.success) return { value: result.data };
    return { error: httpPart === "params" ? new Refusal("not_found") : refusalFrom(result.error) };
  };

function asRefusal(error: FastifyError): Refusal {
  if (error instanceof Refusal) return error;
  if (unwrap(error) instanceof DatabaseUnavailable) {
    return new Refusal("unavailable", { retryAfterSeconds: 2 });
  }
  const { statusCode = 500 } = error;
  if (statusCode === 413) return new Refusal("body_too_large");
  if (statusCode === 415) return new Refusal("unsupported_media_type");
  if ([403, 404, 414].includes(statusCode)) return new Refusal("not_found");
  return new Refusal(statusCode < 500 ? "malformed_request" : "internal_error");
}

export function errorBody({ code, message, details }: Refusal): ErrorBody {
  const { fieldCodes, blockers } = details;
  const worded = Object.entries(fieldCodes ?? {}).map(
    ([field, fieldCode]) => [field, fieldMessage(fieldCode)] as const,
  );
  const fields = fieldCodes ? { ...Object.fromEntries(worded), ...details.fields } : details.fields;
  return { code, message, fields, fieldCodes, blockers: blockers as ErrorBody["blockers"] };
}

export function sendError(error: FastifyError, request: FastifyRequest, reply: FastifyReply) {
  const refusal = asRefusal(error);
  if (refusal !== error && refusal.status >= 500) {
    request.log.error({ err: error, route: request.routeOptions.url }, "request failed");
  }
  const { retryAfterSeconds } = refusal.details;
  if (retryAfterSeconds) reply.header("retry-after", retryAfterSeconds);
  reply.code(refusal.status).type("application/json").send(errorBody(refusal));
}
