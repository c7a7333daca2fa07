import { DAY_SECONDS } from "../support/client";
import { isFunded } from "./history-model";
import { attempt, callbacksFor, pick, pickOrder } from "./history-moves";

const faultsFor = (keys) => [
  {},
  {},
  {},
  {},
  { down: true },
  { loseReplies: true },
  { loseReplies: true, lowBalance: true },
  { lowBalance: true, listedErrors: true },
  { refuseKeys: keys },
  { crashKeys: keys },
  { silentFailures: true, lowBalance: true },
  { silentFailures: true, refuseKeys: keys, loseCallbacks: true },
  { payoutLimitCents: 100, oneSendAtATime: true },
  { localTimes: true, camelTxid: true, returnsWithoutId: true, wholeSeconds: true },
  { mtlsWebhook: true },
  { hidePayouts: true },
  { hideReturns: true },
];

/** A bank that hides its records can't be asked what a restore has lost. */
export const hidesRecords = (faults) => faults.hidePayouts || faults.hideReturns;

/** A bank sends money back only within 90 days. */
const isRecent = async ({ api }, order) =>
  (await api.now()) - new Date(order.createdAt) < 80 * DAY_SECONDS * 1000;

export const BANK_STEPS = {
  async fault(world, a) {
    const faults = pick(faultsFor(world.users.flatMap(({ keys }) => keys)), a);
    world.faults = world.wasRestored && hidesRecords(faults) ? {} : faults;
    world.mayLag ||= Object.keys(world.faults).length > 0;
    await world.api.faults(world.faults);
  },

  async forceReturn(world, a, b) {
    const order = pickOrder(world, a, "paid", "delivered", "disputed", "completed");
    if (!order || !(isFunded(order) || order.status === "completed")) return;
    if (!(await isRecent(world, order))) return;
    const { endToEndId } = (await world.api.file(order)).payments.find((pix) => pix.accepted);
    const how = { amountCents: b % 3 === 0 ? 40_00 : undefined, callbacks: callbacksFor(world, a) };
    world.about(order).mayLose = true;
    await attempt(world.api.sandbox.post("/bank/force-return", { endToEndId, ...how }));
  },

  async returnPayout(world, a, b) {
    const order = pick(
      world.orders.filter(({ payoutStatus }) => payoutStatus === "paid"),
      a,
    );
    if (!order || world.about(order).byHandCents || !(await isRecent(world, order))) return;
    const endToEndId = (await world.money.payout(order)).providerRef;
    const how = { amountCents: b % 3 === 0 ? 40_00 : undefined, callbacks: callbacksFor(world, b) };
    // If the order is then refunded, what the seller kept is a debt.
    world.about(order).mayLose ||= how.amountCents !== undefined;
    await attempt(world.api.sandbox.post("/bank/return-payout", { endToEndId, ...how }));
  },
};
