import { useOrder } from "@/lib/orders/useOrder";
import { useRead } from "@/lib/reads/useRead";
import { useEffect } from "react";
import { isStoredAs, storeWallet, ticketEvent } from "../wallet/offline";

/** A purchase, and the event whose map is on its back. */
export function useTicket(orderId: string) {
  const read = useOrder(orderId, "buyer");
  const order = read.data;
  const event = useRead(order ? ticketEvent(order.eventId) : null);

  // Whoever pays and closes the app here must still find the ticket in the Wallet offline.
  useEffect(() => {
    if (order && !isStoredAs(order)) void storeWallet();
  }, [order]);

  return { read, event };
}
