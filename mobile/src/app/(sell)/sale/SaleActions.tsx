import { AskFirst } from "@/components/AskFirst";
import { OfflineNotice } from "@/components/OfflineNotice";
import { TextField } from "@/components/TextField";
import { salesTexts } from "@/i18n/sales";
import { api } from "@/lib/client";
import { useForm } from "@/lib/forms/useForm";
import { useWrite } from "@/lib/forms/useWrite";
import { afterMove } from "@/lib/orders/useOrder";
import { replySchema, type Order, type OrderStory } from "@repasse/domain";
import { Deliver } from "./Deliver";

function Withdraw({ orderId }: { orderId: string }) {
  const t = salesTexts();
  const write = useWrite(() => api.cancelOrder(orderId), afterMove);
  return (
    <AskFirst
      destructive
      variant="secondary"
      label={t.withdraw}
      write={write}
      question={t.withdrawQuestion}
    />
  );
}

function Reply({ orderId }: { orderId: string }) {
  const t = salesTexts();
  const form = useForm({
    schema: replySchema,
    initial: { text: "" },
    send: (input) => api.replyToOrder(orderId, input),
    ...afterMove,
  });
  return (
    <AskFirst label={t.reply} write={form} question={t.replyQuestion}>
      <TextField
        multiline
        label={t.replyText}
        {...form.field("text")}
        onSubmitEditing={undefined}
      />
    </AskFirst>
  );
}

export function SaleActions({ sale, story }: { sale: Order; story: OrderStory }) {
  const { actions, happened } = story;
  return (
    <>
      {actions.length > 0 && <OfflineNotice />}
      {actions.includes("deliver") && (
        <Deliver sale={sale} isUrged={happened !== "payment_returned"} />
      )}
      {actions.includes("withdraw") && <Withdraw orderId={sale.id} />}
      {actions.includes("reply") && <Reply orderId={sale.id} />}
    </>
  );
}
