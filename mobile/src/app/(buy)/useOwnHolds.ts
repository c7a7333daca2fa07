import { situationOf } from "@repasse/domain/core";
import { queries } from "@/lib/reads/queries";
import { useRead, type ReadOptions } from "@/lib/reads/useRead";
import { now, useHasPassed } from "@/stores/clock";
import { useUserId } from "@/stores/session";

/** The user's unpaid holds on a show that can still be paid. Signed out, it makes no request. */
export function useOwnHolds(eventId: string, options?: ReadOptions) {
  const read = useRead(useUserId() ? queries.orders({ status: "reserved" }) : null, options);
  const holds = (read.data?.items ?? [])
    .filter((order) => order.eventId === eventId && situationOf(order, now()).next?.step === "pay")
    .sort((a, b) => a.reservedUntil.localeCompare(b.reservedUntil));
  // Redraws when the first of them ends.
  useHasPassed(holds[0]?.reservedUntil);
  return { holds, read };
}
