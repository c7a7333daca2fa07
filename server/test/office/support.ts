import { randomUUID } from "node:crypto";
import { OFFICE_HEADER } from "@repasse/domain/operator";
import { TOTP } from "otpauth";
import { ok, PASSWORD } from "../support/client";

export const FROM_OFFICE = { [OFFICE_HEADER]: "1" };

/** The code that an authenticator app shows this many 30-second steps from now. */
export const codeFor = (secret, steps = 0) =>
  new TOTP({ secret }).generate({ timestamp: Date.now() + steps * 30_000 });

export const enter = (server, path, body) =>
  server.anyone.post(`/office/${path}`, body, FROM_OFFICE);

/** Calls the operator's routes as the browser that got this reply would. */
export function browserOf(server, reply) {
  const cookie = reply.headers.get("set-cookie").split(";")[0];
  const calls = ["get", "post", "put", "patch", "delete"].map((method) => [
    method,
    (path, body?, headers = FROM_OFFICE) =>
      server.anyone[method](`/operator${path}`, body, { cookie, ...headers }),
  ]);
  return { cookie, ...Object.fromEntries(calls) };
}

export async function invite(server, name = "Lia Campos", email = `${randomUUID()}@example.com`) {
  const { operator, url } = await ok(server.operator.post("/team", { name, email }));
  const token = new URL(url).hash.slice(1);
  const { secret } = await ok(enter(server, "invitation", { token }));
  const join = (changes = {}) =>
    enter(server, "join", {
      token,
      password: PASSWORD,
      code: codeFor(secret),
      language: "en",
      ...changes,
    });
  const signIn = (changes = {}) =>
    enter(server, "sign-in", { email, password: PASSWORD, code: codeFor(secret, 1), ...changes });
  return { ...operator, token, secret, join, signIn };
}

export async function addOperator(server, name?) {
  const invited = await invite(server, name);
  return { ...invited, ...browserOf(server, await invited.join()) };
}
