import { describe, expect, test } from "vitest";
import {
  MINUTE_SECONDS,
  ok,
  OPERATOR_TOKEN,
  outcome,
  PASSWORD,
  times,
  VENUE,
} from "./support/client";
import { useServer } from "./support/server";

const ODD_VALUES = [
  null,
  "",
  "\u0000",
  "a\ud800",
  "x".repeat(3000),
  -1,
  1.5,
  2 ** 31,
  1e300,
  true,
  [],
  { a: 1 },
];

/** Every copy of `value` that has one part replaced by something odd. */
function* spoiled(value) {
  yield* ODD_VALUES;
  if (typeof value !== "object") return;
  for (const key of Object.keys(value)) {
    for (const part of spoiled(value[key]))
      yield Object.assign(structuredClone(value), { [key]: part });
  }
}

describe("bad input", () => {
  const api = useServer({
    env: {
      ANDROID_PACKAGE: "com.example.app",
      ANDROID_CERT_SHA256: Array(32).fill("ab").join(":"),
      IOS_APP_ID: "ABCDE12345.com.example.app",
    },
  });

  const operations = async () =>
    Object.entries((await ok(api.anyone.get("/openapi.json"))).paths).flatMap(([path, methods]) =>
      Object.entries(methods).map(([method, operation]) => ({
        ...operation,
        path,
        method: method.toUpperCase(),
      })),
    );

  test("in a body gets a 4xx that names the field, never a 500", async () => {
    const market = await api.market();
    const { buyer, seller, listing, event } = market;
    const order = await api.orderIn("delivered", market);
    const operator = { token: OPERATOR_TOKEN };
    const faq = [{ id: "a", language: "en", question: "Q", answer: "A", order: 1 }];
    const calls = [
      [
        {},
        "POST /auth/signup",
        { name: "A", email: buyer.email, password: PASSWORD, phone: buyer.phone, instagram: "a" },
      ],
      [{}, "POST /auth/login", { email: "a@example.com", password: PASSWORD }],
      [{}, "POST /auth/reset", { email: "a@example.com", code: "A", password: PASSWORD }],
      [buyer, "PATCH /me", { email: buyer.email, phone: buyer.phone, instagram: "a" }],
      [
        buyer,
        "PUT /payout-settings",
        { pixKeyType: "cpf", pixKey: "12345678909", currentPassword: "x" },
      ],
      [
        seller,
        "POST /listings",
        {
          eventId: event.id,
          dateId: "main",
          sectorId: "floor",
          ticketType: "Full",
          quantityTotal: 1,
          unitPriceCents: 1000,
        },
      ],
      [
        seller,
        `PATCH /listings/${listing.id}`,
        { quantityTotal: 3, unitPriceCents: 1000, status: "active" },
      ],
      [
        buyer,
        "POST /orders",
        { listingId: listing.id, qty: 1, unitPriceCents: 1000, deliveryEmail: buyer.email },
      ],
      [seller, `POST /orders/${order.id}/deliver`, { note: "a" }],
      [buyer, `POST /orders/${order.id}/report`, { reason: "a" }],
      [operator, `POST /operator/orders/${order.id}/resolve`, { outcome: "refunded", note: "a" }],
      [
        operator,
        "PUT /operator/catalogue",
        {
          venues: [{ ...VENUE, id: "v", sectors: VENUE.sectors.slice(1) }],
          events: [{ ...event, id: "e", venueId: "v", imageUrl: "/media/a" }],
          faq,
        },
      ],
    ];
    for (const [{ token }, route, valid] of calls) {
      const [method, path] = route.split(" ");
      for (const body of spoiled(valid)) {
        const reply = await api.call(method, `/api${path}`, { token, raw: JSON.stringify(body) });
        expect(reply.status, `${route} ${JSON.stringify(body).slice(0, 900)}`).toBeLessThan(500);
        if (reply.status === 422)
          expect(Object.keys(reply.body.fields)).toEqual(Object.keys(reply.body.fieldCodes));
      }
    }
  });

  test("in a path or query gets a 4xx on every route", async () => {
    const user = await api.signUp();
    const event = await api.addEvent();
    const cursor = (key) => Buffer.from(JSON.stringify(key)).toString("base64url");
    const id = user.id;
    const odd = [
      "%00",
      "%ff",
      "-1",
      "1e9",
      "x".repeat(400),
      "a&limit=1&limit=2",
      cursor(["0000-01-01T00:00:00Z", id]),
      cursor([`2027-01-01T00:00:00.${"1".repeat(200)}Z`, id]),
      cursor([2 ** 40, id]),
      cursor(["2027-02-30T00:00:00Z", id]),
    ];
    for (const { method, path, parameters = [] } of await operations()) {
      const token = path.includes("operator") ? OPERATOR_TOKEN : user.token;
      for (const { name, in: place } of parameters.filter(
        (parameter) => parameter.in !== "header",
      )) {
        for (const value of odd) {
          const url =
            place === "path"
              ? path.replace("{id}", value)
              : `${path.replace("{id}", event.id)}?${name}=${value}`;
          const { status } = await api.call(method, url, { token });
          expect(status, `${method} ${url}`).toBeLessThan(500);
          // Removing an alert that isn't there succeeds, so that a repeat does.
          if (place === "path" && `${method} ${path}` !== "DELETE /api/alerts/{id}")
            expect([400, 404], `${method} ${url}`).toContain(status);
        }
      }
    }
  });

  test("every route but the public ones needs its own kind of token", async () => {
    const user = await api.signUp();
    const open = [];
    for (const { method, path } of await operations()) {
      const wrongToken = path.includes("operator") ? user.token : OPERATOR_TOKEN;
      const replies = await times(2, (turn) =>
        api.call(method, path.replace("{id}", user.id), { token: turn && wrongToken }),
      );
      if (replies.some((reply) => outcome(reply) !== "unauthorized"))
        open.push(`${method} ${path.replace("/api", "")}`);
    }
    expect(open.sort()).toEqual([
      "GET /events",
      "GET /events/{id}",
      "GET /events/{id}/listings",
      "GET /faq",
      "GET /legal",
      "GET /listings/{id}",
      "GET /support",
      "POST /auth/confirm-email",
      "POST /auth/forgot",
      "POST /auth/login",
      "POST /auth/reset",
      "POST /auth/signup",
      "POST /office/invitation",
      "POST /office/join",
      "POST /office/sign-in",
    ]);
  });

  test.each([
    ["malformed_request", { raw: "{oops" }],
    ["malformed_request", { raw: '{"__proto__":{"a":1}}' }],
    ["invalid_fields", { raw: `${"[".repeat(8000)}${"]".repeat(8000)}` }],
    ["body_too_large", { body: { email: "x".repeat(17_000) } }],
    ["unsupported_media_type", { raw: "a=1", headers: { "content-type": "text/plain" } }],
  ])("an unreadable body is %s", async (code, request) => {
    expect(outcome(await api.call("POST", "/api/auth/login", request))).toBe(code);
  });

  test("replies carry security headers and no CORS, and media can't be escaped", async () => {
    const { headers } = await api.anyone.get("/events", undefined, {
      origin: "https://elsewhere.example",
    });
    expect(headers.get("content-security-policy")).toContain("script-src 'self'");
    expect(headers.get("content-security-policy")).not.toContain("upgrade-insecure-requests");
    expect(headers.get("x-content-type-options")).toBe("nosniff");
    expect(headers.get("access-control-allow-origin")).toBeNull();
    for (const path of [
      "/media/..%2fpackage.json",
      "/media/%2e%2e/package.json",
      "/media/",
      "/api/nothing",
    ]) {
      expect([400, 404], path).toContain((await api.call("GET", path)).status);
    }
  });

  test("the app-link files come from the settings", async () => {
    const apple = await ok(api.call("GET", "/.well-known/apple-app-site-association"));
    const [android] = await ok(api.call("GET", "/.well-known/assetlinks.json"));
    expect(apple.applinks.details).toEqual([
      { appIDs: ["ABCDE12345.com.example.app"], components: [{ "/": "/e/*" }] },
    ]);
    expect(android.target).toMatchObject({
      package_name: "com.example.app",
      sha256_cert_fingerprints: [expect.stringMatching(/^AB:/)],
    });
  });
});

describe("with another public address and payouts by hand", () => {
  const PUBLIC_URL = "https://tickets.example";
  const api = useServer({
    env: { PUBLIC_URL },
    bankSettings: { payouts: null },
  });

  test("URLs come from PUBLIC_URL, and a payout goes straight to the operator's list", async () => {
    const order = await api.orderIn("completed", await api.market());
    expect(new URL(order.paymentUrl).origin).toBe(PUBLIC_URL);
    await api.advance(15 * MINUTE_SECONDS);
    expect(await api.attentionKinds(order)).toEqual(["transfer_by_hand"]);
    expect(await api.order(order)).toMatchObject({
      payoutStatus: "pending",
      payoutWaitsFor: "operator",
    });
  });
});
