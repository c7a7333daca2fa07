import { Refusal } from "@repasse/domain";
import type { operatorSignInSchema } from "@repasse/domain/operator";
import { and, eq, isNull, lt } from "drizzle-orm";
import type { z } from "zod";
import type { Context } from "../context";
import { operators } from "../db/schema";
import { recordAction } from "../journal/actions";
import { passwordMatches } from "../sign-in/passwords";
import { countTry, forgiveTries, type Guesser } from "../sign-in/throttle";
import { stepOf } from "./one-time-codes";
import { startOperatorSession } from "./sessions";

/** Returns the new session's token. A refusal never says which of the three parts was wrong. */
export async function signInOperator(
  context: Context,
  { email, password, code }: z.output<typeof operatorSignInSchema>,
  address: string,
): Promise<string> {
  const { database, clock } = context;
  const passwordGuesser: Guesser = { kind: "operator_sign_in", subject: email, address };
  await countTry(context, { kind: "sign_in_from_address", address });
  await countTry(context, passwordGuesser);

  const isTheirs = and(eq(operators.email, email), isNull(operators.removedAt));
  const [operator] = await database.db.select().from(operators).where(isTheirs);
  const isRightPassword = await passwordMatches(operator?.passwordHash, password);
  if (!isRightPassword || !operator?.codeSecret) throw new Refusal("wrong_operator_credentials");

  // Counted across all addresses, but only past the password, so a stranger can't lock anyone out.
  const codeGuesser: Guesser = { kind: "operator_code", subject: operator.id };
  await countTry(context, codeGuesser);
  const step = stepOf(operator.codeSecret, code);
  if (step === null) throw new Refusal("wrong_operator_credentials");

  return database.transaction(async (tx) => {
    const spent = await tx
      .update(operators)
      .set({ lastCodeStep: step })
      .where(and(isTheirs, eq(operators.id, operator.id), lt(operators.lastCodeStep, step)))
      .returning({ id: operators.id });
    if (spent.length === 0) throw new Refusal("wrong_operator_credentials");
    await forgiveTries(tx, passwordGuesser);
    await forgiveTries(tx, codeGuesser);
    const now = clock.now();
    await recordAction(tx, { action: "sign_in", operatorId: operator.id, at: now });
    return startOperatorSession(tx, operator.id, now);
  });
}
