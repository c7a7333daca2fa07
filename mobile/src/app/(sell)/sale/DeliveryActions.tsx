import { AskFirst } from "@/components/AskFirst";
import { Deadline } from "@/components/Deadline";
import { OfflineNotice } from "@/components/OfflineNotice";
import { TextField } from "@/components/TextField";
import { salesTexts } from "@/i18n/sales";
import { afterMove } from "@/lib/orders/useOrder";
import { api } from "@/lib/client";
import { useForm } from "@/lib/forms/useForm";
import { useWrite } from "@/lib/forms/useWrite";
import { useHasPassed } from "@/stores/clock";
import { deliverySchema, undeliveredDeadline, type Order } from "@repasse/domain";

export function DeliveryActions({ sale: { id, show } }: { sale: Order }) {
  const t = salesTexts();
  const hasStarted = useHasPassed(show.startsAt);
  const withdraw = useWrite(() => api.cancelOrder(id), afterMove);
  const deliver = useForm({
    schema: deliverySchema,
    initial: { note: "" },
    send: (input) => api.deliverOrder(id, input),
    ...afterMove,
  });

  return (
    <>
      <Deadline
        words={hasStarted ? t.refundedAt : t.sendBy}
        at={hasStarted ? undeliveredDeadline(show.startsAt) : new Date(show.startsAt)}
        timeZone={show.timeZone}
      />
      <OfflineNotice />
      <AskFirst label={t.deliver} write={deliver} question={t.deliverQuestion}>
        <TextField
          multiline
          label={t.note}
          {...deliver.field("note")}
          onSubmitEditing={undefined}
        />
      </AskFirst>
      <AskFirst
        destructive
        variant="secondary"
        label={t.withdraw}
        write={withdraw}
        question={t.withdrawQuestion}
      />
    </>
  );
}
