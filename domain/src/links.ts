/** The path of an event link, which follows either the public URL or `repasse:/`. */
export const eventPath = (eventId: string, listingId?: string) =>
  `/e/${eventId.replace(/\.$/, "%2E")}${listingId ? `?listing=${listingId}` : ""}`;

/** Where the payment page goes when it is done. Reaching it proves nothing about the payment. */
export const PAYMENT_RETURN_PATH = "/pay/return";
