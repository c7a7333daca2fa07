import { dropExpiredSecrets } from "../accounts/expiry";
import type { Context } from "../context";
import { undoOrdersOfClosedEvents } from "../orders/closed-events";
import { completeUnreported, lapseUnopenedHolds, refundUndelivered } from "../orders/deadlines";
import { lapseChargedHolds, removeCharges } from "../payments/lapsed-holds";
import { reconcile } from "../payments/reconcile";
import { registerWebhook } from "../payments/webhook";
import { sendTransfers } from "../transfers/engine";
import { createRunner } from "./runner";

export type Worker = ReturnType<typeof createWorker>;

/** Everything that the server does without being asked. Each sweep runs apart from the others. */
export function createWorker(context: Context) {
  const stopping = new AbortController();
  const runners = [
    registerWebhook(),
    undoOrdersOfClosedEvents,
    lapseUnopenedHolds,
    lapseChargedHolds(),
    removeCharges,
    reconcile,
    completeUnreported,
    refundUndelivered,
    sendTransfers,
    dropExpiredSecrets,
  ].map((sweep) => createRunner(context, sweep, stopping.signal));

  return {
    /** Resolves once the first sweep, the webhook's registration, has had its try. */
    async start() {
      for (const runner of runners) void runner.runUntilStopped();
      await runners[0]?.idle();
    },
    /** Does all that is due, and all that falls due through it. */
    async catchUp() {
      for (let worked = true; worked;) {
        worked = false;
        for (const runner of runners) worked = (await runner.catchUp()) || worked;
      }
    },
    async stop() {
      stopping.abort();
      await Promise.all(runners.map((runner) => runner.idle()));
    },
  };
}
