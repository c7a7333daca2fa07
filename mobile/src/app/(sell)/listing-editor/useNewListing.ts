import { sellTexts } from "@/i18n/sell";
import { api } from "@/lib/client";
import { useForm } from "@/lib/useForm";
import { newListingSchema, typedPriceField, type NewListingInput } from "@repasse/domain";
import { useRef } from "react";
import { returnToListings } from "./useListingEdits";

const schema = newListingSchema.extend({ unitPriceCents: typedPriceField });

type Options = Record<"dateId" | "sectorId" | "ticketType", { id: string }[]>;

const onlyOne = ([first, second]: { id: string }[]) => (first && !second ? first.id : "");

export function useNewListing(eventId: string, options: Options) {
  /** The seller's listings from before the first try. */
  const earlier = useRef<Set<string>>(undefined);

  // A try whose reply was lost may have worked, and the same tickets must not be listed twice.
  async function publish({ quantityTotal, unitPriceCents, ...place }: NewListingInput) {
    const { items } = await api.listOwnListings();
    const known = (earlier.current ??= new Set(items.map(({ id }) => id)));
    const made = items.find(
      (listing) =>
        !known.has(listing.id) &&
        (Object.keys(place) as (keyof typeof place)[]).every((key) => listing[key] === place[key]),
    );
    const terms = { quantityTotal, unitPriceCents };
    return made ? api.editListing(made.id, terms) : api.createListing({ ...place, ...terms });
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
    onDone: () => returnToListings(sellTexts().published),
  });
}
