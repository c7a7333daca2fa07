import { Button } from "@/components/Button";
import { Countdown } from "@/components/Countdown";
import { Icon } from "@/components/Icon";
import { Text } from "@/components/Text";
import { colors, spacing } from "@/constants/theme";
import { walletTexts } from "@/i18n/wallet";
import { useOffline } from "@/stores/connection";
import { useNavigation } from "@react-navigation/native";
import type { Order } from "@repasse/domain";
import { StyleSheet, View } from "react-native";

/** The time left to pay for a hold that can still be paid, and the way back to its payment page. */
export function HoldActions({ order }: { order: Order }) {
  const t = walletTexts();
  const navigation = useNavigation();
  const offline = useOffline();

  return (
    <View style={styles.row}>
      <View style={styles.clock}>
        <Icon name="clock" color={colors.amber} />
        <Text color="amber" style={styles.words}>
          <Countdown until={order.reservedUntil} /> {t.leftToPay}
        </Text>
      </View>
      <Button
        small
        label={t.resume}
        disabled={offline}
        onPress={() => navigation.navigate("Payment", { orderId: order.id })}
        style={styles.resume}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: spacing.sm },
  clock: {
    flexGrow: 1000,
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
  },
  words: { flexShrink: 1, lineHeight: 24 },
  resume: { flexGrow: 1 },
});
