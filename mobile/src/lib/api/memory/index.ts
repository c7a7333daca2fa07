import {
  found,
  plainResetCode,
  shift,
  type EventStatus,
  type MoveCause,
  type Order,
} from "@repasse/domain";
import { catalogueSchema, type CatalogueInput } from "@repasse/domain/operator";
import { toDate } from "date-fns-tz";
import type { ApiHost } from "../api";
import { MemoryClient } from "./client";
import { move, sweep } from "./lifecycle";
import { Records } from "./records";

export type { MemoryClient } from "./client";
export { TRANSFER_DELAY } from "./lifecycle";

type Transfers = Pick<
  Order,
  "payoutStatus" | "payoutWaitsFor" | "refundStatus" | "refundWaitsFor" | "refundCents"
>;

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
    const { venues, events, faq } = catalogueSchema.parse(input);
    for (const event of events) {
      const venue = found(venues.find(({ id }) => id === event.venueId));
      const dates = event.dates
        .map(({ id, startsAt }) => {
          return { id, startsAt: toDate(startsAt, { timeZone: venue.timeZone }).toISOString() };
        })
        .sort((a, b) => a.startsAt.localeCompare(b.startsAt));
      const status = this.records.events.get(event.id)?.status ?? "on_sale";
      const imageUrl = event.imageUrl ?? null;
      this.records.events.set(event.id, { ...event, venue, dates, status, imageUrl });
    }
    const isReplaced = (old: { id: string; language: string }) =>
      faq.some(({ id, language }) => id === old.id && language === old.language);
    this.records.faq = [...this.records.faq.filter((old) => !isReplaced(old)), ...faq];
  }

  setEventStatus(eventId: string, status: EventStatus): void {
    found(this.records.events.get(eventId)).status = status;
    sweep(this.records);
  }

  pay(orderId: string): void {
    this.move(orderId, "payment");
  }

  /** Makes a move as the bank, the other party or the operator would. */
  move(orderId: string, cause: MoveCause): void {
    move(this.records, this.records.order(orderId), cause);
  }

  /** Puts an order's payout or refund in a state that only a bank could cause. */
  setTransfers(orderId: string, transfers: Partial<Transfers>): void {
    Object.assign(this.records.order(orderId), transfers);
  }

  issueResetCode(userId: string): string {
    const code = `RESET-${this.records.newId().slice(-4)}`;
    this.records.user(userId).resetCode = plainResetCode(code);
    return code;
  }
}
