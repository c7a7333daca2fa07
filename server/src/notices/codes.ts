import { randomInt } from "node:crypto";
import { DAY, HOUR, plainResetCode, shift } from "@repasse/domain";
import { sql } from "drizzle-orm";
import { sha256 } from "../base/secrets";
import { query, type Db } from "../db/database";
import type { CodePurpose } from "../db/schema";

export const CODE_LIFETIMES: Record<CodePurpose, number> = {
  reset_code: HOUR,
  confirm_email: 30 * DAY,
};

// No 0, O, 1, I or L, which are easily misread.
const ALPHABET = "23456789ABCDEFGHJKMNPQRSTUVWXYZ";

const newGroup = () =>
  Array.from({ length: 4 }, () => ALPHABET[randomInt(ALPHABET.length)]).join("");

export function newCode() {
  const code = [newGroup(), newGroup(), newGroup()].join("-");
  return { code, codeHash: sha256(plainResetCode(code)) };
}

interface CodeMail {
  mailId: string;
  userId: string;
  address: string;
}

/** Makes the code for a message that is about to go. Null if the account is gone. */
export async function makeMailedCode(db: Db, purpose: CodePurpose, mail: CodeMail, now: Date) {
  const { code, codeHash } = newCode();
  const stored = await query(
    db,
    sql`
      insert into mailed_codes (code_hash, user_id, purpose, mail_id, address_hash, expires_at)
      select ${codeHash}, id, ${purpose}, ${mail.mailId}, ${sha256(mail.address)},
        ${shift(now, CODE_LIFETIMES[purpose])}
      from users where id = ${mail.userId} and email = ${mail.address} for key share
      returning 1`,
  );
  return stored.length > 0 ? code : null;
}

/** The account whose present address was sent this code. Only its latest reset code counts. */
export async function findMailedCode(db: Db, purpose: CodePurpose, code: string, now: Date) {
  const [found] = await query<{ userId: string; email: string; addressHash: string }>(
    db,
    sql`
      select u.id as "userId", u.email, c.address_hash as "addressHash"
      from mailed_codes c join users u on u.id = c.user_id and u.deleted_at is null
      where c.code_hash = ${sha256(code)} and c.purpose = ${purpose} and c.expires_at > ${now}
        and not exists (select from mailed_codes later
          where later.user_id = c.user_id and later.mail_id > c.mail_id
            and later.purpose = 'reset_code' and c.purpose = 'reset_code')`,
  );
  return found && sha256(found.email) === found.addressHash ? found : undefined;
}

/** An address that was never confirmed may be a stranger's, who must not get at money. */
export async function mayResetByMail(db: Db, userId: string) {
  const allowed = await query(
    db,
    sql`
      select from users u where id = ${userId} and (email_confirmed_at is not null or (
        pix_key is null and not exists (select from orders where buyer_id = u.id)
          and not exists (select from orders where seller_id = u.id)))`,
  );
  return allowed.length > 0;
}
