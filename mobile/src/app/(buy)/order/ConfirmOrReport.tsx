import { AskFirst } from "@/components/AskFirst";
import { Deadline } from "@/components/Deadline";
import { OfflineNotice } from "@/components/OfflineNotice";
import { Text } from "@/components/Text";
import { TextField } from "@/components/TextField";
import { spacing } from "@/constants/theme";
import { purchaseTexts } from "@/i18n/purchase";
import { ticketTexts } from "@/i18n/ticket";
import { afterMove } from "@/lib/orders/useOrder";
import { api } from "@/lib/client";
import { useForm } from "@/lib/forms/useForm";
import { useWrite } from "@/lib/forms/useWrite";
import { useHasPassed } from "@/stores/clock";
import { reportDeadline, reportSchema, type Order } from "@repasse/domain";
import { StyleSheet, View } from "react-native";

export function ConfirmOrReport({ order }: { order: Order }) {
  const t = { ...ticketTexts(), ...purchaseTexts() };
  const deadline = order.deliveredAt ? reportDeadline(order.deliveredAt) : null;
  const isClosed = useHasPassed(deadline);
  const confirm = useWrite(() => api.confirmOrder(order.id), afterMove);
  const report = useForm({
    schema: reportSchema,
    initial: { reason: "" },
    send: (input) => api.reportOrder(order.id, input),
    ...afterMove,
  });

  if (isClosed || !deadline) {
    return (
      <Text color="muted" center>
        {t.reportClosed}
      </Text>
    );
  }
  return (
    <>
      <OfflineNotice />
      <View style={styles.buttons}>
        <AskFirst
          small
          variant="secondary"
          label={t.report}
          style={styles.button}
          write={report}
          question={t.reportQuestion}
        >
          <TextField
            multiline
            label={t.reportReason}
            {...report.field("reason")}
            onSubmitEditing={undefined}
          />
        </AskFirst>
        <AskFirst
          small
          label={t.confirm}
          style={styles.button}
          write={confirm}
          question={t.confirmQuestion}
        />
      </View>
      <Deadline words={t.reportBy} at={deadline} timeZone={order.show.timeZone} />
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: "row", flexWrap: "wrap-reverse", gap: spacing.sm },
  button: { flexGrow: 1, maxWidth: "100%" },
});
