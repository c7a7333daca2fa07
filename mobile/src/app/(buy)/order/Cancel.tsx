import { AskFirst } from "@/components/AskFirst";
import { purchaseActionTexts } from "@/i18n/purchase-actions";
import { walletTexts } from "@/i18n/wallet";
import { api } from "@/lib/client";
import { useWrite } from "@/lib/forms/useWrite";
import { afterMove } from "@/lib/orders/useOrder";
import type { MoveCause } from "@repasse/domain";

/** Gives up a hold, or cancels a paid order for the cause that allows it. */
export function Cancel({ orderId, cause }: { orderId: string; cause: MoveCause | null }) {
  const t = { ...walletTexts(), ...purchaseActionTexts() };
  const write = useWrite(() => api.cancelOrder(orderId), afterMove);
  const isHold = cause === "hold_given_up";
  const paidQuestion = cause === "seller_late" ? t.cancelLateQuestion : t.cancelQuestion;
  return (
    <AskFirst
      small
      destructive
      variant={isHold ? "link" : "secondary"}
      label={isHold ? t.giveUp : t.cancel}
      write={write}
      question={isHold ? t.giveUpQuestion : paidQuestion}
    />
  );
}
