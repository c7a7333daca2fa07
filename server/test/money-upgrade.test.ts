import { expect, test } from "vitest";
import { ok } from "./support/client";
import { upgradeFrom } from "./support/released";
import { useServer } from "./support/server";

// Orders of R$165 as 0.1.0 stored them, paid in January and then touched by a forced return in
// March: its status, how much went back, and its transfer's kind, amount and status.
const CASES = `(values
  (1, 'paid', 16500, null, null, null),
  (2, 'completed', 16500, 'payout', 15000, 'paid'),
  (3, 'completed', 1000, 'payout', 15000, 'pending'),
  (4, 'refunded', 6500, 'refund', 10000, 'paid'),
  (5, 'refunded', 16500, 'refund', 0, 'paid')
) c (n, status, returned, kind, amount, outcome), lateral (select md5(n::text)::uuid as id) made`;

const api = useServer({
  openDatabase: () =>
    upgradeFrom(
      2,
      `
  insert into users (id, created_at) values (md5('fan')::uuid, now());
  insert into venues values ('arena', 'Arena', 'Recife', 'America/Recife', '/media/a.png', 9, 9);
  insert into events (id, name, venue_id, ticket_types, search_text)
    values ('show', 'Show', 'arena', '{Full}', 'show');
  insert into event_dates values ('show', 'main', now() + interval '9 days');
  insert into listings (id, seller_id, event_id, date_id, ticket_type, created_at, updated_at,
    sector_id, quantity_total, quantity_sold, unit_price_cents)
  select id, id, 'show', 'main', 'Full', now(), now(), 'floor', 5, 5, 15000 from users;
  insert into orders (id, buyer_id, seller_id, listing_id, event_id, date_id, qty, unit_price_cents,
    fee_cents, total_cents, status, last_cause, hold_slot, payment_token, reserved_until, created_at)
  select made.id, u.id, u.id, u.id, 'show', 'main', 1, 15000, 1500, 16500, status, 'payment', 1, n,
    '2025-01-10', '2025-01-10' from ${CASES}, users u;
  insert into payments (end_to_end_id, order_id, amount_cents, returned_cents, accepted, settled_at)
  select 'E' || n, id, 16500, returned, true, '2025-01-10' from ${CASES};
  insert into flags (order_id, kind, raised_at) select id, 'forced_return', '2025-03-10' from ${CASES};
  insert into transfers (id, kind, order_id, payment_id, recipient_id, amount_cents, status, route,
    held_at, created_at)
  select id, kind, id, 'E' || n, md5('fan')::uuid, amount, outcome,
    case kind when 'payout' then 'key' else 'return' end,
    case when outcome = 'pending' then now() end, '2025-02-10' from ${CASES} where kind is not null;
  insert into transfer_attempts (id, transfer_id, route, amount_cents, state, unanswered_at, started_at)
  select id, id, route, amount_cents, 'done', created_at, created_at + interval '60 days'
  from transfers where status = 'paid' and amount_cents > 0`,
    ),
});

const totalsOf = async (from, to) =>
  (await ok(api.operator.get(`/books?from=${from}&to=${to}`))).totals;

test("0.1.0's forced returns get dated movements, and its hidden loss shows", async () => {
  const { problems, totals } = await ok(api.operator.get("/audit"));
  expect(problems).toEqual([]);
  expect(totals).toEqual({
    receivedCents: 825_00,
    refundedCents: 670_00,
    paidOutCents: 150_00,
    feeCents: 5_00,
    heldCents: 150_00,
    lossCents: 150_00,
  });
  expect(await totalsOf("2025-01-01", "2025-01-31")).toMatchObject({
    receivedCents: 825_00,
    heldCents: 825_00,
  });
  expect(await totalsOf("2025-03-01", "2025-03-31")).toMatchObject({
    refundedCents: 570_00,
    lossCents: 150_00,
  });
  expect(await totalsOf("2025-04-01", "2025-04-30")).toMatchObject({
    refundedCents: 100_00,
    paidOutCents: 150_00,
  });
});
