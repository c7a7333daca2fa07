import { HOUR, invalid, Refusal, shift } from "@repasse/domain";
import type { Enrolment, Invitation, joiningSchema } from "@repasse/domain/operator";
import { and, eq, gt, isNull } from "drizzle-orm";
import encodeQr from "qr";
import { v7 as newId } from "uuid";
import type { z } from "zod";
import { newSecret, sha256 } from "../base/secrets";
import type { Context } from "../context";
import { operators } from "../db/schema";
import { recordAction } from "../journal/actions";
import { hashNewPassword } from "../sign-in/passwords";
import { codesOf, newCodeSecret, stepOf } from "./one-time-codes";
import { startOperatorSession } from "./sessions";
import { toOperator } from "./team";

const INVITATION_LIFETIME = 48 * HOUR;

/** Inviting an address again, before it has joined, replaces its link. */
export function inviteOperator(
  { database, clock, settings }: Context,
  { name, email }: { name: string; email: string },
  operatorId: string | null,
): Promise<Invitation> {
  const token = newSecret();
  const now = clock.now();
  const fresh = {
    name,
    invitationHash: sha256(token),
    codeSecret: newCodeSecret(),
    invitedAt: now,
  };
  return database.transaction(async (tx) => {
    const [invited] = await tx
      .insert(operators)
      .values({ ...fresh, id: newId(), email })
      .onConflictDoUpdate({
        target: operators.email,
        targetWhere: isNull(operators.removedAt),
        set: fresh,
        setWhere: isNull(operators.joinedAt),
      })
      .returning();
    if (!invited) throw invalid({ email: "operator_exists" });
    const action = "invite_operator";
    await recordAction(tx, { action, operatorId, subject: invited.id, note: email, at: now });
    return {
      operator: toOperator(invited),
      // A browser never sends what follows the #, so the token reaches no proxy's log.
      url: `${settings.PUBLIC_URL}/office/join#${token}`,
      expiresAt: shift(now, INVITATION_LIFETIME).toISOString(),
    };
  });
}

const isOpenInvitation = (token: string, now: Date) =>
  and(
    eq(operators.invitationHash, sha256(token)),
    gt(operators.invitedAt, shift(now, -INVITATION_LIFETIME)),
  );

async function findInvitation({ database, clock }: Context, token: string) {
  const [invited] = await database.db
    .select()
    .from(operators)
    .where(isOpenInvitation(token, clock.now()));
  if (!invited?.codeSecret) throw new Refusal("invitation_gone");
  return { name: invited.name, email: invited.email, secret: invited.codeSecret };
}

export async function readEnrolment(context: Context, token: string): Promise<Enrolment> {
  const invited = await findInvitation(context, token);
  const svg = encodeQr(codesOf(invited.secret, invited.email).toString(), "svg");
  return { ...invited, qrCode: `data:image/svg+xml,${encodeURIComponent(svg)}` };
}

/** Returns the token of the new operator's first session. */
export async function joinTeam(
  context: Context,
  { token, password, code, language }: z.output<typeof joiningSchema>,
): Promise<string> {
  const lastCodeStep = stepOf((await findInvitation(context, token)).secret, code);
  if (lastCodeStep === null) throw invalid({ code: "one_time_code_wrong" });
  const passwordHash = await hashNewPassword(password);
  return context.database.transaction(async (tx) => {
    const now = context.clock.now();
    const [joined] = await tx
      .update(operators)
      .set({ passwordHash, language, lastCodeStep, invitationHash: null, joinedAt: now })
      .where(isOpenInvitation(token, now))
      .returning({ id: operators.id });
    if (!joined) throw new Refusal("invitation_gone");
    await recordAction(tx, { action: "join_team", operatorId: joined.id, at: now });
    return startOperatorSession(tx, joined.id, now);
  });
}
