import { randomUUID } from "node:crypto";
import { describe, expect, test } from "vitest";
import {
  HOUR_SECONDS,
  MINUTE_SECONDS,
  ok,
  OPERATOR_TOKEN,
  outcome,
  PASSWORD,
  times,
} from "../support/client";
import { useServer } from "../support/server";
import { addOperator, browserOf, codeFor, enter, FROM_OFFICE, invite } from "./support";

const server = useServer();
const WRONG = "wrong_operator_credentials";

describe("an invitation", () => {
  test("makes a named operator, whose cookie no script or other site gets", async () => {
    const invited = await invite(server);
    expect(outcome(await invited.signIn())).toBe(WRONG);
    const joined = await invited.join();
    expect(joined.headers.get("set-cookie")).toMatch(
      /; Path=\/api\/operator; HttpOnly; SameSite=Strict$/,
    );
    expect(await ok(browserOf(server, joined).get("/me"))).toMatchObject({
      name: "Lia Campos",
      language: "en",
    });
  });

  test("needs a right code, and works once", async () => {
    const invited = await invite(server);
    const { body } = await invited.join({ code: codeFor(invited.secret, 5) });
    expect(body.fieldCodes).toEqual({ code: "one_time_code_wrong" });
    const outcomes = (await times(3, () => invited.join())).map(outcome);
    expect(outcomes.sort()).toEqual([204, "invitation_gone", "invitation_gone"]);
    expect(outcome(await enter(server, "invitation", { token: invited.token }))).toBe(
      "invitation_gone",
    );
  });

  test("ends when it is replaced, removed or two days old", async () => {
    const replaced = await invite(server);
    const expired = await invite(server, "Lia", replaced.email);
    const removed = await invite(server);
    await ok(server.operator.delete(`/team/${removed.id}`));
    for (const gone of [replaced, removed])
      expect(outcome(await gone.join())).toBe("invitation_gone");
    await server.advance(48 * HOUR_SECONDS);
    expect(outcome(await expired.join())).toBe("invitation_gone");
  });

  test("can't take over an operator who has joined", async () => {
    const { email } = await addOperator(server);
    const { body } = await server.operator.post("/team", { name: "Someone", email });
    expect(body.fieldCodes).toEqual({ email: "operator_exists" });
  });
});

describe("signing in", () => {
  test("needs the password and the code, and says neither was the wrong one", async () => {
    const { signIn, secret } = await addOperator(server);
    for (const wrong of [
      { password: "another password" },
      { code: codeFor(secret, 9) },
      { email: "no@example.com" },
    ]) {
      expect(outcome(await signIn(wrong))).toBe(WRONG);
    }
    expect(outcome(await signIn({ code: codeFor(secret, 1).replace(/^.../, "$& ") }))).toBe(204);
  });

  test("takes a code once, even when it is sent several times at the same moment", async () => {
    const { signIn, secret } = await addOperator(server);
    const code = codeFor(secret, 1);
    const outcomes = (await times(3, () => signIn({ code }))).map(outcome);
    expect(outcomes.sort()).toEqual([204, WRONG, WRONG]);
    expect(outcome(await signIn({ code: codeFor(secret) }))).toBe(WRONG);
  });

  test.each([{ password: "another password" }, { code: "000000" }])(
    "is throttled: %o",
    async (wrong) => {
      const { signIn } = await addOperator(server);
      await times(10, () => signIn(wrong));
      expect(outcome(await signIn())).toBe("too_many_requests");
      await server.advance(15 * MINUTE_SECONDS);
      expect(outcome(await signIn())).toBe(204);
    },
  );

  test("is apart from the fans', even for one e-mail", async () => {
    const operator = await addOperator(server);
    const login = await server.anyone.post("/auth/login", {
      email: operator.email,
      password: PASSWORD,
    });
    expect(outcome(login)).toBe("wrong_credentials");
    expect(outcome(await server.as(operator.cookie.split("=")[1]).get("/me"))).toBe("unauthorized");
    expect(outcome(await server.anyone.get("/me", undefined, { cookie: operator.cookie }))).toBe(
      "unauthorized",
    );

    await server.signUp({ email: operator.email, password: "the fan's own password" });
    expect(outcome(await operator.signIn({ password: "the fan's own password" }))).toBe(WRONG);
  });
});

