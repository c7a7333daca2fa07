import type { Api } from "@/lib/api/api";
import type { MoveCause, NewListingInput, Order, OrderStatus, User } from "@repasse/domain";
import type { CatalogueInput } from "@repasse/domain/operator";
import { randomUUID } from "node:crypto";
import { backend } from "./world";
import { newKey } from "@/lib/api/idempotency";

const box = (left: number, top: number, right: number, bottom: number) => [
  { x: left, y: top },
  { x: right, y: top },
  { x: right, y: bottom },
  { x: left, y: bottom },
];

export const ARENA = {
  id: "arena-sul",
  name: "Arena Sul",
  city: "São Paulo",
  timeZone: "America/Sao_Paulo",
  mapImageUrl: "https://example.com/arena-sul.png",
  mapWidth: 1000,
  mapHeight: 800,
  sectors: [
    { id: "floor", name: "Floor", polygon: box(100, 100, 900, 400) },
    { id: "balcony", name: "Balcony", polygon: box(100, 450, 480, 750) },
    { id: "boxes", name: "Boxes", polygon: box(520, 450, 900, 750) },
  ],
};

export const SHOW = {
  id: "mare-alta",
  name: "Maré Alta",
  venueId: ARENA.id,
  dates: [
    { id: "fri", startsAt: "2027-03-12T21:00" },
    { id: "sat", startsAt: "2027-03-13T20:00" },
  ],
  ticketTypes: ["Full", "Half-price"],
};

/** Puts Maré Alta on sale, or else the events given, which are at the same arena. */
export const addShows = (events: CatalogueInput["events"] = [SHOW]) =>
  backend.addCatalogue({ venues: [ARENA], events });

export const PASSWORD = "correct horse";

/** Somebody with an account, and an Api of their own for acting from another phone. */
export interface Person extends User {
  token: string;
  api: Api;
}

/** Ana's e-mail is ana@example.com. */
export async function person(name: string): Promise<Person> {
  let token: string | null = null;
  const { api } = backend.connect({ token: () => token, onReply() {} });
  const email = `${name.split(" ")[0]!.toLowerCase()}@example.com`;
  const session = await api.signUp({ name, email, password: PASSWORD, phone: "11987654321" });
  token = session.token;
  return { ...session.user, token, api };
}

export const savePixKey = (owner: Person) =>
  owner.api.savePayoutSettings({
    pixKeyType: "email",
    pixKey: owner.email,
    currentPassword: PASSWORD,
  });

/** By default, 2 full tickets on the Floor on Friday, at R$150. */
export const list = (seller: Person, changes: Partial<NewListingInput> = {}) =>
  seller.api.createListing(
    {
      eventId: SHOW.id,
      dateId: "fri",
      sectorId: "floor",
      ticketType: "Full",
      quantityTotal: 2,
      unitPriceCents: 150_00,
      ...changes,
    },
    newKey(),
  );

const WAY_TO: Record<OrderStatus, MoveCause[]> = {
  reserved: [],
  paid: ["payment"],
  delivered: ["payment", "delivery"],
  completed: ["payment", "delivery", "confirmation"],
  disputed: ["payment", "delivery", "report"],
  cancelled: ["hold_given_up"],
  refunded: ["payment", "seller_cancelled"],
};

/** An order for tickets of this listing, taken to the status given. */
export async function buy(
  buyer: Person,
  { id: listingId, unitPriceCents }: { id: string; unitPriceCents: number },
  status: OrderStatus = "paid",
  qty = 2,
): Promise<Order> {
  const wanted = { listingId, qty, unitPriceCents, deliveryEmail: buyer.email };
  const { id } = await buyer.api.reserve(wanted, randomUUID());
  for (const cause of WAY_TO[status]) backend.move(id, cause);
  return buyer.api.getOrder(id);
}

/** Maré Alta on sale, with Bia's listing, and Ana to buy it. */
export async function market(changes?: Partial<NewListingInput>) {
  addShows();
  const [ana, bia] = [await person("Ana Prado"), await person("Bia Lopes")];
  return { ana, bia, listing: await list(bia, changes) };
}
