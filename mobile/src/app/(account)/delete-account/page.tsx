import { StyleSheet, View } from "react-native";
import type { ScreenProps } from "@/lib/navigation/screens";
import { Button } from "@/components/Button";
import { Icon } from "@/components/Icon";
import { Loaded } from "@/components/Loaded";
import { Screen } from "@/components/Screen";
import { Sheet } from "@/components/Sheet";
import { TextField } from "@/components/TextField";
import { WriteButton } from "@/components/WriteButton";
import { colors, spacing } from "@/constants/theme";
import { commonTexts } from "@/i18n/common";
import { deletionTexts } from "@/i18n/deletion";
import { useMe } from "@/lib/reads/useMe";
import { useAnnouncement } from "@/lib/device/useAnnouncement";
import { SheetHeading } from "../SheetHeading";
import { BlockerCard } from "./BlockerCard";
import { Consequences } from "./Consequences";
import { useDeletion } from "./useDeletion";

export default function DeleteAccountPage({ navigation }: ScreenProps<"DeleteAccount">) {
  const t = deletionTexts();
  const title = commonTexts().screens.DeleteAccount;
  const email = useMe().data?.email;
  const { preview, typed, setTyped, isTyped, canDelete, write } = useDeletion();
  const blockers = preview.data?.blockers ?? [];
  const isBlocked = blockers.length > 0;
  const toSettle = (preview.data?.hasMoreBlockers ? t.moreToSettle : t.toSettle)(blockers.length);
  useAnnouncement(isBlocked && toSettle);

  return (
    <Screen dark title={title} subtitle={email} read={preview}>
      <Sheet>
        <Loaded read={preview}>
          {(allowed) =>
            isBlocked ? (
              <>
                <SheetHeading icon="lock" tone="warning" title={toSettle} detail={t.thenDelete} />
                <View style={styles.blockers}>
                  {blockers.map((blocker) => (
                    <BlockerCard key={blocker.orderId} blocker={blocker} />
                  ))}
                </View>
              </>
            ) : (
              <>
                <SheetHeading
                  icon="alert-triangle"
                  tone="danger"
                  title={t.final}
                  detail={t.nothingOpen}
                />
                <Consequences preview={allowed} />
                <TextField
                  label={t.typeToConfirm(t.word)}
                  kind="code"
                  autoCapitalize="characters"
                  autoComplete="off"
                  value={typed}
                  onChangeText={setTyped}
                  trailing={isTyped && <Icon name="check" color={colors.green} />}
                />
              </>
            )
          }
        </Loaded>
        <View style={styles.actions}>
          <WriteButton
            write={write}
            variant="danger"
            icon={isBlocked ? "lock" : "trash-2"}
            label={title}
            disabled={isBlocked || !canDelete}
          />
          <Button
            variant="secondary"
            label={t.keep}
            disabled={write.busy}
            onPress={navigation.goBack}
          />
        </View>
      </Sheet>
    </Screen>
  );
}

const styles = StyleSheet.create({
  blockers: { gap: spacing.md },
  actions: { marginTop: "auto", gap: spacing.sm },
});
