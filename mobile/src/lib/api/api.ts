import type {
  DeletionPreview,
  DeliveryInput,
  EventDetail,
  EventsQuery,
  EventSummary,
  FaqItem,
  Language,
  Listing,
  ListingEditInput,
  ListingsQuery,
  Mode,
  NewListingInput,
  Order,
  OrdersQuery,
  OwnListing,
  Page,
  PageQuery,
  PasswordResetInput,
  PayoutSettings,
  PayoutSettingsInput,
  ProfileEditInput,
  ReportInput,
  ReservationInput,
  Session,
  SignInInput,
  SignUpInput,
  Support,
  User,
} from "@repasse/domain";

/** No reply came: the phone is offline, or the call timed out. A write may still have happened. */
export class Unreachable extends Error {}

/** How an `Api` and the app around it keep each other informed. */
export interface ApiHost {
  token(): string | null;
  /** Called for every reply, refusals included. */
  onReply(reply: { serverTime: Date; mode: Mode }): void;
}

/** Every call rejects with the domain's `Refusal`, or with `Unreachable`. */
export interface Api {
  signUp(input: SignUpInput): Promise<Session>;
  signIn(input: SignInInput): Promise<Session>;
  resetPassword(input: PasswordResetInput): Promise<Session>;
  signOut(): Promise<void>;

  getMe(): Promise<User>;
  editProfile(input: ProfileEditInput): Promise<User>;
  previewDeletion(): Promise<DeletionPreview>;
  deleteAccount(): Promise<void>;
  getPayoutSettings(): Promise<PayoutSettings>;
  savePayoutSettings(input: PayoutSettingsInput): Promise<PayoutSettings>;

  listEvents(query?: EventsQuery): Promise<Page<EventSummary>>;
  getEvent(eventId: string): Promise<EventDetail>;
  listEventListings(eventId: string, query?: ListingsQuery): Promise<Page<Listing>>;
  getListing(listingId: string): Promise<Listing>;
  listFaq(language: Language, query?: PageQuery): Promise<Page<FaqItem>>;
  getSupport(): Promise<Support>;

  listOwnListings(query?: PageQuery): Promise<Page<OwnListing>>;
  createListing(input: NewListingInput, idempotencyKey: string): Promise<OwnListing>;
  editListing(listingId: string, input: ListingEditInput): Promise<OwnListing>;
  deleteListing(listingId: string): Promise<void>;

  reserve(input: ReservationInput, idempotencyKey: string): Promise<Order>;
  listOrders(query?: OrdersQuery): Promise<Page<Order>>;
  getOrder(orderId: string): Promise<Order>;
  deliverOrder(orderId: string, input: DeliveryInput): Promise<Order>;
  confirmOrder(orderId: string): Promise<Order>;
  reportOrder(orderId: string, input: ReportInput): Promise<Order>;
  cancelOrder(orderId: string): Promise<Order>;
}
