import { TransferNotice } from "@/components/TransferNotice";
import { sellTexts } from "@/i18n/sell";
import { useMe } from "@/lib/reads/useMe";

/** Leads to Payout Settings while there is no key, or a payment to it has failed. */
export function PixKeyNotice() {
  const t = sellTexts();
  const me = useMe().data;
  if (me?.hasFailedTransfer) {
    return <TransferNotice stage="failed">{t.transferFailed}</TransferNotice>;
  }
  return me?.pixKey === null ? (
    <TransferNotice stage="key" tone="warning">
      {t.keyMissing}
    </TransferNotice>
  ) : null;
}
