import { sellTexts } from "@/i18n/sell";
import { api } from "@/lib/client";
import { isOutcomeUnknown } from "@/lib/failures";
import { useForm } from "@/lib/useForm";
import { newListingSchema, typedPriceField, type NewListingInput } from "@repasse/domain";
import { useRef } from "react";
import { returnToListings } from "./useListingEdits";

const schema = newListingSchema.extend({ unitPriceCents: typedPriceField });

type Options = Record<"dateId" | "sectorId" | "ticketType", { id: string }[]>;

const onlyOne = ([first, second]: { id: string }[]) => (first && !second ? first.id : "");

const isSamePlace = (a: NewListingInput, b: NewListingInput) =>
  (["eventId", "dateId", "sectorId", "ticketType"] as const).every((key) => a[key] === b[key]);

export function useNewListing(eventId: string, options: Options) {
  /** The listings that the seller had before a try whose reply was lost. */
  const beforeLostTry = useRef<string[]>(undefined);

  // That try may have worked, and the same tickets must not be listed twice.
  async function publish(input: NewListingInput) {
    const { items } = await api.listOwnListings();
    const before = beforeLostTry.current;
    const made = before && items.find((own) => !before.includes(own.id) && isSamePlace(own, input));
    const { quantityTotal, unitPriceCents } = input;
    if (made) return api.editListing(made.id, { quantityTotal, unitPriceCents });

    return api.createListing(input).catch((error: unknown) => {
      if (isOutcomeUnknown(error)) beforeLostTry.current ??= items.map(({ id }) => id);
      throw error;
    });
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
