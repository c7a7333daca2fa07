import * as domain from "@repasse/domain";
import { DAY, pageOf, shift, type Listing, type NewListingInput } from "@repasse/domain";
import { randomUUID } from "node:crypto";
import { expect } from "vitest";
import { z } from "zod";
import type { Api } from "../../mobile/src/lib/api/api";
import type { Backend } from "./backends";
import { newKey } from "../../mobile/src/lib/api/idempotency";

const REPLIES: Record<keyof Api, z.ZodType> = {
  signUp: domain.sessionSchema,
  signIn: domain.sessionSchema,
  resetPassword: domain.sessionSchema,
  signOut: z.undefined(),
  forgotPassword: z.undefined(),
  confirmEmail: z.undefined(),
  resendConfirmation: z.undefined(),
  getMe: domain.userSchema,
  editProfile: domain.userSchema,
  previewDeletion: domain.deletionPreviewSchema,
  deleteAccount: z.undefined(),
  getPayoutSettings: domain.payoutSettingsSchema,
  savePayoutSettings: domain.payoutSettingsSchema,
  listEvents: pageOf(domain.eventSummarySchema),
  getEvent: domain.eventDetailSchema,
  listEventListings: pageOf(domain.listingSchema),
  getListing: domain.listingSchema,
  listFaq: pageOf(domain.faqItemSchema),
  getLegal: domain.legalSchema,
  exportMyData: z.looseObject({}),
  getSupport: domain.supportSchema,
  listOwnListings: pageOf(domain.ownListingSchema),
  createListing: domain.ownListingSchema,
  editListing: domain.ownListingSchema,
  deleteListing: z.undefined(),
  reserve: domain.orderSchema,
  listOrders: pageOf(domain.orderSchema),
  getOrder: domain.orderSchema,
  deliverOrder: domain.orderSchema,
  confirmOrder: domain.orderSchema,
  reportOrder: domain.orderSchema,
  cancelOrder: domain.orderSchema,
  correctOrder: domain.orderSchema,
  claimOrder: domain.orderSchema,
  replyToOrder: domain.orderSchema,
  getSalesTotals: domain.salesTotalsSchema,
  getOwnListing: domain.ownListingSchema,
  listNotices: pageOf(domain.noticeSchema),
  markNoticesRead: z.undefined(),
  listAlerts: pageOf(domain.alertSchema),
  saveAlert: domain.alertSchema,
  removeAlert: z.undefined(),
};

/** The same Api, failing on any reply that isn't exactly of its schema. */
function checked(api: Api): Api {
  const calls = Object.entries(REPLIES).map(([name, schema]) => [
    name,
    async (...args: unknown[]) => {
      const reply = await Reflect.apply(api[name as keyof Api], api, args);
      expect(reply, name).toEqual(schema.parse(reply));
      return reply;
    },
  ]);
  return Object.fromEntries(calls);
}

/** The code with which a call is refused, or for a 422 its fields' codes. */
export async function refusal(call: Promise<unknown>) {
  const error = await call.catch((error) => error);
  expect(error).toBeInstanceOf(domain.Refusal);
  return error.code === "invalid_fields" ? error.details.fieldCodes : error.code;
}

export const ids = ({ items }: { items: { id: string }[] }) => items.map(({ id }) => id);

export const lastCause = ({ timeline }: domain.Order) => timeline.at(-1)?.cause;

export const PASSWORD = "correct horse";

const polygon = [
  { x: 0, y: 0 },
  { x: 9, y: 0 },
  { x: 9, y: 9 },
];

export const VENUE = {
  id: "arena",
  name: "Arena Sul",
  city: "São Paulo",
  timeZone: "America/Sao_Paulo",
  mapImageUrl: "https://example.com/arena.png",
  mapWidth: 10,
  mapHeight: 10,
  sectors: [
    { id: "floor", name: "Floor", polygon },
    { id: "balcony", name: "Balcony", polygon },
  ],
};

/** A seller, a buyer and a show of their own, with dates in 10 and 20 days, so tests share a server. */
export async function setScene(backend: Backend) {
  const tag = randomUUID().slice(0, 8);
  const now = await backend.advance(0);
  const connect = (token: string | null = null) =>
    checked(backend.connect({ token: () => token, onReply() {} }));

  async function signUp(name: string) {
    const email = `${name}.${tag}@example.com`;
    const details = { name, email, password: PASSWORD, phone: "11987654321" };
    const { token, user } = await connect().signUp(details);
    return { ...connect(token), user };
  }

  async function addEvent(id: string, name: string, ...days: number[]) {
    const dates = days.map((day) => ({
      id: `day-${day}`,
      startsAt: shift(now, day * DAY).toISOString(),
    }));
    const event = { id, name, venueId: VENUE.id, dates, ticketTypes: ["Full", "Half"] };
    await backend.addCatalogue({ venues: [VENUE], events: [event] });
    return event;
  }

  const event = await addEvent(`show-${tag}`, `Maré Alta ${tag}`, 10, 20);
  const [seller, buyer] = await Promise.all([signUp("bia"), signUp("ana")]);

  const list = (changes: Partial<NewListingInput> = {}) =>
    seller.createListing(
      {
        eventId: event.id,
        dateId: "day-10",
        sectorId: "floor",
        ticketType: "Full",
        quantityTotal: 2,
        unitPriceCents: 150_00,
        ...changes,
      },
      newKey(),
    );

  const wanted = ({ id, unitPriceCents }: Listing, qty = 2) => {
    return { listingId: id, qty, unitPriceCents, deliveryEmail: "tickets@example.com" };
  };
  const reserve = (listing: Listing, qty?: number) =>
    buyer.reserve(wanted(listing, qty), randomUUID());

  async function buy(listing: Listing, qty?: number) {
    const order = await reserve(listing, qty);
    await backend.pay(order, buyer);
    return buyer.getOrder(order.id);
  }

  async function complete(listing: Listing, qty?: number) {
    const { id } = await buy(listing, qty);
    await seller.deliverOrder(id, {});
    return buyer.confirmOrder(id);
  }

  const changeEvent = (changes: object, venue = VENUE) =>
    backend.addCatalogue({
      venues: [venue],
      events: [{ ...event, venueId: venue.id, ...changes }],
    });

  const inDays = (days: number) => shift(now, days * DAY).toISOString();

  const saveKey = () =>
    seller.savePayoutSettings({
      pixKeyType: "cpf",
      pixKey: "123.456.789-09",
      currentPassword: PASSWORD,
    });

  const people = { guest: connect(), seller, buyer, connect, signUp };
  const trade = { list, wanted, reserve, buy, complete, saveKey };
  return { ...people, ...trade, backend, tag, event, addEvent, changeEvent, inDays };
}

export type Scene = Awaited<ReturnType<typeof setScene>>;

declare module "vitest" {
  interface TestContext {
    scene: Scene;
  }
}
