import { describe, expect, test } from "vitest";
import { ok, outcome, PASSWORD, times } from "./support/client";
import { useServer } from "./support/server";

const refusedAmong = (replies) => replies.filter(({ status }) => status === 429);

describe("with a hundredth of the limits, and no trusted proxy", () => {
  const api = useServer({ env: { RATE_LIMIT_SCALE: 0.01 } });
  const claiming = (index) => ({ "x-forwarded-for": `203.0.113.${index}` });

  test("an address is limited whatever it claims to be, and each account has its own limit", async () => {
    const [first, second] = [await api.signUp(), await api.signUp()];
    const signUps = await times(20, (index) =>
      api.anyone.post(
        "/auth/signup",
        { name: "A", email: `${index}@example.com`, password: PASSWORD, phone: "11987654321" },
        claiming(index),
      ),
    );
    expect(refusedAmong(signUps).length).toBeGreaterThan(10);

    const refused = refusedAmong(
      await times(48, (index) => api.anyone.get("/me", undefined, claiming(index))),
    );
    expect(refused).toHaveLength(22 + 48 - 60);
    expect(refused[0].body.code).toBe("too_many_requests");
    expect(Number(refused[0].headers.get("retry-after"))).toBeGreaterThan(0);
    expect(outcome(await api.anyone.get("/events"))).toBe("too_many_requests");
    expect(outcome(await api.as("no-session").get("/events"))).toBe("too_many_requests");

    expect(refusedAmong(await times(15, () => first.get("/me")))).toHaveLength(15 - 12);
    await Promise.all([ok(second.get("/me")), ok(second.get("/events"))]);
    await ok(api.anyone.get("/health"));
  });
});
