import { Notice } from "@/components/Notice";
import { Strong } from "@/components/Text";
import { typography } from "@/constants/theme";
import { formatDayTime, money } from "@/i18n/format";
import { salesTexts } from "@/i18n/sales";
import { transferTexts } from "@/i18n/ticket-money";
import { TRANSFER_LOOKS } from "@/lib/orders/transfer-look";
import { useNavigation } from "@react-navigation/native";
import { wantsPixKey, type StagedTransfer } from "@repasse/domain";
import { Text as Span } from "react-native";
import { transferSentences } from "./sentences";

/** One payout or refund, with the way to the Pix key if that is what holds it up. */
export function TransferNotice(props: { transfer: StagedTransfer; timeZone: string }) {
  const { transfer, timeZone } = props;
  const { stage, kind, dueAt, endToEndId, debtCents } = transfer;
  const t = transferTexts();
  const navigation = useNavigation();
  const title = kind === "payout" ? t.payout[stage] : t.refundOf(money(transfer.amountCents));
  const fix = {
    label: stage === "needs_key" ? t.addKey : t.checkKey,
    onPress: () => navigation.navigate("PayoutSettings"),
  };

  return (
    <Notice
      {...TRANSFER_LOOKS[stage]}
      {...(debtCents > 0 && TRANSFER_LOOKS.failed)}
      title={debtCents > 0 ? salesTexts().owed(money(debtCents)) : title}
      action={wantsPixKey(stage) ? fix : undefined}
    >
      {dueAt && (stage === "show" || stage === "new_key") && (
        <Strong
          style={typography.subheading}
        >{`${t.due(formatDayTime(dueAt, timeZone))}\n`}</Strong>
      )}
      {transferSentences(transfer, timeZone)}
      {stage === "paid" && endToEndId && (
        <Span selectable style={typography.caption}>{`\n${t.reference(endToEndId)}`}</Span>
      )}
    </Notice>
  );
}
