import { AskFirst } from "@/components/AskFirst";
import { OfflineNotice } from "@/components/OfflineNotice";
import { walletTexts } from "@/i18n/wallet";
import { afterMove } from "@/lib/orders/useOrder";
import { api } from "@/lib/client";
import { useWrite } from "@/lib/forms/useWrite";

export function GiveUp({ orderId }: { orderId: string }) {
  const t = walletTexts();
  const write = useWrite(() => api.cancelOrder(orderId), afterMove);
  return (
    <>
      <AskFirst
        small
        destructive
        variant="link"
        label={t.giveUp}
        write={write}
        question={t.giveUpQuestion}
      />
      <OfflineNotice />
    </>
  );
}
