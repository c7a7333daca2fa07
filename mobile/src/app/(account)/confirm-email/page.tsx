import { confirmEmailSchema } from "@repasse/domain";
import { useEffect, useEffectEvent, useState } from "react";
import { Button } from "@/components/Button";
import { DemoMailLink } from "@/components/DemoMailLink";
import { Divider } from "@/components/Divider";
import { Screen } from "@/components/Screen";
import { Sheet } from "@/components/Sheet";
import { Text } from "@/components/Text";
import { WriteButton } from "@/components/WriteButton";
import { accountTexts } from "@/i18n/account";
import { commonTexts } from "@/i18n/common";
import { api } from "@/lib/client";
import { useForm } from "@/lib/forms/useForm";
import { useWrite } from "@/lib/forms/useWrite";
import { openSection, type ScreenProps } from "@/lib/navigation/screens";
import { useMe } from "@/lib/reads/useMe";
import { showToast } from "@/stores/toast";
import { CodeField } from "../CodeField";
import { SheetHeading } from "../SheetHeading";

function OtherWays({ email }: { email: string }) {
  const t = accountTexts();
  const resend = useWrite(() => api.resendConfirmation(), {
    onDone: () => showToast(t.codeSent(email)),
  });
  return (
    <>
      <DemoMailLink address={email} />
      <Divider label={t.noCode} />
      <WriteButton write={resend} variant="secondary" label={t.sendNewCode} />
      <Button variant="link" label={t.correctEmail} onPress={() => openSection("Account")} />
    </>
  );
}

/** Open to all, since a mailed link may be followed on a device where nobody is signed in. */
export default function ConfirmEmailPage({ route, navigation }: ScreenProps<"ConfirmEmail">) {
  const t = accountTexts();
  const me = useMe().data;
  const linkedCode = route.params?.code ?? "";
  const [isDone, setIsDone] = useState(false);
  const form = useForm({
    schema: confirmEmailSchema,
    initial: { code: linkedCode },
    send: api.confirmEmail,
    sendOnReturn: true,
    askBeforeLeaving: false,
    onDone: () => setIsDone(true),
  });

  const send = useEffectEvent(form.run);
  useEffect(() => {
    if (linkedCode) void send();
  }, [linkedCode]);

  return (
    <Screen dark shortcuts="help" title={commonTexts().screens.ConfirmEmail}>
      <Sheet>
        {isDone || (me?.emailConfirmed && !me.emailRefused) ? (
          <>
            <SheetHeading
              icon="check"
              tone="success"
              title={t.confirmed}
              detail={isDone ? t.confirmedEffect : me?.email}
            />
            <Button variant="brand" label={t.carryOn} onPress={navigation.goBack} />
          </>
        ) : (
          <>
            <Text>{me ? t.confirmHow(me.email) : t.confirmHowSignedOut}</Text>
            <CodeField {...form.field("code")} />
            <WriteButton write={form} variant="brand" label={commonTexts().screens.ConfirmEmail} />
            {me ? (
              <OtherWays email={me.email} />
            ) : (
              <Button
                variant="link"
                label={t.signInForCode}
                onPress={() => navigation.navigate("SignIn")}
              />
            )}
          </>
        )}
      </Sheet>
    </Screen>
  );
}
