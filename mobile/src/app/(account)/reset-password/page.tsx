import { passwordResetSchema } from "@repasse/domain";
import type { ScreenProps } from "@/lib/navigation/screens";
import { Divider } from "@/components/Divider";
import { Screen } from "@/components/Screen";
import { Sheet } from "@/components/Sheet";
import { Text } from "@/components/Text";
import { TextField } from "@/components/TextField";
import { WriteButton } from "@/components/WriteButton";
import { accountTexts } from "@/i18n/account";
import { commonTexts } from "@/i18n/common";
import { api } from "@/lib/client";
import { useForm } from "@/lib/forms/useForm";
import { showToast } from "@/stores/toast";
import { SupportButton } from "../SupportButton";
import { useSignedIn } from "../useSignedIn";

export default function ResetPasswordPage({ route }: ScreenProps<"ResetPassword">) {
  const t = accountTexts();
  const signedIn = useSignedIn(route.params?.resume);
  const form = useForm({
    schema: passwordResetSchema,
    initial: { email: "", code: "", password: "" },
    send: api.resetPassword,
    sendOnReturn: true,
    onDone(session) {
      signedIn(session);
      showToast(t.passwordChanged);
    },
  });

  return (
    <Screen dark shortcuts="help" title={commonTexts().screens.ResetPassword}>
      <Sheet>
        <Text variant="subheading" heading={2}>
          {t.askForCode}
        </Text>
        <Text color="muted">{t.askForCodeHow}</Text>
        <SupportButton />
        <Divider />
        <Text variant="subheading" heading={2}>
          {t.enterCode}
        </Text>
        <TextField label={t.email} kind="email" {...form.field("email")} />
        <TextField
          label={t.code}
          kind="code"
          autoCapitalize="characters"
          autoComplete="one-time-code"
          {...form.field("code")}
        />
        <TextField
          label={t.newPassword}
          kind="newPassword"
          hint={t.passwordHint}
          {...form.field("password")}
        />
        <WriteButton write={form} variant="brand" label={t.setPassword} />
      </Sheet>
    </Screen>
  );
}
