import { setStringAsync } from "expo-clipboard";
import { StyleSheet } from "react-native";
import { openSection, type Farewell, type ScreenProps } from "@/lib/navigation/screens";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { Screen } from "@/components/Screen";
import { Sheet } from "@/components/Sheet";
import { Text } from "@/components/Text";
import { spacing } from "@/constants/theme";
import { commonTexts } from "@/i18n/common";
import { deletionTexts } from "@/i18n/deletion";
import { money } from "@/i18n/format";
import { showToast } from "@/stores/toast";
import { SupportButton } from "../SupportButton";
import { Verdict } from "../Verdict";

function Claim({ unpaidCents, claimReference }: Farewell) {
  const t = deletionTexts();
  async function copy() {
    if (await setStringAsync(claimReference)) showToast(t.copied);
  }
  return (
    <Card outlined style={styles.claim}>
      <Text variant="subheading" heading={3}>
        {t.owed(money(unpaidCents))}
      </Text>
      <Text>{t.claimHow}</Text>
      <Text variant="heading" color="purple" center selectable>
        {claimReference}
      </Text>
      <Button variant="tint" icon="copy" label={t.copyReference} onPress={copy} />
      <SupportButton />
    </Card>
  );
}

export default function AccountDeletedPage({ route }: ScreenProps<"AccountDeleted">) {
  const t = deletionTexts();
  const farewell = route.params;

  return (
    <Screen dark leading="close" shortcuts="help" title={commonTexts().screens.DeleteAccount}>
      <Sheet>
        {farewell.isConfirmed ? (
          <Verdict icon="check" tone="success" title={t.deleted} />
        ) : (
          <Verdict icon="help-circle" tone="warning" title={t.unconfirmed} />
        )}
        <Text>{farewell.isConfirmed ? t.deletedDetail : t.unconfirmedDetail}</Text>
        {farewell.unpaidCents > 0 && <Claim {...farewell} />}
        <Button
          variant="brand"
          label={t.done}
          onPress={() => openSection("Home")}
          style={styles.done}
        />
      </Sheet>
    </Screen>
  );
}

const styles = StyleSheet.create({
  claim: { gap: spacing.md },
  done: { marginTop: "auto" },
});
