import { forgotSchema } from "@repasse/domain";
import { Button } from "@/components/Button";
import { Loaded } from "@/components/Loaded";
import { Screen } from "@/components/Screen";
import { Sheet } from "@/components/Sheet";
import { Text } from "@/components/Text";
import { TextField } from "@/components/TextField";
import { WriteButton } from "@/components/WriteButton";
import { accountTexts } from "@/i18n/account";
import { commonTexts } from "@/i18n/common";
import { api } from "@/lib/client";
import { useForm } from "@/lib/forms/useForm";
import type { ScreenProps } from "@/lib/navigation/screens";
import { queries } from "@/lib/reads/queries";
import { useRead } from "@/lib/reads/useRead";
import { showToast } from "@/stores/toast";
import { rememberDestination } from "../signing-in";
import { SupportButton } from "../SupportButton";

export default function ForgotPasswordPage({ route, navigation }: ScreenProps<"ForgotPassword">) {
  const t = accountTexts();
  const support = useRead(queries.support());
  const enterCode = () => navigation.navigate("ResetPassword", { email: form.values.email });
  const form = useForm({
    schema: forgotSchema,
    initial: { email: route.params?.email ?? "" },
    send: api.forgotPassword,
    sendOnReturn: true,
    askBeforeLeaving: false,
    onDone(): void {
      rememberDestination();
      enterCode();
      showToast(t.codeRequested);
    },
  });

  return (
    <Screen dark shortcuts="help" title={commonTexts().screens.ForgotPassword}>
      <Sheet>
        <Loaded read={support}>
          {({ mailEnabled }) =>
            mailEnabled ? (
              <>
                <Text>{t.forgotHow}</Text>
                <TextField label={t.email} kind="email" {...form.field("email")} />
                <WriteButton write={form} variant="brand" label={t.sendCode} />
              </>
            ) : (
              <>
                <Text>{t.askSupportForCode}</Text>
                <SupportButton />
              </>
            )
          }
        </Loaded>
        <Button variant="link" label={t.haveCode} onPress={enterCode} />
      </Sheet>
    </Screen>
  );
}
