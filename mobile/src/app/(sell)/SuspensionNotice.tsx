import { Notice } from "@/components/Notice";
import { sellTexts } from "@/i18n/sell";
import { ticketTexts } from "@/i18n/ticket";
import { useMe } from "@/lib/reads/useMe";
import { useNavigation } from "@react-navigation/native";

/** Draws nothing unless the user's account is suspended. */
export function SuspensionNotice() {
  const navigation = useNavigation();
  const support = { label: ticketTexts().support, onPress: () => navigation.navigate("Help") };
  return useMe().data?.suspended ? (
    <Notice tone="danger" icon="slash" action={support}>
      {sellTexts().suspended}
    </Notice>
  ) : null;
}
