import { CLAIM_WINDOW, HOUR, REPORT_WINDOW } from "@repasse/domain";
import { StyleSheet, View } from "react-native";
import { Card } from "@/components/Card";
import { IconLine } from "@/components/IconLine";
import { LegalLinks } from "@/components/LegalLinks";
import { Strong } from "@/components/Text";
import { spacing } from "@/constants/theme";
import { checkoutTexts } from "@/i18n/checkout";

export function Guarantee({ sending }: { sending: string }) {
  const t = checkoutTexts();
  const points = [
    t.sentOrRefund(sending),
    t.report(REPORT_WINDOW / HOUR),
    t.claim(CLAIM_WINDOW / HOUR),
  ];
  return (
    <Card style={styles.card}>
      <IconLine icon="shield" color="green" variant="label" heading={2}>
        {t.guarantee}
      </IconLine>
      {points.map(([before, stressed, after]) => (
        <IconLine key={stressed} icon="check" iconColor="green">
          {before}
          <Strong>{stressed}</Strong>
          {after}
        </IconLine>
      ))}
      <View style={styles.links}>
        <LegalLinks />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  links: { marginTop: -spacing.xs, marginBottom: -spacing.md },
});
