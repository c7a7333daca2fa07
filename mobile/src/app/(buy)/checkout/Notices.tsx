import type { Order } from "@repasse/domain";
import { openSection } from "@/lib/navigation/screens";
import { Notice } from "@/components/Notice";
import { WriteNotice } from "@/components/WriteButton";
import { checkoutTexts } from "@/i18n/checkout";
import { commonTexts } from "@/i18n/common";
import { money } from "@/i18n/format";
import { walletTexts } from "@/i18n/wallet";
import type { Terms } from "../OrderTotal";
import type { Checkout } from "./useCheckout";

export function ChangeNotice({ accepted, offered }: { accepted: Terms; offered: Terms }) {
  const t = checkoutTexts();
  const sentences = [
    offered.unitPriceCents !== accepted.unitPriceCents &&
      t.newPrice(money(accepted.unitPriceCents), money(offered.unitPriceCents)),
    offered.qty < accepted.qty && t.fewerLeft(offered.qty, accepted.qty),
    t.notCharged,
  ];
  return (
    <Notice alert tone="warning" icon="alert-triangle" title={t.changed}>
      {sentences.filter(Boolean).join(" ")}
    </Notice>
  );
}

export function HoldNotice({ hold, onResume }: { hold: Order; onResume: () => void }) {
  return (
    <Notice
      tone="warning"
      icon="clock"
      title={checkoutTexts().alreadyHeld(commonTexts().tickets(hold.qty))}
      action={{ label: walletTexts().resume, onPress: onResume }}
    />
  );
}

/** Why Pay failed, or can't be tapped now. */
export function PayNotice({ checkout }: { checkout: Checkout }) {
  const t = checkoutTexts();
  const { form, isUnanswered, hasTooManyHolds } = checkout;
  if (form.offline || !form.error) return <WriteNotice write={form} />;
  if (isUnanswered) {
    return (
      <Notice alert tone="warning" icon="alert-circle" title={t.noReply}>
        {t.noReplyHint}
      </Notice>
    );
  }
  const openWallet = { label: t.openWallet, onPress: () => openSection("Wallet") };
  return (
    <Notice
      alert
      tone="danger"
      icon="alert-circle"
      action={hasTooManyHolds ? openWallet : undefined}
    >
      {form.error}
    </Notice>
  );
}
