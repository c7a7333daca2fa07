import { causeOfAction, movable, type OrderAction } from "../rules/moves";
import { isOneOf, PURCHASED_STATUSES, type Role } from "../rules/orders";
import { hasPassed } from "../rules/time";
import type { Order } from "../schemas/orders";
import { orderStory, type OrderStory, type StoryAction } from "./order-story";

const REQUESTS: Partial<Record<StoryAction, OrderAction>> = {
  give_up: "cancel",
  cancel: "cancel",
  withdraw: "cancel",
  confirm: "confirm",
  report: "report",
  claim: "claim",
  deliver: "deliver",
};

type Faults = Record<string, boolean>;

function moneyFaults(order: Order, { role, transfers, ...story }: OrderStory): Faults {
  const { status, payoutStatus, show } = order;
  const promised = transfers.filter(({ stage }) => stage === "sending" || stage === "show");
  const mayBePaidOut = status === "completed" && show.eventStatus !== "cancelled";
  return {
    "calls money on its way that waits for something": transfers.some(
      ({ stage, waitsFor, holdReasons, refusals }) =>
        stage === "sending" && (waitsFor !== null || holdReasons.length > 0 || refusals > 0),
    ),
    "promises a payout on an order that is disputed, refunded or cancelled":
      role === "seller" && promised.length > 0 && !mayBePaidOut,
    "gives no day for a payout that waits for the show": transfers.some(
      ({ stage, dueAt }) => stage === "show" && dueAt === null,
    ),
    "says that we hold money that has left": story.isMoneyHeld && payoutStatus === "paid",
    "says that nothing was charged, though a Pix came":
      role === "buyer" && story.nothingCharged && order.refundStatus !== "none",
    "shows a refunded order with no refund":
      role === "buyer" && status === "refunded" && transfers.length === 0,
    "shows a completed sale with no payout":
      role === "seller" && status === "completed" && transfers.length === 0,
  };
}

function stepFaults(order: Order, story: OrderStory, now: Date): Faults {
  const { status, show, returnedCents } = order;
  const { role, happened, next, actions } = story;
  const isCancelled = show.eventStatus === "cancelled";
  return {
    "speaks of a review that has ended":
      next?.step === "review" && status !== "disputed" && !(status === "paid" && returnedCents > 0),
    "names a deadline that has passed": next?.at ? hasPassed(next.at, now) : false,
    "asks for tickets that nobody is paying for":
      next?.step === "deliver" && (status !== "paid" || isCancelled || returnedCents > 0),
    "hides that the date is cancelled":
      isCancelled && isOneOf(PURCHASED_STATUSES, status) && happened !== "show_cancelled",
    "says nothing of what comes next": isOneOf(["paid", "disputed"], status) && next === null,
    "offers an action that would be refused": actions.some((action) => {
      const request = REQUESTS[action];
      return request !== undefined && !causeOfAction(request, role, movable(order), now);
    }),
    "gives other deadlines than the server's":
      next?.step === "claim" && next.at.toISOString() !== order.claimUntil,
  };
}

/** What would be untrue on this party's screen. Tests ask it of every state that they reach. */
export function storyFaults(order: Order, role: Role, now: Date): string[] {
  const story = orderStory(order, role, now);
  const faults = { ...moneyFaults(order, story), ...stepFaults(order, story, now) };
  return Object.keys(faults).filter((fault) => faults[fault]);
}
