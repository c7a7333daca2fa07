import { Spread } from "@/components/Spread";
import { Strong, Text } from "@/components/Text";
import { colors, radii, spacing } from "@/constants/theme";
import { money } from "@/i18n/format";
import { salesTexts } from "@/i18n/sales";
import { passesEarlyLimit } from "@repasse/domain";
import { StyleSheet, View } from "react-native";

interface Props {
  limitCents: number;
  paidCents: number;
  payoutCents: number;
}

/** Why a payout waits for the show, with how much of the limit is used. */
export function EarlyLimit({ limitCents, paidCents, payoutCents }: Props) {
  const t = salesTexts();
  const why = passesEarlyLimit(paidCents, payoutCents, limitCents)
    ? t.wouldReach(money(paidCents + payoutCents))
    : t.didNotFit;
  return (
    <View style={styles.block}>
      <Text variant="label" heading={2}>
        {t.whyItWaits}
      </Text>
      {limitCents === 0 ? (
        <Text color="muted">{t.noEarlyPayouts}</Text>
      ) : (
        <>
          <Text color="muted">{`${t.earlyLimit(money(limitCents))} ${why}`}</Text>
          <View aria-hidden style={styles.track}>
            <View style={[styles.used, { flex: Math.min(paidCents / limitCents, 1) }]} />
          </View>
          <Spread>
            <Text variant="caption" color="muted">
              <Strong color="purple">{money(paidCents)}</Strong> {t.paidEarly}
            </Text>
            <Text variant="caption" color="muted">
              {t.limit(money(limitCents))}
            </Text>
          </Spread>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  block: { gap: spacing.xs },
  track: {
    height: 8,
    flexDirection: "row",
    marginVertical: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.inactive,
  },
  used: { borderRadius: radii.pill, backgroundColor: colors.purple },
});
