import { beforeAll, expect, it } from "vitest";
import { DAY_SECONDS, HOUR_SECONDS, MINUTE_SECONDS, ok } from "./support/client";
import { mailOf } from "./support/mail";
import { useServer } from "./support/server";

const t = useServer();
const mail = mailOf(t);
const countOf = async (subject) =>
  (await mail.subjects("here@example.com")).filter((sent) => sent === subject).length;

beforeAll(() =>
  t.sql(`
    insert into operators (id, name, email, language, invited_at, joined_at, removed_at) values
      (gen_random_uuid(), 'Here', 'here@example.com', 'en', now(), now(), null),
      (gen_random_uuid(), 'Invited', 'invited@example.com', 'en', now(), null, null),
      (gen_random_uuid(), 'Removed', 'removed@example.com', 'en', now(), now(), now())`),
);

it("mails the team once a day while anything waits", async () => {
  await t.advance(DAY_SECONDS);
  expect(await mail.to("here@example.com")).toEqual([]);

  const order = await t.orderIn("disputed", await t.market());
  await t.advance(MINUTE_SECONDS);
  await t.advance(23 * HOUR_SECONDS);
  expect(await countOf("1 item waits for you")).toBe(1);
  await t.advance(2 * HOUR_SECONDS);
  await ok(t.operator.post(`/orders/${order.id}/resolve`, { outcome: "completed", note: "Sent" }));
  await t.advance(2 * DAY_SECONDS);
  expect(await mail.subjects("here@example.com")).toEqual(Array(2).fill("1 item waits for you"));
  expect([await mail.to("invited@example.com"), await mail.to("removed@example.com")]).toEqual([
    [],
    [],
  ]);
});

it("sounds one alarm each time that the bank goes unread for 10 minutes", async () => {
  const alarm = "The bank has gone unread for 10 minutes";
  for (const outages of [1, 2]) {
    await t.faults({ down: true });
    await t.advance(5 * MINUTE_SECONDS);
    expect(await countOf(alarm)).toBe(outages - 1);
    await t.advance(6 * MINUTE_SECONDS);
    await t.advance(30 * MINUTE_SECONDS);
    expect(await countOf(alarm)).toBe(outages);
    await t.faults();
    await t.advance(5 * MINUTE_SECONDS);
  }
});

it("sounds an alarm when the audit fails", async () => {
  await t.sql("update listings set quantity_sold = quantity_sold + 1");
  await t.advance(2 * HOUR_SECONDS);
  expect(await countOf("The audit failed")).toBe(1);
});
