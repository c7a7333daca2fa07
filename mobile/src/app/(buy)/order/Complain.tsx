import { AskFirst } from "@/components/AskFirst";
import type { ButtonProps } from "@/components/Button";
import { TextField } from "@/components/TextField";
import { purchaseActionTexts } from "@/i18n/purchase-actions";
import { api } from "@/lib/client";
import { useForm } from "@/lib/forms/useForm";
import { afterMove } from "@/lib/orders/useOrder";
import { reportSchema } from "@repasse/domain";

interface Props extends Pick<ButtonProps, "style"> {
  /** A report comes before the order completes, and a claim after. */
  kind: "report" | "claim";
  orderId: string;
}

export function Complain({ kind, orderId, style }: Props) {
  const t = purchaseActionTexts();
  const form = useForm({
    schema: reportSchema,
    initial: { reason: "" },
    send: (input) => api[`${kind}Order`](orderId, input),
    ...afterMove,
  });
  return (
    <AskFirst
      small
      variant="secondary"
      label={t[kind]}
      style={style}
      write={form}
      question={t[`${kind}Question`]}
    >
      <TextField multiline label={t.reason} {...form.field("reason")} onSubmitEditing={undefined} />
    </AskFirst>
  );
}
