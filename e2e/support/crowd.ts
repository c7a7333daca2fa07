import pMap from "p-map";
import { addListing, addShow, placeOrder, signUp, VENUE } from "./market";

const times = (count, make) => pMap(Array(count).keys(), make, { concurrency: 4 });

/** A show with this many listings on its first date, at R$100, R$101 and so on up. */
export async function crowdedShow(demo, count, changes = {}) {
  const show = await addShow(demo, changes);
  const seller = await signUp(demo, { name: "Bia Torres" });
  const listings = await times(count, (n) =>
    addListing(demo, seller, show, {
      sectorId: VENUE.sectors[n % 3].id,
      ticketType: show.ticketTypes[n % 2],
      quantityTotal: 1 + (n % 4),
      unitPriceCents: 100_00 + n * 100,
      delivery: n % 2 ? "within_24h" : "before_show",
      details: n % 3 ? null : `Row ${n}, together`,
    }),
  );
  return { show, seller, listings };
}

/** Gives the buyer this many orders on a show of their own, in these statuses by turns. */
export async function fillWallet(demo, buyer, count, statuses = ["paid"]) {
  const show = await addShow(demo, { name: "Lua Nova" });
  const seller = await signUp(demo, { name: "Caio Reis" });
  const orders = [];
  for (let n = 0, listing; n < count; n++) {
    if (n % 10 === 0) listing = await addListing(demo, seller, show, { quantityTotal: 10 });
    orders.push(
      await placeOrder(demo, { buyer, seller, listing }, statuses[n % statuses.length], 1),
    );
  }
  return { show, seller, orders };
}
