import { Button } from "@/components/Button";
import { Text } from "@/components/Text";
import { colors, spacing } from "@/constants/theme";
import { ticketTexts } from "@/i18n/ticket";
import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";

/** The foot of a ticket or a sale: the way to support, and the id to quote there. */
export function OrderSupport({ orderId, smallPrint }: { orderId: string; smallPrint?: string }) {
  const t = ticketTexts();
  const navigation = useNavigation();
  return (
    <View style={styles.foot}>
      <Button
        small
        variant="link"
        icon="message-circle"
        label={t.support}
        onPress={() => navigation.navigate("Help", { orderId })}
      />
      <View style={styles.smallPrint}>
        {smallPrint ? (
          <Text variant="caption" color="muted" center>
            {smallPrint}
          </Text>
        ) : null}
        <Text variant="caption" color="muted" center selectable>
          {t.reference(orderId)}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  foot: { gap: spacing.xs, marginTop: -spacing.xs },
  smallPrint: { paddingTop: spacing.md, borderTopWidth: 1, borderColor: colors.divider },
});
