import { AskFirst } from "@/components/AskFirst";
import { Fact } from "@/components/Fact";
import { Notice } from "@/components/Notice";
import { TextField } from "@/components/TextField";
import { salesTexts } from "@/i18n/sales";
import { api } from "@/lib/client";
import { useForm } from "@/lib/forms/useForm";
import { afterMove } from "@/lib/orders/useOrder";
import { deliverySchema, emailField, type Order } from "@repasse/domain";
import { Choices } from "../Choices";

const schema = deliverySchema.extend({ deliveryEmail: emailField });

/** Marks a sale as delivered. After a correction, the seller must say which address they used. */
export function Deliver({ sale, isUrged }: { sale: Order; isUrged: boolean }) {
  const t = salesTexts();
  const { formerDeliveryEmail: former } = sale;
  const current = sale.deliveryEmail ?? "";
  const form = useForm({
    schema,
    initial: { deliveryEmail: former ? "" : current, note: "" },
    send: (input) =>
      api.deliverOrder(sale.id, { ...input, alreadySent: input.deliveryEmail === former }),
    ...afterMove,
  });

  return (
    <AskFirst
      variant={isUrged ? "primary" : "secondary"}
      label={t.deliver}
      write={form}
      question={t.deliverQuestion}
    >
      {former ? (
        <>
          <Notice tone="info" icon="edit-2" title={t.corrected}>
            {t.formerEmail(former)}
          </Notice>
          <Choices
            label={t.sentTo}
            options={[current, former].map((address) => ({ id: address, name: address }))}
            value={form.values.deliveryEmail}
            invalid={"deliveryEmail" in form.errors}
            onChange={(address) => form.set("deliveryEmail", address)}
          />
        </>
      ) : (
        <Fact label={t.sentTo}>{current}</Fact>
      )}
      <TextField multiline label={t.note} {...form.field("note")} onSubmitEditing={undefined} />
    </AskFirst>
  );
}
