import type { ScreenProps } from "@/lib/navigation/screens";
import { EditListing } from "./EditListing";
import { NewListing } from "./NewListing";
import { ShowPicker } from "./ShowPicker";

export default function ListingEditorPage({ route, navigation }: ScreenProps<"ListingEditor">) {
  const { listingId, eventId } = route.params ?? {};
  const chooseShow = (id?: string) => navigation.setParams({ eventId: id });

  if (listingId) return <EditListing key={listingId} listingId={listingId} />;
  if (!eventId) return <ShowPicker onPick={chooseShow} />;
  return <NewListing key={eventId} eventId={eventId} onChangeShow={() => chooseShow()} />;
}
