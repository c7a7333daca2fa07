import { Refusal } from "../errors/refusal";
import type { OrderStatus } from "./orders";

interface Addressed {
  status: OrderStatus;
  deliveryEmail: string | null;
  formerDeliveryEmail: string | null;
}

export const canCorrectEmail = (order: Omit<Addressed, "deliveryEmail">) =>
  order.status === "paid" && order.formerDeliveryEmail === null;

/** Refuses a buyer's edit that isn't allowed, and says whether it changes the delivery e-mail. */
export function checkCorrection(order: Addressed, deliveryEmail: string | undefined): boolean {
  if (order.status !== "paid") throw new Refusal("move_not_allowed");
  if (deliveryEmail === undefined || deliveryEmail === order.deliveryEmail) return false;
  if (!canCorrectEmail(order)) throw new Refusal("email_already_corrected");
  return true;
}

/** Where the seller has sent the tickets, given the address that they saw, if they name one. */
export function addressDeliveredTo(
  { deliveryEmail, formerDeliveryEmail }: Addressed,
  { deliveryEmail: seen, alreadySent }: { deliveryEmail?: string; alreadySent?: boolean },
): string | null {
  if (seen === deliveryEmail) return seen;
  if (alreadySent) return formerDeliveryEmail ?? deliveryEmail;
  if (seen === undefined) return deliveryEmail;
  throw new Refusal("email_changed");
}
