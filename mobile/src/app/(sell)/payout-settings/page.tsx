import { Card } from "@/components/Card";
import { Fact } from "@/components/Fact";
import { Loaded } from "@/components/Loaded";
import { Notice } from "@/components/Notice";
import { Screen } from "@/components/Screen";
import { TextField } from "@/components/TextField";
import { WriteButton } from "@/components/WriteButton";
import { spacing } from "@/constants/theme";
import { commonTexts } from "@/i18n/common";
import { sellTexts } from "@/i18n/sell";
import { queries } from "@/lib/reads/queries";
import { put } from "@/lib/cache/store";
import { useMe } from "@/lib/reads/useMe";
import { useRead } from "@/lib/reads/useRead";
import { api } from "@/lib/client";
import { useForm } from "@/lib/forms/useForm";
import { showToast } from "@/stores/toast";
import { payoutSettingsEditSchema, PIX_KEY_TYPES, type PayoutSettings } from "@repasse/domain";
import { StyleSheet } from "react-native";
import { Choices } from "../Choices";
import { formatPixKey, PixKeyField } from "./PixKeyField";

function PixKeyForm({ saved }: { saved: PayoutSettings }) {
  const t = sellTexts();
  const hasFailedTransfer = useMe().data?.hasFailedTransfer;
  const savedType = saved.pixKeyType ?? "cpf";
  const savedKey = formatPixKey(savedType, saved.pixKey ?? "");
  const form = useForm({
    schema: payoutSettingsEditSchema,
    initial: { pixKeyType: savedType, pixKey: savedKey, currentPassword: "" },
    send: api.savePayoutSettings,
    onDone(settings) {
      put(queries.payoutSettings(), settings);
      form.reset();
      showToast(t.keySaved);
    },
  });

  return (
    <Card style={styles.form}>
      {hasFailedTransfer && (
        <Notice tone="danger" icon="alert-triangle">
          {t.transferFailed}
        </Notice>
      )}
      {savedKey ? (
        <Fact label={`${t.currentKey} · ${t.keyTypes[savedType]}`}>{savedKey}</Fact>
      ) : null}
      <Choices
        label={t.keyType}
        options={PIX_KEY_TYPES.map((id) => ({ id, name: t.keyTypes[id] }))}
        value={form.values.pixKeyType}
        onChange={(type) => {
          form.set("pixKeyType", type);
          // Only the saved key is cleared: what the user typed before choosing its type stays.
          const { pixKey } = form.values;
          const isUntyped = pixKey === savedKey || pixKey === "";
          form.set("pixKey", !isUntyped ? pixKey : type === savedType ? savedKey : "");
        }}
      />
      <PixKeyField type={form.values.pixKeyType} label={t.key} {...form.field("pixKey")} />
      <TextField
        kind="password"
        label={t.password}
        hint={t.passwordHint}
        {...form.field("currentPassword")}
      />
      <WriteButton write={form} label={t.saveKey} />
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

const styles = StyleSheet.create({ form: { gap: spacing.lg } });
