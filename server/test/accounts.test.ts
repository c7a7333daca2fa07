import { userSchema } from "@repasse/domain";
import { describe, expect, test } from "vitest";
import typedInput from "../../domain/test/fixtures/typed-input.json";
import {
  DAY_SECONDS,
  HOUR_SECONDS,
  MINUTE_SECONDS,
  ok,
  outcome,
  PASSWORD,
  times,
} from "./support/client";
import { useServer } from "./support/server";

const api = useServer({ env: { TRUST_PROXY: "loopback" } });

const from = (address) => ({ "x-forwarded-for": address });
const signIn = (email, password = PASSWORD, headers?) =>
  api.anyone.post("/auth/login", { email, password }, headers);
const isSignedIn = async (user) => (await user.get("/me")).status === 200;

describe("signing in", () => {
  test("an e-mail has one account, whatever its case", async () => {
    const user = await api.signUp({ email: " Ana@Example.COM", instagram: "@Ana.P" });
    expect(userSchema.strict().parse(await ok(user.get("/me")))).toMatchObject({
      email: "ana@example.com",
      phone: "+5511987654321",
      instagram: "ana.p",
    });
    const again = { name: "Ana", email: "ANA@example.com", password: PASSWORD, phone: user.phone };
    expect((await api.anyone.post("/auth/signup", again)).body.fieldCodes).toEqual({
      email: "email_taken",
    });
  });

  test("secrets are stored hashed", async () => {
    const { id, token } = await api.signUp();
    const [stored] = await api.sql(
      `select password_hash, token_hash from users join sessions on user_id = id where id = '${id}'`,
    );
    expect(stored.password_hash).toMatch(/^\$argon2id\$v=19\$m=19456,t=2,p=1\$/);
    expect(stored.token_hash).not.toContain(token);
  });

  test("an unknown e-mail gets the same reply as a wrong password", async () => {
    const { email } = await api.signUp();
    const [wrong, unknown] = [
      await signIn(email, "not it at all"),
      await signIn("nobody@example.com"),
    ];
    expect([wrong.status, wrong.body]).toEqual([401, unknown.body]);
  });

  test("guesses are throttled for that account and address alone", async () => {
    const { email } = await api.signUp();
    const guesses = await times(12, () => signIn(email, "not it at all", from("203.0.113.5")));
    expect(guesses.filter(({ status }) => status === 429)).toHaveLength(2);
    const blocked = await signIn(email, PASSWORD, from("203.0.113.5"));
    expect(Number(blocked.headers.get("retry-after"))).toBeGreaterThan(800);
    expect((await signIn(email, PASSWORD, from("203.0.113.6"))).status).toBe(200);
    await api.advance(15 * MINUTE_SECONDS);
    expect((await signIn(email, PASSWORD, from("203.0.113.5"))).status).toBe(200);
  });

  test("a session ends at sign-out, or after 180 days unused", async () => {
    const [leaving, idle, active] = await times(3, () => api.signUp());
    await ok(leaving.post("/auth/logout"));
    expect(await isSignedIn(leaving)).toBe(false);
    await api.advance(179 * DAY_SECONDS);
    await ok(active.get("/me"));
    await api.advance(DAY_SECONDS);
    expect([await isSignedIn(idle), await isSignedIn(active)]).toEqual([false, true]);
  });
});

describe("under default limits", () => {
  const crowded = useServer({ env: { RATE_LIMIT_SCALE: 1 } });

  test("the 300th fan behind one address signs up and in, and a flood is refused", async () => {
    const first = await crowded.signUp();
    const signInAgain = () =>
      crowded.anyone.post("/auth/login", { email: first.email, password: PASSWORD });
    await ok(signInAgain());
    // Stands in for the other 299, each of whom tried twice.
    await crowded.sql("update throttles set tries = 598");
    await crowded.signUp();
    await ok(signInAgain());
    await crowded.sql("update throttles set tries = 1000");
    expect(outcome(await signInAgain())).toBe("too_many_requests");
    await expect(crowded.signUp()).rejects.toThrow("429");
  });
});

