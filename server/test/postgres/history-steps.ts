import { isFunded } from "./history-model";
import { act, attempt, newOrder, pick } from "./history-moves";
import { BANK_STEPS, hidesRecords } from "./history-bank";
import { FAN_STEPS } from "./history-fans";
import { OPERATOR_STEPS } from "./history-operator";

// Each step takes the world and two random numbers. `world.orders` is as the last step left it.
export const STEPS = {
  ...FAN_STEPS,
  ...BANK_STEPS,
  ...OPERATOR_STEPS,

  /** Dumps, lets money move for a while, and puts the dump back. The bank remembers all of it. */
  async restore(world, a, b) {
    if (world.isFarOff) return;
    if (hidesRecords(world.faults)) await STEPS.fault(world, 0);
    await newOrder(world, a, b, "paid");
    await world.api.advance(0);
    await world.refresh();
    const putBack = await world.money.dump();
    Object.assign(world, { wasRestored: true, mayLag: true });
    for (const user of world.users) user.mayPassLimit = true;
    for (const facts of world.facts.values()) facts.mayLose = true;

    const sold = world.orders.findLast(isFunded);
    for (const move of sold ? ["seller deliver", "buyer confirm"] : [])
      await act(world, sold, move);
    await world.api.advance(0);
    for (let step = 1; step <= 3; step++) {
      await STEPS[pick(LOST_STEPS, a + b * step)](world, a + step, b + step);
      await world.api.advance(0);
      await world.refresh();
    }
    await putBack();
    // The books no longer know of that payout, and the operator refunds its order.
    if (sold && b % 2 === 0)
      await attempt(world.api.operator.post(`/orders/${sold.id}/resolve`, { outcome: "refunded" }));
  },
};

const LOST_STEPS = ["pay", "move", "resolve", "wait", "fault", "saveKey", "returnPayout"];

const WEIGHTS = {
  buy: 20,
  pay: 5,
  move: 18,
  write: 2,
  relist: 8,
  wait: 9,
  waitPastRefunds: 1,
  fault: 6,
  saveKey: 3,
  resolve: 7,
  forceReturn: 3,
  returnPayout: 3,
  workOnPayout: 5,
  workOnDebt: 2,
  giveUp: 1,
  holdAndLeave: 1,
  moderate: 3,
  suspend: 1,
  removeListing: 1,
  pause: 1,
  postpone: 2,
  closeShow: 2,
  deleteAccount: 1,
  restore: 2,
};

export const STEP_NAMES = Object.entries(WEIGHTS).flatMap(([name, weight]) =>
  Array(weight).fill(name),
);