describe("a sign-in ends", () => {
  test("after 30 idle minutes", async () => {
    const operator = await addOperator(server);
    for (const [minutes, expected] of [
      [29, 200],
      [29, 200],
      [30, "unauthorized"],
    ]) {
      await server.advance(minutes * MINUTE_SECONDS);
      expect(outcome(await operator.get("/me"))).toBe(expected);
    }
  });

  test("after 12 hours, however busy", async () => {
    const operator = await addOperator(server);
    await server.sql(`update operator_sessions set started_at = started_at - interval '12 hours'`);
    expect(outcome(await operator.get("/me"))).toBe("unauthorized");
  });

  test("on signing out", async () => {
    const operator = await addOperator(server);
    await ok(operator.post("/sign-out"));
    expect(outcome(await operator.get("/me"))).toBe("unauthorized");
  });

  test("at once when the operator is removed, whose name stays on their actions", async () => {
    const [lia, rui] = [await addOperator(server), await addOperator(server, "Rui Prado")];
    const fan = await server.signUp();
    await ok(rui.post(`/users/${fan.id}/trust`, { note: "Known reseller" }));
    await ok(lia.delete(`/team/${rui.id}`));

    expect(outcome(await rui.get("/me"))).toBe("unauthorized");
    expect(outcome(await rui.signIn())).toBe(WRONG);
    expect((await ok(lia.get("/actions?limit=2"))).items).toMatchObject([
      { action: "remove_operator", operatorName: "Lia Campos" },
      { action: "trust_user", operatorName: "Rui Prado", subject: fan.id, note: "Known reseller" },
    ]);
    expect(outcome(await (await invite(server, "Rui Prado", rui.email)).join())).toBe(204);
  });
});

describe("every operator route", () => {
  async function walk(headers) {
    const { paths } = await ok(server.anyone.get("/openapi.json"));
    const routes = Object.entries(paths)
      .filter(([path]) => path.startsWith("/api/operator"))
      .flatMap(([path, methods]) =>
        Object.keys(methods).map((method) => [method.toUpperCase(), path]),
      );
    expect(routes.length).toBeGreaterThan(50);
    const outcomes = new Set();
    for (const [method, path] of routes) {
      outcomes.add(
        outcome(await server.call(method, path.replace(/{\w+}/g, randomUUID()), { headers })),
      );
    }
    return [...outcomes];
  }

  test("refuses no credentials, and a fan's in any form", async () => {
    const { token } = await server.signUp();
    const callers = [
      {},
      FROM_OFFICE,
      { authorization: `Bearer ${token}` },
      { ...FROM_OFFICE, cookie: `repasse_office=${token}` },
      { ...FROM_OFFICE, cookie: `repasse_office=${OPERATOR_TOKEN}` },
    ];
    for (const headers of callers) expect(await walk(headers)).toEqual(["unauthorized"]);
  });

  test("refuses an operator's cookie on a request that another site made", async () => {
    const { cookie } = await addOperator(server);
    expect(await walk({ cookie })).toEqual(["other_site"]);
    expect(await walk({ cookie, ...FROM_OFFICE, "sec-fetch-site": "same-site" })).toEqual([
      "other_site",
    ]);
  });

  test("approves no other origin, and neither does the way in", async () => {
    const headers = { origin: "https://other.example", "access-control-request-method": "POST" };
    const preflight = await server.call("OPTIONS", "/api/operator/transfers/pause", { headers });
    expect(preflight.headers.get("access-control-allow-origin")).toBeNull();
    expect(outcome(await server.anyone.post("/office/sign-in", {}))).toBe("other_site");
  });
});
