import { DAY, HOUR, MINUTE } from "../support/client";

const FUNDED = ["paid", "delivered", "disputed"];
const USER_MOVES = {
  "seller deliver": ["paid", "delivered"],
  "seller cancel": ["paid", "refunded"],
  "buyer confirm": ["delivered", "completed"],
  "buyer report": ["delivered", "disputed"],
  "buyer cancel": ["reserved", "cancelled"],
};

/** One event's market as the rules describe it, written apart from the code that it checks. */
export class Model {
  seconds = 0;
  eventStatus = "on_sale";
  faults = {};
  listings = [];
  orders = [];
  deleted = new Set();

  constructor(days) {
    this.startsAt = days * DAY;
  }

  get salesOpen() {
    return this.eventStatus === "on_sale" && this.seconds < this.startsAt;
  }

  taken(listing) {
    const live = this.orders.filter(
      (order) => order.listing === listing && order.status !== "cancelled",
    );
    return live.reduce((sum, { qty }) => sum + qty, 0);
  }

  reservationOutcome(buyer, listing, qty) {
    const holds = this.orders.filter(
      (order) => order.buyer === buyer && order.status === "reserved",
    );
    if (this.deleted.has(buyer)) return "unauthorized";
    if (buyer === listing.seller) return "own_listing";
    if (!this.salesOpen) return "sales_closed";
    if (listing.closed || this.taken(listing) + qty > listing.quantityTotal) return "quantity_gone";
    return holds.length >= 3 ? "too_many_holds" : 201;
  }

  /** The server reads the bank's record of this order's charge. */
  look(order) {
    for (const pix of order.unseen.splice(0)) {
      if (order.status === "reserved" && pix.amountCents === order.totalCents && pix.inTime)
        order.status = "paid";
    }
  }

  move(order, party, action) {
    const move = `${party} ${action}`;
    const [from, to] = USER_MOVES[move] ?? [];
    if (this.deleted.has(order[party])) return "unauthorized";
    if (order.lastMove === move && order.status === to) return 200;
    if (order.status !== from) return "move_not_allowed";
    Object.assign(order, { status: to, lastMove: move, movedAt: this.seconds });
    if (move === "seller cancel") order.listing.closed = true;
    return 200;
  }

  advance(seconds) {
    this.seconds += seconds;
    for (const order of this.orders) {
      if (seconds > 0 && !this.faults.down) this.look(order);
      const waited = this.seconds - order.movedAt;
      if (order.status === "reserved" && waited >= 15 * MINUTE) order.status = "cancelled";
      if (order.status === "delivered" && waited >= 72 * HOUR) order.status = "completed";
      if (order.status === "paid" && this.seconds >= this.startsAt + 72 * HOUR)
        order.status = "refunded";
    }
  }

  closeEvent(how) {
    if (this.eventStatus !== "cancelled") this.eventStatus = how === "end" ? "ended" : "cancelled";
    for (const order of this.orders) {
      if (order.status === "reserved") order.status = "cancelled";
      if (how === "cancel" && FUNDED.includes(order.status)) order.status = "refunded";
    }
  }

  ordersOf = (user) => this.orders.filter(({ buyer, seller }) => buyer === user || seller === user);
  hasFundedOrder = (user) => this.ordersOf(user).some(({ status }) => FUNDED.includes(status));

  deleteAccount(user) {
    this.deleted.add(user);
    for (const order of this.ordersOf(user))
      if (order.status === "reserved") order.status = "cancelled";
    for (const listing of this.listings) if (listing.seller === user) listing.closed = true;
  }
}
