import { passwordResetSchema, type Session } from "@repasse/domain";
import type { ScreenProps } from "@/lib/navigation/screens";
import { Button } from "@/components/Button";
import { DemoMailLink } from "@/components/DemoMailLink";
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
import { useRepeatable } from "@/lib/forms/useRepeatable";
import { showToast } from "@/stores/toast";
import { CodeField } from "../CodeField";
import { SupportButton } from "../SupportButton";
import { enterAfterReset } from "../signing-in";

export default function ResetPasswordPage({ route, navigation }: ScreenProps<"ResetPassword">) {
  const t = accountTexts();
  const { email = "", code = "" } = route.params ?? {};
  const form = useForm({
    schema: passwordResetSchema,
    initial: { email, code, password: "" },
    send: useRepeatable({
      send: api.resetPassword,
      refusedAs: "reset_code_wrong",
      check: (reset) => api.signIn({ email: reset.email, password: reset.password }),
    }),
    sendOnReturn: true,
    askBeforeLeaving: false,
    onDone(session: Session) {
      void enterAfterReset(session);
      showToast(t.passwordChanged);
    },
  });

  return (
    <Screen dark shortcuts="help" title={commonTexts().screens.ResetPassword}>
      <Sheet>
        <Text>{code ? t.chooseNewPassword : t.enterCode}</Text>
        {!code && <DemoMailLink address={email} />}
        <TextField label={t.email} kind="email" {...form.field("email")} />
        <CodeField {...form.field("code")} />
        <TextField
          label={t.newPassword}
          kind="newPassword"
          hint={t.passwordHint}
          {...form.field("password")}
        />
        <WriteButton write={form} variant="brand" label={t.setPassword} />
        <Divider label={t.noCode} />
        <Button
          variant="secondary"
          label={t.askForNewCode}
          onPress={() => navigation.popTo("ForgotPassword", { email: form.values.email })}
        />
        <SupportButton />
      </Sheet>
    </Screen>
  );
}
