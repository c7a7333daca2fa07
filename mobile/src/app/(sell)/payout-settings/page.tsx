import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { Dialog } from "@/components/Dialog";
import { Fact } from "@/components/Fact";
import { Loaded } from "@/components/Loaded";
import { Notice } from "@/components/Notice";
import { Screen } from "@/components/Screen";
import { TextField } from "@/components/TextField";
import { WriteNotice } from "@/components/WriteButton";
import { spacing } from "@/constants/theme";
import { commonTexts } from "@/i18n/common";
import { sellTexts } from "@/i18n/sell";
import { queries } from "@/lib/reads/queries";
import { useMe } from "@/lib/reads/useMe";
import { useRead } from "@/lib/reads/useRead";
import { useNow } from "@/stores/clock";
import { HOUR, MINUTE, PIX_KEY_TYPES, timeBetween, type PayoutSettings } from "@repasse/domain";
import { StyleSheet, View } from "react-native";
import { Choices } from "../Choices";
import { formatPixKey, PixKeyField } from "./PixKeyField";
import { usePixKeyForm } from "./usePixKeyForm";

const OWN_KEYS = ["email", "phone"] as const;

function KeyWarnings({ saved }: { saved: PayoutSettings }) {
  const t = sellTexts();
  const now = useNow(MINUTE);
  const hoursHeld = Math.ceil(timeBetween(now, saved.pixKeyHeldUntil ?? now) / HOUR);
  return (
    <>
      {saved.hasRefusedTransfer && (
        <Notice tone="danger" icon="alert-triangle">
          {t.transferRefused}
        </Notice>
      )}
      {hoursHeld > 0 && (
        <Notice tone="warning" icon="clock">
          {t.keyWaits(`${hoursHeld} h`)}
        </Notice>
      )}
    </>
  );
}

function PixKeyForm({ saved }: { saved: PayoutSettings }) {
  const t = sellTexts();
  const me = useMe().data;
  const { form, savedKey, toConfirm, chooseType, fillWith, review, closeReview } =
    usePixKeyForm(saved);

  return (
    <Card style={styles.form}>
      <KeyWarnings saved={saved} />
      {saved.pixKeyType && (
        <Fact label={`${t.currentKey} · ${t.keyTypes[saved.pixKeyType]}`}>{savedKey}</Fact>
      )}
      <Choices
        label={t.keyType}
        options={PIX_KEY_TYPES.map((id) => ({ id, name: t.keyTypes[id] }))}
        value={form.values.pixKeyType}
        onChange={chooseType}
      />
      <View>
        <PixKeyField type={form.values.pixKeyType} label={t.key} {...form.field("pixKey")} />
        {me && (
          <View style={styles.own}>
            {OWN_KEYS.map((type) => (
              <Button
                key={type}
                small
                variant="link"
                label={t.useOwn[type]}
                onPress={() => fillWith(type, me[type])}
                style={styles.ownKey}
              />
            ))}
          </View>
        )}
      </View>
      <TextField
        kind="password"
        label={t.password}
        hint={t.passwordHint}
        {...form.field("currentPassword")}
        onSubmitEditing={review}
      />
      {!toConfirm && <WriteNotice write={form} />}
      <Button label={t.saveKey} disabled={form.offline} onPress={review} />
      {toConfirm && (
        <Dialog
          visible
          title={t.keyQuestion.title}
          message={t.keyQuestion.message}
          confirm={{ label: t.keyQuestion.yes, write: form }}
          cancelLabel={t.keyQuestion.no}
          onClose={closeReview}
        >
          <Fact label={t.keyTypes[toConfirm.pixKeyType]}>
            {formatPixKey(toConfirm.pixKeyType, toConfirm.pixKey)}
          </Fact>
        </Dialog>
      )}
    </Card>
  );
}

export default function PayoutSettingsPage() {
  const read = useRead(queries.payoutSettings());
  return (
    <Screen
      title={commonTexts().screens.PayoutSettings}
      subtitle={sellTexts().keyIntro}
      read={read}
    >
      <Loaded read={read}>{(saved) => <PixKeyForm saved={saved} />}</Loaded>
    </Screen>
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing.lg },
  own: { flexDirection: "row", flexWrap: "wrap", columnGap: spacing.lg },
  ownKey: { maxWidth: "100%", paddingHorizontal: 0 },
});
