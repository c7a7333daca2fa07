import { Refusal } from "@repasse/domain";
import type { FastifyRequest } from "fastify";
import { secretsMatch } from "../base/secrets";
import type { Context } from "../context";
import { bearerToken } from "../http/routes";

export async function identifyOperator(context: Context, request: FastifyRequest) {
  if (!secretsMatch(bearerToken(request), context.settings.OPERATOR_TOKEN))
    throw new Refusal("unauthorized");
  return { id: null };
}
