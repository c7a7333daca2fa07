import { Notice } from "@/components/Notice";
import { sellTexts } from "@/i18n/sell";
import { transferTexts } from "@/i18n/ticket-money";
import { queries } from "@/lib/reads/queries";
import { useRead } from "@/lib/reads/useRead";
import { useNavigation } from "@react-navigation/native";

/** Leads to Payout Settings while there is no key, or the bank is refusing it. */
export function PixKeyNotice() {
  const t = { ...sellTexts(), ...transferTexts() };
  const navigation = useNavigation();
  const settings = useRead(queries.payoutSettings()).data;
  const onPress = () => navigation.navigate("PayoutSettings");
  if (settings?.hasRefusedTransfer) {
    return (
      <Notice tone="danger" icon="alert-triangle" action={{ label: t.checkKey, onPress }}>
        {t.transferRefused}
      </Notice>
    );
  }
  return settings?.pixKey === null ? (
    <Notice tone="warning" icon="key" action={{ label: t.addKey, onPress }}>
      {t.keyMissing}
    </Notice>
  ) : null;
}
