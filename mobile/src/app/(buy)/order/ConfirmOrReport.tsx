import { AskFirst } from "@/components/AskFirst";
import { spacing } from "@/constants/theme";
import { purchaseActionTexts } from "@/i18n/purchase-actions";
import { api } from "@/lib/client";
import { useWrite } from "@/lib/forms/useWrite";
import { afterMove } from "@/lib/orders/useOrder";
import { StyleSheet, View } from "react-native";
import { Complain } from "./Complain";

export function ConfirmOrReport({ orderId }: { orderId: string }) {
  const t = purchaseActionTexts();
  const confirm = useWrite(() => api.confirmOrder(orderId), afterMove);
  return (
    <View style={styles.buttons}>
      <Complain kind="report" orderId={orderId} style={styles.button} />
      <AskFirst
        small
        label={t.confirm}
        style={styles.button}
        write={confirm}
        question={t.confirmQuestion}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: "row", flexWrap: "wrap-reverse", gap: spacing.sm },
  button: { flexGrow: 1, maxWidth: "100%" },
});
