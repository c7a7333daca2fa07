import { openSection } from "@/lib/navigation/screens";
import { currentLanguage } from "@/i18n/language";
import { sellTexts } from "@/i18n/sell";
import { queries } from "@/lib/reads/queries";
import { peek, put } from "@/lib/cache/store";
import { api } from "@/lib/client";
import { useForm } from "@/lib/forms/useForm";
import { useWrite } from "@/lib/forms/useWrite";
import { showToast } from "@/stores/toast";
import {
  formatPlainAmount,
  quantityField,
  typedPriceField,
  type ListingEditInput,
  type OwnListing,
} from "@repasse/domain";
import { z } from "zod";

const schema = z.object({ quantityTotal: quantityField, unitPriceCents: typedPriceField });

/** Shows a change at once, without waiting for the list to be read again. */
function replaceInList(id: string, replacement: OwnListing[]) {
  const page = peek(queries.ownListings());
  if (!page) return;
  const items = page.items.flatMap((listing) => (listing.id === id ? replacement : listing));
  put(queries.ownListings(), { ...page, items });
}

export function returnToListings(message: string) {
  showToast(message);
  openSection("MyListings");
}

export function useListingEdits(
  { id, quantityTotal, unitPriceCents }: OwnListing,
  onDeleted: () => void,
) {
  const edit = async (input: ListingEditInput) =>
    replaceInList(id, [await api.editListing(id, input)]);

  const form = useForm({
    schema,
    initial: {
      quantityTotal,
      unitPriceCents: formatPlainAmount(unitPriceCents, currentLanguage()),
    },
    // What wasn't changed isn't sent, so that a stale screen can't undo an edit made elsewhere.
    send: (typed) =>
      edit({
        quantityTotal: typed.quantityTotal === quantityTotal ? undefined : typed.quantityTotal,
        unitPriceCents: typed.unitPriceCents === unitPriceCents ? undefined : typed.unitPriceCents,
      }),
    onDone: () => returnToListings(sellTexts().saved),
  });
  const pausing = useWrite((status: "active" | "paused") => edit({ status }));
  const deleting = useWrite(
    async () => {
      await api.deleteListing(id);
      replaceInList(id, []);
    },
    { onDone: onDeleted },
  );

  return { form, pausing, deleting };
}
