export const DEFAULT_PAGE_SIZE = 50;
export const MAX_PAGE_SIZE = 100;

/** On a request that creates something: a repeat with the same key creates nothing more. */
export const IDEMPOTENCY_HEADER = "idempotency-key";

/** On every API reply: the server's clock in ISO 8601, by which countdowns and deadlines run. */
export const SERVER_TIME_HEADER = "x-server-time";
/** On every API reply: "demo" when the money is not real, else "live". */
export const MODE_HEADER = "x-repasse-mode";
export type Mode = "demo" | "live";
