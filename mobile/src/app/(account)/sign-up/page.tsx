import { signUpSchema } from "@repasse/domain";
import type { ScreenProps } from "@/lib/navigation/screens";
import { Button } from "@/components/Button";
import { Divider } from "@/components/Divider";
import { LegalLinks } from "@/components/LegalLinks";
import { Notice } from "@/components/Notice";
import { Screen } from "@/components/Screen";
import { Sheet } from "@/components/Sheet";
import { TextField } from "@/components/TextField";
import { WriteButton } from "@/components/WriteButton";
import { accountTexts } from "@/i18n/account";
import { commonTexts } from "@/i18n/common";
import { currentLanguage } from "@/i18n/language";
import { api } from "@/lib/client";
import { useForm } from "@/lib/forms/useForm";
import { useRepeatable } from "@/lib/forms/useRepeatable";
import { ContactFields } from "../ContactFields";
import { enterAndReturn } from "../signing-in";

export default function SignUpPage({ navigation }: ScreenProps<"SignUp">) {
  const t = accountTexts();
  const { screens } = commonTexts();
  const form = useForm({
    schema: signUpSchema,
    initial: {
      name: "",
      email: "",
      phone: "",
      instagram: "",
      password: "",
      language: currentLanguage(),
    },
    send: useRepeatable({
      send: api.signUp,
      refusedAs: "email_taken",
      check: ({ email, password }) => api.signIn({ email, password }),
    }),
    sendOnReturn: true,
    onDone: enterAndReturn,
  });
  const { email } = form.values;

  const wayIn = form.codes.email === "email_taken" && (
    <Notice
      tone="info"
      icon="key"
      action={{
        label: t.forgotPassword,
        onPress: () => navigation.navigate("ForgotPassword", { email }),
      }}
    >
      {t.accountIsYours}
    </Notice>
  );

  return (
    <Screen dark shortcuts="help" title={screens.SignUp} subtitle={t.signUpInvitation}>
      <Sheet>
        <ContactFields field={form.field} underEmail={wayIn} />
        <TextField
          label={t.password}
          kind="newPassword"
          hint={t.passwordHint}
          {...form.field("password")}
        />
        <WriteButton write={form} variant="brand" label={screens.SignUp} />
        <LegalLinks />
        <Divider label={t.haveAccount} />
        <Button
          variant="secondary"
          label={screens.SignIn}
          onPress={() => navigation.navigate("SignIn", { email })}
        />
      </Sheet>
    </Screen>
  );
}
