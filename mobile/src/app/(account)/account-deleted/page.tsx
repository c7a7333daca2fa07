import { needsClaimReference } from "@repasse/domain";
import { StyleSheet } from "react-native";
import { openSection, type Farewell, type ScreenProps } from "@/lib/navigation/screens";
import { Button } from "@/components/Button";
import { Screen } from "@/components/Screen";
import { Sheet } from "@/components/Sheet";
import { Text } from "@/components/Text";
import { commonTexts } from "@/i18n/common";
import { deletionTexts } from "@/i18n/deletion";
import { money } from "@/i18n/format";
import { Reference } from "../Reference";
import { SheetHeading } from "../SheetHeading";

function Claim({ unpaidCents, mustClaimCents, mayBeOwedCents, claimReference }: Farewell) {
  const t = deletionTexts();
  const returningCents = unpaidCents - mustClaimCents;
  const lines = [
    mustClaimCents > 0 && t.claimIt(money(mustClaimCents)),
    returningCents > 0 && t.claimIfMissing(money(returningCents)),
    mayBeOwedCents > 0 && t.claimCancelled(money(mayBeOwedCents)),
  ].filter(Boolean);
  return (
    <Reference value={claimReference}>
      <Text variant="subheading" heading={3}>
        {unpaidCents > 0 ? t.owed(money(unpaidCents)) : t.keepReference}
      </Text>
      <Text>{[...(lines.length > 0 ? lines : [t.claimIfCancelled]), t.saveIt].join(" ")}</Text>
    </Reference>
  );
}

export default function AccountDeletedPage({ route }: ScreenProps<"AccountDeleted">) {
  const t = deletionTexts();
  const farewell = route.params;

  return (
    <Screen dark leading="close" shortcuts="help" title={commonTexts().screens.DeleteAccount}>
      <Sheet>
        {farewell.isConfirmed ? (
          <SheetHeading icon="check" tone="success" title={t.deleted} />
        ) : (
          <SheetHeading icon="help-circle" tone="warning" title={t.unconfirmed} />
        )}
        <Text>{farewell.isConfirmed ? t.deletedDetail : t.unconfirmedDetail}</Text>
        {needsClaimReference(farewell) && <Claim {...farewell} />}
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
  done: { marginTop: "auto" },
});
