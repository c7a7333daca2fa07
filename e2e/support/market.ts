import { randomUUID } from "node:crypto";
import { DAY, SECOND } from "@repasse/domain";
import { STADIUM } from "../../server/src/sandbox/samples/layouts";

export const PASSWORD = "correct horse battery";

/** "front-pit" becomes "Front Pit". */
const titleOf = (id) => id.replace("-", " ").replace(/\b\w/g, (letter) => letter.toUpperCase());

/** The demo's stadium, with its sectors named in English. */
export const VENUE = {
  id: "arena-sul",
  name: "Arena Sul",
  city: "São Paulo",
  timeZone: "America/Sao_Paulo",
  ...STADIUM,
  sectors: STADIUM.sectors.map((sector) => ({ ...sector, name: titleOf(sector.id) })),
};

const unique = () => randomUUID().slice(0, 8);

/** Moves the demo's clock, and waits for the work that falls due. Answers with the new time. */
export async function advanceClock(demo, milliseconds) {
  const { now } = await demo.sandbox("POST", "/clock", { advanceSeconds: milliseconds / SECOND });
  return new Date(now);
}

/** A show with two dates, at 21:00 in 30 and 31 days by the demo's clock. */
export async function addShow(demo, changes = {}) {
  const now = await advanceClock(demo, 0);
  const dayAfter = (days) => new Date(+now + days * DAY).toISOString().slice(0, 10);
  const show = {
    id: `show-${unique()}`,
    name: "Maré Alta",
    venueId: VENUE.id,
    dates: [
      { id: "first", startsAt: `${dayAfter(30)}T21:00:00-03:00` },
      { id: "second", startsAt: `${dayAfter(31)}T21:00:00-03:00` },
    ],
    ticketTypes: ["Full", "Half-price", "VIP"],
    ...changes,
  };
  await demo.operator("PUT", "/catalogue", { venues: [VENUE], events: [show] });
  return show;
}

/** A new account: the user's fields, with its `token`. */
export async function signUp(demo, changes = {}) {
  const { token, user } = await demo.api("POST", "/auth/signup", {
    name: "Ana Prado",
    email: `fan-${unique()}@example.com`,
    password: PASSWORD,
    phone: "(11) 98765-4321",
    ...changes,
  });
  return { ...user, token };
}

export function savePixKey(demo, user) {
  const key = { pixKeyType: "email", pixKey: user.email, currentPassword: PASSWORD };
  return demo.api("PUT", "/payout-settings", key, user);
}

/** Two full tickets for the Floor on the first date, at R$150. */
export function addListing(demo, seller, show, changes = {}) {
  const listing = {
    eventId: show.id,
    dateId: show.dates[0].id,
    sectorId: "floor",
    ticketType: "Full",
    quantityTotal: 2,
    unitPriceCents: 150_00,
  };
  return demo.api("POST", "/listings", { ...listing, ...changes }, seller);
}

/** A show, a seller with one listing on it, and a buyer. */
export async function openMarket(demo, listingChanges = {}) {
  const show = await addShow(demo);
  const seller = await signUp(demo, { name: "Bia Torres" });
  const listing = await addListing(demo, seller, show, listingChanges);
  return { show, seller, listing, buyer: await signUp(demo) };
}

export const readOrder = (demo, user, { id }) => demo.api("GET", `/orders/${id}`, undefined, user);

/** Pays as the buyer's bank would, and answers with the order as it then stands. */
export async function payOrder(demo, buyer, order) {
  // The bank's charge is made when the payment page is first opened.
  await fetch(order.paymentUrl);
  const { paymentRef } = await readOrder(demo, buyer, order);
  await demo.sandbox("POST", "/bank/pay", { txid: paymentRef });
  return readOrder(demo, buyer, order);
}

/** An order, taken as far as `status`: reserved, paid, delivered, completed or disputed. */
export async function placeOrder(demo, { buyer, seller, listing }, status = "paid", qty = 2) {
  const { id: listingId, unitPriceCents } = listing;
  const reservation = { listingId, qty, unitPriceCents, deliveryEmail: buyer.email };
  const order = await demo.api("POST", "/orders", reservation, buyer);
  const move = (verb, user, body = {}) =>
    demo.api("POST", `/orders/${order.id}/${verb}`, body, user);
  if (status !== "reserved") await payOrder(demo, buyer, order);
  if (["delivered", "completed", "disputed"].includes(status)) await move("deliver", seller);
  if (status === "completed") await move("confirm", buyer);
  if (status === "disputed") await move("report", buyer, { reason: "No ticket came." });
  const placed = await readOrder(demo, buyer, order);
  if (placed.status !== status) throw new Error(`The order is ${placed.status}, not ${status}.`);
  return placed;
}
