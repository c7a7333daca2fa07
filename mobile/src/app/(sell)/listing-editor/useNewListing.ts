import { currentLanguage } from "@/i18n/language";
import { sellTexts } from "@/i18n/sell";
import { api } from "@/lib/client";
import { newKey } from "@/lib/api/idempotency";
import type { StackRoutes } from "@/lib/navigation/screens";
import { useForm } from "@/lib/forms/useForm";
import {
  formatPlainAmount,
  newListingSchema,
  quantityField,
  typedPriceField,
  type DeliveryPromise,
  type NewListingInput,
} from "@repasse/domain";
import { useState } from "react";
import { returnToListings } from "./useListingEdits";

const schema = newListingSchema.extend({ unitPriceCents: typedPriceField });

type Options = Record<"dateId" | "sectorId" | "ticketType", { id: string }[]>;

/** What a new listing starts from: another listing, or what was typed for another show. */
export type Draft = Omit<NonNullable<StackRoutes["ListingEditor"]>, "listingId" | "eventId">;

/** The draft's choice if it is on offer, or else the only one that is. */
function preselect(options: { id: string }[], drafted: string | undefined) {
  const [first, second] = options;
  return options.find(({ id }) => id === drafted)?.id ?? (first && !second ? first.id : "");
}

export function useNewListing(eventId: string, options: Options, draft: Draft) {
  // One key for the whole visit, so that a try whose reply was lost can't list the tickets twice.
  const [key] = useState(newKey);

  async function publish(input: NewListingInput) {
    const listing = await api.createListing(input, key);
    const fields = Object.keys(input) as (keyof NewListingInput)[];
    return { isAsTyped: fields.every((field) => listing[field] === input[field]) };
  }

  return useForm({
    schema,
    initial: {
      eventId,
      dateId: preselect(options.dateId, draft.dateId),
      sectorId: preselect(options.sectorId, draft.sectorId),
      ticketType: preselect(options.ticketType, draft.ticketType),
      quantityTotal: quantityField.safeParse(draft.quantity).data ?? 1,
      unitPriceCents: draft.priceCents
        ? formatPlainAmount(draft.priceCents, currentLanguage())
        : "",
      details: "",
      delivery: "within_24h" as DeliveryPromise,
    },
    send: publish,
    onDone: ({ isAsTyped }) =>
      returnToListings(isAsTyped ? sellTexts().published : sellTexts().publishedEarlier),
  });
}
