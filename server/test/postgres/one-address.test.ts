import pMap from "p-map";
import { expect, test } from "vitest";
import { ok, times } from "../support/client";
import { useServer } from "../support/server";

const api = useServer({ env: { RATE_LIMIT_SCALE: 1 } });

test("300 fans behind one address all sign up, browse and pay under the default limits", async () => {
  const [event, seller] = [await api.addEvent(), await api.signUpSeller()];
  const listings = await times(30, () => api.list(seller, event, { quantityTotal: 10 }));

  async function buy(turn) {
    for (const path of ["/events", `/events/${event.id}`, `/events/${event.id}/listings`]) {
      await ok(api.anyone.get(path));
    }
    const fan = await api.signUp();
    const order = await api.checkOut(fan, listings[turn % listings.length], { qty: 1 });
    await times(5, () => ok(api.call("GET", `${new URL(order.paymentUrl).pathname}/status`)));
    await ok(api.pay(order));
    return (await ok(fan.get(`/orders/${order.id}`))).status;
  }
  const statuses = await pMap(Array(300).keys(), buy, { concurrency: 6 });
  expect(statuses).toEqual(Array(300).fill("paid"));
});
