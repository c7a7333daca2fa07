import { Notice } from "@/components/Notice";
import { sellTexts } from "@/i18n/sell";
import { needsPixKey, TRANSFER_LOOKS, type TransferStage } from "@/lib/orders/transfer-stage";
import { useNavigation } from "@react-navigation/native";
import type { ComponentProps } from "react";

/** Where a payout or refund stands, with the way to the Pix key if that is what holds it up. */
export function TransferNotice(props: { stage: TransferStage } & ComponentProps<typeof Notice>) {
  const { stage, ...notice } = props;
  const t = sellTexts();
  const navigation = useNavigation();
  const fix = {
    label: stage === "key" ? t.addKey : t.checkKey,
    onPress: () => navigation.navigate("PayoutSettings"),
  };
  return (
    <Notice {...TRANSFER_LOOKS[stage]} action={needsPixKey(stage) ? fix : undefined} {...notice} />
  );
}
