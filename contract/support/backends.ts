import type { Order } from "@repasse/domain";
import type { CatalogueInput, StandingChange } from "@repasse/domain/operator";
import { FROM_SOURCE, startDemo } from "../../e2e/support/demo";
import { advanceClock } from "../../e2e/support/market";
import type { Api, ApiHost } from "../../mobile/src/lib/api/api";
import { createHttpApi } from "../../mobile/src/lib/api/http";
import { MemoryBackend } from "../../mobile/src/lib/api/memory";

/** An `Api`, and what the bank, the operator and time can do behind it. */
export interface Backend {
  connect(host: ApiHost): Api;
  /** Returns the new time. */
  advance(milliseconds: number): Promise<Date>;
  addCatalogue(catalogue: CatalogueInput): Promise<void>;
  closeEvent(eventId: string, how: "end" | "cancel"): Promise<void>;
  cancelDate(eventId: string, dateId: string): Promise<void>;
  changeStanding(userId: string, change: StandingChange): Promise<void>;
  pay(order: Order, buyer: Api): Promise<void>;
  resolve(order: Order, outcome: "completed" | "refunded", message?: string): Promise<void>;
  issueResetCode(user: { id: string; email: string }): Promise<string>;
  stop(): Promise<void>;
}

export async function startInMemory(): Promise<Backend> {
  const memory = new MemoryBackend();
  return {
    connect: (host) => memory.connect(host).api,
    async advance(milliseconds) {
      memory.advance(milliseconds);
      return memory.now;
    },
    addCatalogue: async (catalogue) => memory.addCatalogue(catalogue),
    closeEvent: async (id, how) => memory.setEventStatus(id, how === "end" ? "ended" : "cancelled"),
    cancelDate: async (eventId, dateId) => memory.cancelDate(eventId, dateId),
    changeStanding: async (userId, change) => memory.changeStanding(userId, change),
    pay: async (order) => memory.pay(order.id),
    resolve: async (order, outcome, message) =>
      memory.move(order.id, `operator_${outcome}`, message),
    issueResetCode: async (user) => memory.issueResetCode(user.id),
    stop: async () => {},
  };
}

export async function startOverHttp(): Promise<Backend> {
  const demo = await startDemo({ program: FROM_SOURCE });
  return {
    connect: (host) => createHttpApi(demo.url, host),
    advance: (milliseconds) => advanceClock(demo, milliseconds),
    addCatalogue: (catalogue) => demo.operator("PUT", "/catalogue", catalogue),
    closeEvent: (id, how) => demo.operator("POST", `/events/${id}/${how}`),
    cancelDate: (id, dateId) => demo.operator("POST", `/events/${id}/dates/${dateId}/cancel`),
    changeStanding: (id, change) =>
      demo.operator("POST", `/users/${id}/${change}`, { note: "Why" }),
    async pay(order, buyer) {
      // The bank's charge is made when the payment page is first opened.
      await fetch(order.paymentUrl!);
      const { paymentRef } = await buyer.getOrder(order.id);
      await demo.sandbox("POST", "/bank/pay", { txid: paymentRef });
    },
    resolve: (order, outcome, message) =>
      demo.operator("POST", `/orders/${order.id}/resolve`, { outcome, message }),
    issueResetCode: async ({ email }) =>
      (await demo.operator("POST", "/reset-codes", { email })).code,
    stop: demo.stop,
  };
}
