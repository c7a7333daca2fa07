import { statSync } from "node:fs";
import { resolve } from "node:path";
import { z } from "zod";
import { StartupError } from "./startup-error";

const MIN_LIVE_TOKEN_LENGTH = 24;

const list = z.string().transform((text) => text.split(",").map((item) => item.trim()));

const origin = z
  .url({ protocol: /^https?$/, abort: true, error: "must be an address like https://example.com" })
  .refine((url) => new URL(url).href === `${new URL(url).origin}/`, "must have no path or query")
  .transform((url) => new URL(url).origin);

const isSafeOrigin = (url: string) =>
  /^https:|^http:\/\/(localhost|127\.[\d.]+|\[::1\])(:|$)/.test(url);

const databaseUrl = z.string().regex(/^postgres(ql)?:\/\//, "must start with postgres://");
const supportUrl = z.url({ protocol: /^https$/, error: "must be an https address" });

export const portSchema = z.coerce
  .number("must be a port number")
  .pipe(z.int("must be a port number").min(0).max(65535, "must be at most 65535"));

const common = z.object({
  DATABASE_POOL_SIZE: z.coerce.number().int().min(2).default(10),
  RATE_LIMIT_SCALE: z.coerce.number("must be a number").positive("must be above 0").default(1),
  EARLY_PAYOUT_LIMIT_CENTS: z.coerce
    .number("must be a number of cents")
    .pipe(z.int("must be a whole number of cents").min(0, "must be 0 or more"))
    .default(200_000),
  MAIL_URL: z
    .string()
    .refine(
      (url) => url === "none" || (/^smtps?:\/\/[^/]/.test(url) && URL.canParse(url)),
      "must start with smtp:// or smtps://, or be none",
    )
    .optional(),
  MAIL_FROM: z.string().optional(),
  TRUST_PROXY: list
    .pipe(
      z.array(
        z.union(
          [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6(), z.literal("loopback")],
          "must list the proxy's addresses or ranges, or say loopback",
        ),
      ),
    )
    .optional(),
  MEDIA_DIR: z
    .string()
    .refine((path) => statSync(path, { throwIfNoEntry: false })?.isDirectory(), "must be a folder")
    .transform((path) => resolve(path))
    .optional(),
  LOG_LEVEL: z.enum(["debug", "info", "warn", "error", "silent"]).default("info"),
  IOS_APP_ID: z
    .string()
    .regex(/^[A-Z0-9]{10}\.[\w.-]+$/, "must be the team id, a dot and the bundle identifier")
    .optional(),
  ANDROID_PACKAGE: z.string().optional(),
  ANDROID_CERT_SHA256: list
    .pipe(
      z.array(
        z
          .string()
          .toUpperCase()
          .regex(/^([\dA-F]{2}:){31}[\dA-F]{2}$/, "must be 32 hex pairs joined by colons"),
      ),
    )
    .optional(),
});

/** Requires `name` where `isNeeded`, even when other settings are wrong, so that one start names all. */
const requiring = (
  name: string,
  why: string,
  isNeeded: (given: Record<string, unknown>) => boolean,
) =>
  z.refine<Record<string, unknown>>((given) => given[name] !== undefined || !isNeeded(given), {
    path: [name],
    error: why,
    when: () => true,
  });

const senderOfMail = requiring(
  "MAIL_FROM",
  "mail needs a sender",
  ({ MAIL_URL = "none" }) => MAIL_URL !== "none",
);
const proxyOfHttps = requiring(
  "TRUST_PROXY",
  "name the proxy that serves https, or every fan would share its rate limit",
  ({ PUBLIC_URL }) => /^https:/i.test(String(PUBLIC_URL)),
);

export const demoSettingsSchema = common
  .extend({
    DATABASE_URL: databaseUrl.optional(),
    PUBLIC_URL: origin.optional(),
    OPERATOR_TOKEN: z.string().optional(),
    SUPPORT_URL: supportUrl.default("https://example.com/repasse-support"),
  })
  .check(senderOfMail);

export const liveSettingsSchema = common
  .extend({
    HOST: z.string().default("127.0.0.1"),
    PORT: portSchema.default(4000),
    DATABASE_URL: databaseUrl,
    PUBLIC_URL: origin.refine(isSafeOrigin, "must be https"),
    OPERATOR_TOKEN: z
      .string()
      .min(MIN_LIVE_TOKEN_LENGTH, `must have at least ${MIN_LIVE_TOKEN_LENGTH} characters`),
    SUPPORT_URL: supportUrl,
    MAIL_URL: common.shape.MAIL_URL.unwrap(),
  })
  .check(senderOfMail, proxyOfHttps);

export const mailSettingsSchema = common
  .pick({ MAIL_FROM: true })
  .extend({ MAIL_URL: common.shape.MAIL_URL.unwrap() })
  .check(senderOfMail);

export type Settings = z.output<typeof common> &
  Record<"PUBLIC_URL" | "OPERATOR_TOKEN" | "SUPPORT_URL", string>;

export const settingsError = (problems: string[]) =>
  new StartupError(["Fix these settings:", ...problems].join("\n  "));

/** An empty variable counts as not set. */
export function readSettings<Schema extends z.ZodType>(
  schema: Schema,
  env: NodeJS.ProcessEnv,
): { settings: z.output<Schema> } | { problems: string[] } {
  const given = Object.fromEntries(
    Object.entries(env).flatMap(([name, value]) => (value?.trim() ? [[name, value.trim()]] : [])),
  );
  const result = schema.safeParse(given);
  if (result.success) return { settings: result.data };
  return {
    problems: result.error.issues.map(({ path, message, code }) => {
      const name = String(path[0]);
      if (name in given) return `${name}: ${message}`;
      return code === "custom" ? `${name} is not set: ${message}` : `${name} is not set`;
    }),
  };
}
