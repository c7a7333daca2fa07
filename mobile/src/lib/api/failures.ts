import { Refusal, type ErrorCode } from "@repasse/domain/core";
import { Unreachable } from "./api";

/** The user who made this call has signed out since, so its reply was thrown away. */
export class SessionEnded extends Error {}

export const isRefusal = (error: unknown, ...codes: ErrorCode[]): error is Refusal =>
  error instanceof Refusal && codes.includes(error.code);

/** Nothing says whether the server carried the call out. */
export const isOutcomeUnknown = (error: unknown) =>
  error instanceof Unreachable || (error instanceof Refusal && error.status >= 500);
