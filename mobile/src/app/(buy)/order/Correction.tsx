import { Button } from "@/components/Button";
import { Dialog } from "@/components/Dialog";
import { EmailField } from "@/components/EmailField";
import { TextField } from "@/components/TextField";
import { commonTexts } from "@/i18n/common";
import { purchaseActionTexts } from "@/i18n/purchase-actions";
import { api } from "@/lib/client";
import { useForm } from "@/lib/forms/useForm";
import { afterMove } from "@/lib/orders/useOrder";
import { useOffline } from "@/stores/connection";
import { showToast } from "@/stores/toast";
import { correctionSchema, type Order } from "@repasse/domain";
import { useState } from "react";

interface Props {
  order: Order;
  /** False once the e-mail has been corrected, which leaves only the note. */
  withEmail: boolean;
}

function CorrectionDialog({ order, withEmail, onClose }: Props & { onClose(): void }) {
  const t = purchaseActionTexts();
  const form = useForm({
    schema: correctionSchema,
    initial: {
      deliveryEmail: order.deliveryEmail ?? "",
      buyerNote: order.buyerNote ?? "",
      currentPassword: "",
    },
    send: (input) => api.correctOrder(order.id, input),
    ...afterMove,
    onDone(corrected) {
      afterMove.onDone?.(corrected);
      showToast(t.corrected);
      onClose();
    },
  });

  return (
    <Dialog
      visible
      title={withEmail ? t.correctEmail : t.editNote}
      message={withEmail ? t.correctEmailMessage : undefined}
      confirm={{ label: commonTexts().save, write: form }}
      onClose={onClose}
    >
      {withEmail && <EmailField label={t.email} {...form.field("deliveryEmail")} />}
      <TextField label={t.note} {...form.field("buyerNote")} />
      <TextField kind="password" label={t.password} {...form.field("currentPassword")} />
    </Dialog>
  );
}

/** Changes where a paid order's tickets go, and in whose name. */
export function Correction(props: Props) {
  const t = purchaseActionTexts();
  const offline = useOffline();
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Button
        small
        variant="tint"
        icon="edit-2"
        label={props.withEmail ? t.correctEmail : t.editNote}
        disabled={offline}
        onPress={() => setOpen(true)}
      />
      {isOpen && <CorrectionDialog {...props} onClose={() => setOpen(false)} />}
    </>
  );
}
