import { Button } from "@/components/Button";
import { WriteButton } from "@/components/WriteButton";
import { purchaseActionTexts } from "@/i18n/purchase-actions";
import { api } from "@/lib/client";
import { useWrite } from "@/lib/forms/useWrite";
import { useNavigation } from "@react-navigation/native";
import type { Order } from "@repasse/domain";

/** Back to the same listing. A hold that can't be paid is given up first, to free its tickets. */
export function OrderAgain({ order }: { order: Order }) {
  const { id, status, eventId, dateId, listingId } = order;
  const label = purchaseActionTexts().orderAgain;
  const navigation = useNavigation();
  const openListing = () => navigation.navigate("Event", { eventId, dateId, listingId });
  const giveUp = useWrite(() => api.cancelOrder(id), { onDone: openListing });

  return status === "reserved" ? (
    <WriteButton label={label} write={giveUp} />
  ) : (
    <Button label={label} onPress={openListing} />
  );
}
