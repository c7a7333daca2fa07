import type { z } from "zod";
import { saysNotFound } from "./complaints";
import type { BankReply } from "./http";

export const under = (url: string, ...segments: string[]) =>
  [url, ...segments.map(encodeURIComponent)].join("/");

/** Some banks say "not found" with a 400. */
export const isNotFound = (reply: BankReply) =>
  reply.status === 404 || (reply.status === 400 && saysNotFound(reply.complaint?.words ?? ""));

export const readIfFound = <Value>(reply: BankReply, schema: z.ZodType<Value>) =>
  isNotFound(reply) ? null : reply.read(schema);
