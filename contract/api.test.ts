import { afterAll, beforeAll, beforeEach, describe } from "vitest";
import { accountsContract } from "./accounts";
import { datesContract } from "./dates";
import { deliveryContract } from "./delivery";
import { listingsContract } from "./listings";
import { noticesContract } from "./notices";
import { ordersContract } from "./orders";
import { protectionContract } from "./protection";
import { startInMemory, startOverHttp, type Backend } from "./support/backends";
import { setScene } from "./support/scene";

// The app's screens are tested on the in-memory Api, so it must answer as the server does.
describe.each([
  ["in memory", startInMemory],
  ["over HTTP", startOverHttp],
])("the Api %s", (_name, start) => {
  let backend: Backend;
  beforeAll(async () => void (backend = await start()));
  beforeEach(async (context) => void (context.scene = await setScene(backend)));
  afterAll(() => backend?.stop());

  describe("accounts", accountsContract);
  describe("shows and listings", listingsContract);
  describe("orders", ordersContract);
  describe("dates", datesContract);
  describe("delivery", deliveryContract);
  describe("protection and fair use", protectionContract);
  describe("notices", noticesContract);
});
