import { Notice } from "@/components/Notice";
import { radii, spacing, tones } from "@/constants/theme";
import { formatDayTime } from "@/i18n/format";
import { purchaseTexts } from "@/i18n/purchase";
import { claimDeadline, type Order } from "@repasse/domain";
import { StyleSheet, View } from "react-native";
import { Complain } from "./Complain";

/** Until when a completed order can be claimed, and the way to do it. */
export function Protection({ order: { id, show }, canClaim }: { order: Order; canClaim: boolean }) {
  const t = purchaseTexts();
  const until = formatDayTime(claimDeadline(show), show.timeZone);
  return (
    <View style={styles.box}>
      <Notice tone="success" icon="shield" title={t.protectedUntil(until)}>
        {canClaim ? t.claim : t.claimLater(formatDayTime(show.startsAt, show.timeZone))}
      </Notice>
      {canClaim && <Complain kind="claim" orderId={id} style={styles.button} />}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { borderRadius: radii.control, backgroundColor: tones.success.ground },
  button: { marginHorizontal: spacing.md, marginBottom: spacing.md },
});
