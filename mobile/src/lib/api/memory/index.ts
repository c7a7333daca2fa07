import {
  found,
  plainResetCode,
  roleIn,
  shift,
  type EventStatus,
  type MoveCause,
  type Order,
  type OrderTransfer,
} from "@repasse/domain";
import type { CatalogueInput, StandingChange } from "@repasse/domain/operator";
import type { ApiHost } from "../api";
import { addCatalogue } from "./catalogue";
import { MemoryClient } from "./client";
import { move, sweep } from "./lifecycle";
import { moneyOf, owe } from "./money";
import { Records, type TransferRecord } from "./records";

export type { MemoryClient } from "./client";
export { TRANSFER_DELAY } from "./money";

/**
 * The backend, in memory, for tests. It has no bank, retries or operator: the methods
 * below stand in for them. The app never imports it, so no bundle carries it.
 */
export class MemoryBackend {
  private readonly records = new Records(() => this.now);

  /** The clock stands still until it is advanced. */
  constructor(public now = new Date()) {}

  connect(host: ApiHost): MemoryClient {
    return new MemoryClient(this.records, host);
  }

  advance(milliseconds: number): void {
    this.now = shift(this.now, milliseconds);
    sweep(this.records);
  }

  /** Adds or replaces by id. Each event's venue must come with it. */
  addCatalogue(input: CatalogueInput): void {
    addCatalogue(this.records, input);
  }

  setEventStatus(eventId: string, status: EventStatus): void {
    const event = found(this.records.events.get(eventId));
    event.status = status;
    if (status === "cancelled") for (const { id } of event.dates) this.cancelDate(eventId, id);
    sweep(this.records);
  }

  cancelDate(eventId: string, dateId: string): void {
    const { dates } = found(this.records.events.get(eventId));
    found(dates.find(({ id }) => id === dateId)).status = "cancelled";
    sweep(this.records);
  }

  changeStanding(userId: string, change: StandingChange): void {
    const user = this.records.user(userId);
    if (change === "trust" || change === "distrust") user.trusted = change === "trust";
    else user.suspended = change === "suspend";

    const [from, to] = user.suspended
      ? (["active", "suspended"] as const)
      : (["suspended", "active"] as const);
    for (const listing of this.records.listings) {
      if (listing.sellerId === userId && listing.state === from) listing.state = to;
    }
    for (const order of this.records.orders) {
      const isTheirHold = order.status === "reserved" && roleIn(order, userId);
      if (user.suspended && isTheirHold) move(this.records, order, "account_suspended");
    }
    sweep(this.records);
  }

  pay(orderId: string): void {
    this.move(orderId, "payment");
  }

  /** Makes a move as the bank, the other party or the operator would. */
  move(orderId: string, cause: MoveCause, rulingMessage: string | null = null): void {
    const order = this.records.order(orderId);
    move(this.records, order, cause);
    order.rulingMessage = rulingMessage;
  }

  /** Puts an order's payout or refund in a state that only a bank could cause, adding it if need be. */
  setTransfer(orderId: string, kind: OrderTransfer["kind"], state: Partial<TransferRecord>): void {
    const order = this.records.order(orderId);
    const known = order.owed.find(
      (transfer) => transfer.kind === kind && transfer.reason === (state.reason ?? transfer.reason),
    );
    Object.assign(known ?? owe(this.records, order, kind), state);
    Object.assign(order, moneyOf(this.records, order));
  }

  /** Sets what only a bank could tell. */
  setOrder(orderId: string, facts: Partial<Pick<Order, "nothingCharged" | "returnedCents">>): void {
    Object.assign(this.records.order(orderId), facts);
  }

  issueResetCode(userId: string): string {
    const code = `RESET-${this.records.newId().slice(-4)}`;
    this.records.user(userId).resetCode = plainResetCode(code);
    return code;
  }
}
