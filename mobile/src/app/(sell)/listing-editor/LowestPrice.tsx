import { Notice } from "@/components/Notice";
import { money } from "@/i18n/format";
import { sellTexts } from "@/i18n/sell";
import { queries } from "@/lib/reads/queries";
import { useRead } from "@/lib/reads/useRead";
import type { Listing } from "@repasse/domain";

/** A part that the seller has not chosen yet is empty. */
export type Place = Pick<Listing, "eventId" | "dateId" | "sectorId" | "ticketType">;

export function LowestPrice({ eventId, dateId, sectorId, ticketType }: Place) {
  const t = sellTexts();
  const isChosen = dateId && sectorId && ticketType;
  const event = useRead(isChosen ? queries.event(eventId, { ticketType }) : null).data;
  if (!event) return null;
  const offer = event.offers.find((one) => one.dateId === dateId && one.sectorId === sectorId);
  return (
    <Notice tone="info" icon="trending-down">
      {offer ? t.lowest(money(offer.lowestPriceCents)) : t.noOffers}
    </Notice>
  );
}
