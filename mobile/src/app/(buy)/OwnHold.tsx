import type { Order } from "@repasse/domain";
import { StyleSheet, View } from "react-native";
import { Button } from "@/components/Button";
import { Countdown } from "@/components/Countdown";
import { Icon } from "@/components/Icon";
import { Text } from "@/components/Text";
import { colors, radii, spacing, tones } from "@/constants/theme";
import { eventTexts } from "@/i18n/browsing";
import { money } from "@/i18n/format";
import { useOffline } from "@/stores/connection";
import { showDay } from "./show-day";

/** Tickets that the buyer has reserved and not yet paid for, with the way back to their payment. */
export function OwnHold({ hold, onResume }: { hold: Order; onResume: () => void }) {
  const t = eventTexts();
  const offline = useOffline();
  const { sectorName, startsAt, timeZone } = hold.show;
  return (
    <View style={styles.hold}>
      <Icon name="clock" color={colors.amber} />
      <View accessible style={styles.words}>
        <Text variant="label" color="amber">
          {t.yourHold} <Countdown variant="label" until={hold.reservedUntil} /> {t.leftToPay}
        </Text>
        <Text variant="caption" color="amber">
          {`${hold.qty} × ${sectorName} · ${showDay(startsAt, timeZone)} · ${money(hold.totalCents)}`}
        </Text>
      </View>
      <Button
        small
        label={t.resume}
        accessibilityLabel={t.resumePayment}
        disabled={offline}
        onPress={onResume}
        style={styles.resume}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  hold: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    gap: spacing.sm,
    padding: spacing.sm,
    paddingLeft: spacing.md,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.sectorOnOffer,
    backgroundColor: tones.warning.ground,
  },
  words: { flexGrow: 1000, flexBasis: 130 },
  resume: { flexGrow: 1 },
});
