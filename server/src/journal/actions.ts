import type { Tx } from "../db/database";
import { operatorActions } from "../db/schema";

type Action = Omit<typeof operatorActions.$inferInsert, "operatorId"> & {
  /** `request.operator.id`, which is null for OPERATOR_TOKEN. */
  operatorId: string | null;
};

/** Written in the transaction of the action itself, so that none goes unrecorded. */
export async function recordAction(tx: Tx, action: Action) {
  await tx.insert(operatorActions).values(action);
}
