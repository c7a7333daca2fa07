import { useNavigation } from "@react-navigation/native";
import { needsClaimReference, type DeletionPreview } from "@repasse/domain";
import { StyleSheet, View } from "react-native";
import { Card } from "@/components/Card";
import { Divider } from "@/components/Divider";
import { Icon, type IconName } from "@/components/Icon";
import { Notice } from "@/components/Notice";
import { Strong, Text } from "@/components/Text";
import { colors, spacing } from "@/constants/theme";
import { deletionTexts } from "@/i18n/deletion";
import { money } from "@/i18n/format";
import { openSection } from "@/lib/navigation/screens";

function Points(props: { title: string; points: string[]; icon: IconName; color: string }) {
  return (
    <View style={styles.points}>
      <Text variant="subheading" heading={3} style={styles.title}>
        {props.title}
      </Text>
      {props.points.map((point) => (
        <View key={point} style={styles.point}>
          <View style={styles.icon}>
            <Icon name={props.icon} size={16} color={props.color} />
          </View>
          <Text style={styles.text}>{point}</Text>
        </View>
      ))}
    </View>
  );
}

/** All that deleting this account would do. */
export function Consequences({ preview }: { preview: DeletionPreview }) {
  const t = deletionTexts();
  const navigation = useNavigation();
  const { listings, holds, unpaidCents, mustClaimCents, mayBeOwedCents, ticketsAhead, debtCents } =
    preview;
  const checkKey = { label: t.checkPixKey, onPress: () => navigation.navigate("PayoutSettings") };
  const openWallet = { label: t.viewTickets, onPress: () => openSection("Wallet") };
  return (
    <View style={styles.all}>
      {unpaidCents > 0 && (
        <Notice
          tone="danger"
          icon="dollar-sign"
          title={t.owed(money(unpaidCents))}
          action={mustClaimCents > 0 ? checkKey : undefined}
        >
          {mustClaimCents > 0 ? t.willNotBeSent(money(mustClaimCents)) : t.refundUnderWay}
        </Notice>
      )}
      {mayBeOwedCents > 0 && (
        <Notice
          tone="danger"
          icon="dollar-sign"
          title={t.mayBeOwed(money(mayBeOwedCents))}
          action={openWallet}
        >
          {t.mayBeOwedWhy}
        </Notice>
      )}
      {ticketsAhead > 0 && (
        <Notice
          tone="warning"
          icon="shield-off"
          title={t.protectionEnds(ticketsAhead)}
          action={openWallet}
        >
          {t.protectionEndsHow}
        </Notice>
      )}
      {needsClaimReference(preview) && (
        <Notice icon="hash">
          {t.claimWith} <Strong>{preview.claimReference}</Strong>
        </Notice>
      )}
      {debtCents > 0 && (
        <Notice tone="warning" icon="alert-circle" title={t.debt(money(debtCents))}>
          {t.debtStays}
        </Notice>
      )}
      <Card outlined padding={0}>
        <Points title={t.erasedTitle} points={t.erased} icon="x" color={colors.red} />
        <Divider />
        <Points title={t.keptTitle} points={[t.kept]} icon="archive" color={colors.muted} />
      </Card>
      {listings > 0 && <Notice tone="warning" icon="tag" title={t.listingsGo(listings)} />}
      {holds > 0 && <Notice tone="warning" icon="clock" title={t.holdsGo(holds)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  all: { gap: spacing.md },
  points: { gap: spacing.xs, padding: spacing.md },
  title: { marginBottom: spacing.xs },
  point: { flexDirection: "row", gap: spacing.sm },
  icon: { paddingTop: 2 },
  text: { flex: 1 },
});
