import { canCorrectEmail } from "../rules/correction";
import { salesAreOpen } from "../rules/events";
import { causeOfAction, movable, type MoveCause, type OrderAction } from "../rules/moves";
import { isOneOf, PURCHASED_STATUSES, UNDONE_STATUSES, type Role } from "../rules/orders";
import { hasPassed } from "../rules/time";
import { ownTransfers } from "../rules/transfers";
import type { Order } from "../schemas/orders";
import type { OrderTransfer } from "../schemas/transfers";
import { situationOf, type Situation } from "./situation";
import { transferStage, type TransferStage } from "./transfer-stage";

export type StoryAction =
  | "pay"
  | "give_up"
  | "order_again"
  | "find_others"
  | "cancel"
  | "correct_email"
  | "edit_note"
  | "confirm"
  | "report"
  | "claim"
  | "share"
  | "deliver"
  | "withdraw"
  | "reply";

export type StagedTransfer = OrderTransfer & { stage: TransferStage };

/** What a ticket, a sale or one of their cards says. The app only puts it into words. */
export interface OrderStory extends Situation {
  role: Role;
  actions: StoryAction[];
  /** The move that the buyer's cancelling would be, which says why they may. */
  cancelCause: MoveCause | null;
  /** This party's own payout or refunds. */
  transfers: StagedTransfer[];
  /** We hold all that the buyer paid. */
  isMoneyHeld: boolean;
  /** The bank has said that no Pix was paid. */
  nothingCharged: boolean;
  /** When the clock alone may next change the story. */
  changesAt: Date | null;
}

type Openings = Partial<Record<StoryAction, boolean>>;
type Allows = (action: OrderAction) => boolean;

function buyerActions(order: Order, { happened, next }: Situation, may: Allows, now: Date) {
  const { status, show } = order;
  const isOnSale = salesAreOpen(show, now);
  const awaitsTickets = status === "paid" && happened !== "show_cancelled";
  return {
    pay: next?.step === "pay",
    give_up: next?.step === "pay",
    order_again: happened === "wrong_amount" && isOnSale,
    find_others: happened !== "wrong_amount" && isOneOf(UNDONE_STATUSES, status) && isOnSale,
    cancel: awaitsTickets && may("cancel"),
    correct_email: awaitsTickets && canCorrectEmail(order),
    edit_note: awaitsTickets && !canCorrectEmail(order),
    confirm: next?.step === "confirm" && may("confirm"),
    report: may("report"),
    claim: next?.step === "claim",
    share: isOneOf(PURCHASED_STATUSES, status) && happened !== "show_cancelled",
  } satisfies Openings;
}

const sellerActions = (order: Order, { happened }: Situation, may: Allows) =>
  ({
    deliver: may("deliver"),
    withdraw: happened !== "show_cancelled" && may("cancel"),
    reply: happened !== "show_cancelled" && order.status === "disputed" && !order.sellerReply,
  }) satisfies Openings;

function nextChange({ show, deliverBy }: Order, { next }: Situation, now: Date): Date | null {
  const ahead = [next?.at, deliverBy, show.startsAt, show.endsAt].flatMap((moment) =>
    moment && !hasPassed(moment, now) ? new Date(moment).getTime() : [],
  );
  return ahead.length > 0 ? new Date(Math.min(...ahead)) : null;
}

/** What has happened to an order, what comes next and by when, and what this party can do. */
export function orderStory(order: Order, role: Role, now: Date): OrderStory {
  const situation = situationOf(order, now);
  const may: Allows = (action) => causeOfAction(action, role, movable(order), now) !== undefined;
  const openings: Openings =
    role === "buyer"
      ? buyerActions(order, situation, may, now)
      : sellerActions(order, situation, may);
  const transfers = ownTransfers(role, order.transfers);

  return {
    ...situation,
    role,
    actions: (Object.keys(openings) as StoryAction[]).filter((action) => openings[action]),
    cancelCause: causeOfAction("cancel", "buyer", movable(order), now) ?? null,
    transfers: transfers.map((transfer) => ({ ...transfer, stage: transferStage(transfer) })),
    isMoneyHeld:
      isOneOf(PURCHASED_STATUSES, order.status) &&
      order.payoutStatus === "none" &&
      order.returnedCents === 0,
    nothingCharged: order.status === "cancelled" && order.nothingCharged && transfers.length === 0,
    changesAt: nextChange(order, situation, now),
  };
}