describe("editing the account", () => {
  test("the e-mail, password and Pix key need the current password", async () => {
    const user = await api.signUp();
    const codes = async (call) => (await call).body.fieldCodes;
    expect(await codes(user.patch("/me", { email: "new@example.com" }))).toEqual({
      currentPassword: "required",
    });
    expect(await codes(user.patch("/me", { password: "a new password" }))).toEqual({
      currentPassword: "required",
    });
    const key = { pixKeyType: "cpf", pixKey: "12345678909", currentPassword: "not it" };
    expect(await codes(user.put("/payout-settings", key))).toEqual({
      currentPassword: "password_wrong",
    });
    const taken = { email: (await api.signUp()).email, currentPassword: PASSWORD };
    expect(await codes(user.patch("/me", taken))).toEqual({ email: "email_taken" });
    expect((await ok(user.patch("/me", { email: user.email, phone: "21 99999-0000" }))).phone).toBe(
      "+5521999990000",
    );
    expect((await user.patch("/me", {})).status).toBe(200);
  });

  test("a name and a language can be corrected, and the rest stays", async () => {
    const user = await api.signUp({ language: "en", instagram: "ana" });
    expect([user.language, (await api.signUp()).language]).toEqual(["en", "pt-BR"]);
    expect(await ok(user.patch("/me", { name: " Ana  Prado ", language: "pt-BR" }))).toMatchObject({
      name: "Ana Prado",
      language: "pt-BR",
      instagram: "ana",
    });
    expect((await user.patch("/me", { name: " ", language: "fr" })).body.fieldCodes).toEqual({
      name: "required",
      language: "unknown_choice",
    });
  });

  test.each(["12345678", "Password1", "11111111", "87654321", "senha1234", "flamengo"])(
    "the password %s is too common to choose anywhere",
    async (password) => {
      const user = await api.signUp();
      const { code } = await ok(api.operator.post("/reset-codes", { email: user.email }));
      const replies = [
        await api.anyone.post("/auth/signup", { ...user, email: `x${user.email}`, password }),
        await user.patch("/me", { password, currentPassword: PASSWORD }),
        await api.anyone.post("/auth/reset", { email: user.email, code, password }),
      ];
      for (const { body } of replies)
        expect(body.fieldCodes).toEqual({ password: "password_common" });
    },
  );

  test("a changed password, e-mail or key is told of, and saving the same again is not", async () => {
    const user = await api.signUp();
    const change = { email: `new-${user.email}`, currentPassword: PASSWORD };
    for (let time = 0; time < 2; time++) {
      await api.saveKey(user, "key@example.com");
      await ok(user.patch("/me", change));
    }
    const me = await ok(
      user.patch("/me", { password: "a new password", currentPassword: PASSWORD }),
    );
    expect((await api.all(user, "/notices")).map(({ kind }) => kind)).toEqual([
      "password_changed",
      "email_changed",
      "pix_key_changed",
    ]);
    expect(me).toMatchObject({ unreadNotices: 3, emailConfirmed: false });
  });

  test("guesses of the current password are throttled", async () => {
    const user = await api.signUp();
    const replies = await times(11, () =>
      user.patch("/me", { password: "a new password", currentPassword: "guess" }),
    );
    expect(replies.map(({ status }) => status).sort()).toEqual([...Array(10).fill(422), 429]);
  });

  test("a new password ends the other sessions", async () => {
    const user = await api.signUp();
    const other = api.as((await ok(signIn(user.email))).token);
    await ok(user.patch("/me", { password: "a new password", currentPassword: PASSWORD }));
    expect([await isSignedIn(user), await isSignedIn(other)]).toEqual([true, false]);
    expect((await signIn(user.email, "a new password")).status).toBe(200);
  });

  test("input as people type it", async () => {
    const user = await api.signUp();
    for (const { field, input, expect: expected } of typedInput.filter(
      (item) => item.field !== "price",
    )) {
      const [, pixKeyType] = field.split(".");
      const name = pixKeyType ? "pixKey" : field;
      // The first test's account has the fixture's address.
      const own = (text) => (field === "email" ? text.replace(/ana@/i, "own.$&") : text);
      const { status, body } = pixKeyType
        ? await user.put("/payout-settings", {
            pixKeyType,
            pixKey: input,
            currentPassword: PASSWORD,
          })
        : await user.patch("/me", {
            [field]: own(input),
            ...(field === "email" && { currentPassword: PASSWORD }),
          });
      const result = status === 422 && body.fields[name] ? "reject" : body[name];
      expect([input, result]).toEqual([input, own(expected)]);
    }
  });
});

describe("a reset code", () => {
  const issue = async ({ email }) => (await ok(api.operator.post("/reset-codes", { email }))).code;
  const reset = ({ email }, code) =>
    api.anyone.post("/auth/reset", { email, code, password: "a new password" });

  test("works once, however it is retyped, and ends every session", async () => {
    const user = await api.signUp();
    const code = await issue(user);
    const { token } = await ok(reset(user, ` ${code.toLowerCase().replaceAll("-", " ")} `));
    expect([await isSignedIn(user), await isSignedIn(api.as(token))]).toEqual([false, true]);
    expect((await reset(user, code)).body.fieldCodes).toEqual({ code: "reset_code_wrong" });
    expect((await signIn(user.email, "a new password")).status).toBe(200);
  });

  test("expires, opens no other account, and dies with a change of e-mail", async () => {
    const [user, other] = await times(2, () => api.signUp());
    const code = await issue(user);
    expect((await reset(other, code)).status).toBe(422);
    await api.advance(HOUR_SECONDS);
    expect((await reset(user, code)).status).toBe(422);

    const second = await issue(user);
    const moved = await ok(
      user.patch("/me", { email: "moved@example.com", currentPassword: PASSWORD }),
    );
    expect((await reset(moved, second)).status).toBe(422);
  });

  test("holds a key that is saved in the next 24 hours until they are over", async () => {
    const user = await api.signUpSeller();
    const again = api.as((await ok(reset(user, await issue(user)))).token);
    const heldUntil = async (pixKey) => {
      const key = { pixKeyType: "email", pixKey, currentPassword: "a new password" };
      return (await ok(again.put("/payout-settings", key))).pixKeyHeldUntil;
    };
    await api.advance(HOUR_SECONDS);
    expect(await heldUntil(user.pixKey)).toBeNull();
    const left = Date.parse(await heldUntil("other@example.com")) - (await api.now()).getTime();
    expect(Math.round(left / 3_600_000)).toBe(23);
    await api.advance(23 * HOUR_SECONDS);
    expect(await heldUntil("third@example.com")).toBeNull();
  });

  test("can't be guessed at", async () => {
    const user = await api.signUp();
    const code = await issue(user);
    await times(5, () => reset(user, "AAAA-AAAA-AAAA"));
    expect(outcome(await reset(user, code))).toBe("too_many_requests");
  });
});
