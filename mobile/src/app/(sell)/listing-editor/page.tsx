import type { ScreenProps } from "@/lib/navigation/screens";
import { EditListing } from "./EditListing";
import { NewListing } from "./NewListing";
import { ShowPicker } from "./ShowPicker";

export default function ListingEditorPage({ route, navigation }: ScreenProps<"ListingEditor">) {
  const { listingId, eventId, ...draft } = route.params ?? {};

  if (listingId) return <EditListing key={listingId} listingId={listingId} />;
  if (!eventId) return <ShowPicker onPick={(id) => navigation.setParams({ eventId: id })} />;
  return (
    <NewListing
      key={eventId}
      eventId={eventId}
      draft={draft}
      onChangeShow={(kept) => navigation.replaceParams(kept)}
    />
  );
}
