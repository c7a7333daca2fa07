import { noticesOfMove, REMINDER_KINDS } from "@repasse/domain";
import { expect } from "vitest";
import { ok } from "./client";

/** Helpers for the sandbox mailbox, on a client of `createClient`. */
export function mailOf(client) {
  const mail = {
    /** All that an address has been sent, once the mail that is due has gone. */
    async to(address) {
      await client.advance(0);
      return (await ok(client.sandbox.get(`/mail?to=${encodeURIComponent(address)}`))).items;
    },
    subjects: async (address) => (await mail.to(address)).map(({ subject }) => subject),
    /** The codes in the links to this path, oldest first. */
    async codes(address, path) {
      const link = new RegExp(`${path}\\?code=([\\w-]+)`);
      return (await mail.to(address)).flatMap(({ text }) => link.exec(text)?.[1] ?? []);
    },
    faults: (faults = {}) => ok(client.sandbox.put("/mail/faults", faults)),
    async confirm(user) {
      const code = (await mail.codes(user.email, "/confirm-email")).at(-1);
      await ok(client.anyone.post("/auth/confirm-email", { code }));
      return user;
    },
  };
  return mail;
}

/** Oldest first, and for one order if it is given. */
export const noticeKinds = async (client, user, order?) =>
  (await client.all(user, "/notices"))
    .filter(({ orderId }) => !order || orderId === order.id)
    .map(({ kind }) => kind)
    .reverse();

const NOT_OF_MOVES = [
  ...REMINDER_KINDS,
  "delivery_email_corrected",
  "seller_replied",
  "seller_suspended",
  "pix_partly_returned",
  "date_moved",
  "date_cancelled_after_payout",
];

/**
 * Every move in the database has exactly its notices, for each party who still has an account, and
 * every transfer that the bank paid was announced. `sql` runs a statement's text and gives its rows.
 * Moves more than 180 days before `now` are left out, since their notices have expired.
 */
export async function expectNoticesOfEveryMove(sql, now: Date) {
  const isRecent = (column) =>
    `${column} > '${now.toISOString()}'::timestamptz - interval '179 days'`;
  // One statement, so that a sweep can't move an order between two reads.
  const [{ moves, notices, unannounced, ofDeleted }] = await sql(`select
    (select json_agg(m) from (
      select h.order_id, h.cause,
        case when b.deleted_at is null then b.id end as buyer,
        case when s.deleted_at is null then s.id end as seller
      from order_history h join orders o on o.id = h.order_id
      join users b on b.id = o.buyer_id join users s on s.id = o.seller_id
      where ${isRecent("h.at")}) m) as moves,
    (select json_agg(concat_ws(' ', order_id, user_id, kind)) from notices
      where order_id is not null and ${isRecent("at")} and kind !~ '^(payout|refund)_'
        and kind not in ('${NOT_OF_MOVES.join("', '")}')) as notices,
    (select json_agg(t.id) from transfers t join users u on u.id = t.recipient_id
      where t.status = 'paid' and u.deleted_at is null and ${isRecent("t.created_at")}
        and exists (select from transfer_attempts where transfer_id = t.id and state = 'done')
        and not exists (select from notices n
          where n.user_id = u.id and n.order_id = t.order_id and n.kind = t.kind || '_sent'))
      as unannounced,
    (select count(*)::int from users u where deleted_at is not null
      and (exists (select from notices where user_id = u.id)
        or exists (select from outgoing_mail where user_id = u.id))) as "ofDeleted"`);

  const expected = (moves ?? []).flatMap((move) =>
    noticesOfMove(move.cause)
      .filter(({ role }) => move[role])
      .map(({ role, kind }) => `${move.order_id} ${move[role]} ${kind}`),
  );
  expect((notices ?? []).sort()).toEqual(expected.sort());
  expect({ unannounced, ofDeleted }).toEqual({ unannounced: null, ofDeleted: 0 });
}

/**
 * Once the queue is empty, the mailbox has a message for each of this user's notices of a move. A
 * repeat after a crash counts once, by its Message-ID. The user's address must not have changed.
 */
export async function expectMailOfEveryNotice(client, user) {
  await client.advance(10 * 60);
  const notices = (await client.all(user, "/notices")).filter(({ orderId }) => orderId);
  const mails = await mailOf(client).to(user.email);
  for (const orderId of new Set(notices.map(({ orderId }) => orderId))) {
    const own = notices.filter((notice) => notice.orderId === orderId);
    const sent = new Set(
      mails.filter(({ text }) => text.includes(orderId)).map((m) => m.messageId),
    );
    const certain = own.filter(({ kind }) => !REMINDER_KINDS.includes(kind));
    expect(sent.size).toBeGreaterThanOrEqual(certain.length);
    expect(sent.size).toBeLessThanOrEqual(own.length);
  }
}
