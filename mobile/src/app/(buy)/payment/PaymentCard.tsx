import { SECOND } from "@repasse/domain";
import { useEffect, useState } from "react";
import { Card } from "@/components/Card";
import { useFootInset } from "@/components/Screen";
import { ScreenTitle } from "@/components/ScreenTitle";
import { EmptyState } from "@/components/States";
import { checkoutTexts } from "@/i18n/checkout";
import { commonTexts } from "@/i18n/common";
import { useInForeground, useOffline } from "@/stores/connection";
import { pageAddress } from "./addresses";
import { PaymentFrame } from "./PaymentFrame";

const RETRY_PAUSE = 2 * SECOND;

/** The payment page. Once loaded it stays, offline too, since its code can still be paid. */
export function PaymentCard({
  paymentUrl,
  onReturn,
}: {
  paymentUrl: string;
  onReturn: () => void;
}) {
  const t = checkoutTexts();
  const marginBottom = useFootInset();
  const offline = useOffline();
  const inForeground = useInForeground();
  const [hasFailed, setFailed] = useState(offline);
  const [retries, setRetries] = useState(0);

  useEffect(() => {
    if (!hasFailed || offline || !inForeground) return;
    const timer = setTimeout(() => {
      setRetries(retries + 1);
      setFailed(false);
    }, retries * RETRY_PAUSE);
    return () => clearTimeout(timer);
  }, [hasFailed, offline, inForeground, retries]);

  if (hasFailed) {
    return (
      <>
        <ScreenTitle title={commonTexts().screens.Payment} />
        <EmptyState
          icon="wifi-off"
          tone="warning"
          title={t.pageFailed}
          message={t.pageFailedHint}
          action={{ label: commonTexts().retry, onPress: () => setFailed(false) }}
        />
      </>
    );
  }
  return (
    <Card padding={0} style={{ flex: 1, marginBottom }}>
      <PaymentFrame
        url={pageAddress(paymentUrl)}
        onReturn={onReturn}
        onFail={() => setFailed(true)}
      />
    </Card>
  );
}
