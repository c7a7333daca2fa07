import { sellTexts } from "@/i18n/sell";
import { api } from "@/lib/client";
import { newKey } from "@/lib/api/idempotency";
import { useForm } from "@/lib/forms/useForm";
import { newListingSchema, typedPriceField, type NewListingInput } from "@repasse/domain";
import { useState } from "react";
import { returnToListings } from "./useListingEdits";

const schema = newListingSchema.extend({ unitPriceCents: typedPriceField });

type Options = Record<"dateId" | "sectorId" | "ticketType", { id: string }[]>;

const onlyOne = ([first, second]: { id: string }[]) => (first && !second ? first.id : "");

export function useNewListing(eventId: string, options: Options) {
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
      dateId: onlyOne(options.dateId),
      sectorId: onlyOne(options.sectorId),
      ticketType: onlyOne(options.ticketType),
      quantityTotal: 1,
      unitPriceCents: "",
    },
    send: publish,
    onDone: ({ isAsTyped }) =>
      returnToListings(isAsTyped ? sellTexts().published : sellTexts().publishedEarlier),
  });
}
