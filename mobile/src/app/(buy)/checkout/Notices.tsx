import { MINUTE, SECOND } from "@repasse/domain";
import { openSection } from "@/lib/navigation/screens";
import { Notice } from "@/components/Notice";
import { WriteNotice } from "@/components/WriteButton";
import { checkoutTexts } from "@/i18n/checkout";
import { money } from "@/i18n/format";
import { isRefusal } from "@/lib/api/failures";
import type { Checkout, FullTerms } from "./useCheckout";

export function ChangeNotice(props: { accepted: FullTerms; offered: FullTerms; sending: string }) {
  const { accepted, offered, sending } = props;
  const t = checkoutTexts();
  const sentences = [
    offered.unitPriceCents !== accepted.unitPriceCents &&
      t.newPrice(money(accepted.unitPriceCents), money(offered.unitPriceCents)),
    offered.qty < accepted.qty && t.fewerLeft(offered.qty, accepted.qty),
    offered.delivery !== accepted.delivery && t.newDelivery(sending),
    t.notCharged,
  ];
  return (
    <Notice alert tone="warning" icon="alert-triangle" title={t.changed}>
      {sentences.filter(Boolean).join(" ")}
    </Notice>
  );
}

/** Why Pay failed, or can't be tapped now. */
export function PayNotice({ checkout }: { checkout: Checkout }) {
  const t = checkoutTexts();
  const { form, isUnanswered, failure } = checkout;
  if (form.offline || !form.error) return <WriteNotice write={form} />;
  if (isUnanswered) {
    return (
      <Notice alert tone="warning" icon="alert-circle" title={t.noReply}>
        {t.noReplyHint}
      </Notice>
    );
  }
  const waitSeconds = isRefusal(failure, "hold_cooldown") && failure.details.retryAfterSeconds;
  const hasTooManyHolds = isRefusal(failure, "too_many_holds");
  const openWallet = { label: t.openWallet, onPress: () => openSection("Wallet") };
  return (
    <Notice
      alert
      tone="danger"
      icon="alert-circle"
      action={hasTooManyHolds ? openWallet : undefined}
    >
      {waitSeconds ? t.cooldown(Math.ceil((waitSeconds * SECOND) / MINUTE)) : form.error}
    </Notice>
  );
}
