import { signUpSchema } from "@repasse/domain";
import type { ScreenProps } from "@/lib/navigation/screens";
import { Button } from "@/components/Button";
import { Divider } from "@/components/Divider";
import { Screen } from "@/components/Screen";
import { Sheet } from "@/components/Sheet";
import { TextField } from "@/components/TextField";
import { WriteButton } from "@/components/WriteButton";
import { accountTexts } from "@/i18n/account";
import { commonTexts } from "@/i18n/common";
import { api } from "@/lib/client";
import { useForm } from "@/lib/forms/useForm";
import { ContactFields } from "../ContactFields";
import { useSignedIn } from "../useSignedIn";

export default function SignUpPage({ route, navigation }: ScreenProps<"SignUp">) {
  const t = accountTexts();
  const { screens } = commonTexts();
  const resume = route.params?.resume;
  const form = useForm({
    schema: signUpSchema,
    initial: { name: "", email: "", phone: "", instagram: "", password: "" },
    send: api.signUp,
    sendOnReturn: true,
    onDone: useSignedIn(resume),
  });

  return (
    <Screen dark shortcuts="help" title={screens.SignUp} subtitle={t.signUpInvitation}>
      <Sheet>
        <TextField
          label={t.name}
          autoComplete="name"
          autoCapitalize="words"
          autoCorrect={false}
          {...form.field("name")}
        />
        <ContactFields field={form.field} />
        <TextField
          label={t.password}
          kind="newPassword"
          hint={t.passwordHint}
          {...form.field("password")}
        />
        <WriteButton write={form} variant="brand" label={screens.SignUp} />
        <Divider label={t.haveAccount} />
        <Button
          variant="secondary"
          label={screens.SignIn}
          onPress={() => (resume ? navigation.goBack() : navigation.popTo("SignIn"))}
        />
      </Sheet>
    </Screen>
  );
}
