import { currentLanguage } from "@/i18n/language";
import { sellTexts } from "@/i18n/sell";
import { isRefusal } from "@/lib/api/failures";
import { peek, put } from "@/lib/cache/store";
import { api } from "@/lib/client";
import { useForm } from "@/lib/forms/useForm";
import { useWrite } from "@/lib/forms/useWrite";
import { openSection } from "@/lib/navigation/screens";
import { sellQueries } from "@/lib/orders/sell-queries";
import { showToast } from "@/stores/toast";
import {
  deliveryField,
  detailsField,
  formatPlainAmount,
  LISTING_GROUPS,
  quantityField,
  typedPriceField,
  type ListingEditInput,
  type OwnListing,
} from "@repasse/domain";
import { useRef, useState } from "react";
import { z } from "zod";

const schema = z.object({
  quantityTotal: quantityField,
  unitPriceCents: typedPriceField,
  details: detailsField,
  delivery: deliveryField,
});
type Terms = z.output<typeof schema>;

/** Shows a change at once, without waiting for the lists to be read again. */
function replaceInLists(id: string, replacement: OwnListing[]) {
  for (const list of LISTING_GROUPS.map((group) => sellQueries.listings(group))) {
    const page = peek(list);
    if (!page) continue;
    const items = page.items.flatMap((listing) => (listing.id === id ? replacement : listing));
    put(list, { ...page, items });
  }
}

export function returnToListings(message: string) {
  showToast(message);
  openSection("MyListings");
}

export function useListingEdits(listing: OwnListing) {
  const { id, quantityTotal, unitPriceCents, details, delivery } = listing;
  const isResuming = useRef(false);

  async function edit(input: ListingEditInput) {
    const edited = await api.editListing(id, input);
    put(sellQueries.listing(id), edited);
    replaceInLists(id, [edited]);
  }

  // What wasn't changed isn't sent, so that a stale screen can't undo an edit made elsewhere.
  const changes = (typed: Terms): Partial<Terms> =>
    Object.fromEntries(
      Object.entries(typed).filter(([name, value]) => value !== listing[name as keyof Terms]),
    );

  const form = useForm({
    schema,
    initial: {
      quantityTotal,
      unitPriceCents: formatPlainAmount(unitPriceCents, currentLanguage()),
      details: details ?? "",
      delivery,
    },
    send: (typed) => edit({ ...changes(typed), status: isResuming.current ? "active" : undefined }),
    onDone: () => (isResuming.current ? form.reset() : returnToListings(sellTexts().saved)),
  });

  /** Saves the form in the same request, so that the tickets sell on the terms that it shows. */
  async function resume() {
    isResuming.current = true;
    await form.run();
    isResuming.current = false;
  }

  return { form, resume, pausing: useWrite(() => edit({ status: "paused" })) };
}

export function useListingDeletion(id: string, onDeleted: () => void) {
  const [isInUse, setInUse] = useState(false);
  const deleting = useWrite(
    async () => {
      await api.deleteListing(id);
      replaceInLists(id, []);
    },
    {
      onDone: onDeleted,
      onFail(error) {
        const inUse = isRefusal(error, "orders_pending");
        setInUse(inUse);
        return inUse;
      },
    },
  );
  return { deleting, isInUse, dismiss: () => setInUse(false) };
}
