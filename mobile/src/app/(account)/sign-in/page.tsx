import { useNavigation, useRoute } from "@react-navigation/native";
import { signInSchema } from "@repasse/domain";
import { StyleSheet, View } from "react-native";
import { Button } from "@/components/Button";
import { Divider } from "@/components/Divider";
import { LegalLinks } from "@/components/LegalLinks";
import { Notice } from "@/components/Notice";
import { Screen } from "@/components/Screen";
import { Sheet } from "@/components/Sheet";
import { Text } from "@/components/Text";
import { TextField } from "@/components/TextField";
import { WriteButton } from "@/components/WriteButton";
import { spacing } from "@/constants/theme";
import { accountTexts } from "@/i18n/account";
import { commonTexts } from "@/i18n/common";
import { deletionTexts } from "@/i18n/deletion";
import { api } from "@/lib/client";
import { useForm } from "@/lib/forms/useForm";
import type { ScreenProps } from "@/lib/navigation/screens";
import { useEnding } from "@/stores/session";
import { enter, enterAndReturn } from "../signing-in";
import { TicketFan } from "./TicketFan";

export default function SignInPage({ route }: ScreenProps<"SignIn">) {
  return <SignInForm email={route.params?.email} />;
}

/** With `standsIn`, it stands in for a screen that needs an account, which then takes its place. */
export function SignInForm({ standsIn, email = "" }: { standsIn?: true; email?: string }) {
  const t = accountTexts();
  const { screens } = commonTexts();
  const navigation = useNavigation();
  const hasExpired = useEnding() === "expired";
  const isForDeletion = useRoute().name === "DeleteAccount";
  const form = useForm({
    schema: signInSchema,
    initial: { email, password: "" },
    send: api.signIn,
    sendOnReturn: true,
    onDone: standsIn ? enter : enterAndReturn,
    askBeforeLeaving: false,
  });
  const invitation = standsIn ? t.resumeInvitation : t.invitation;

  return (
    <Screen dark leading="back" shortcuts="help">
      <View style={styles.welcome}>
        {!isForDeletion && <TicketFan />}
        <Text variant="title" color="white" center>
          {isForDeletion ? deletionTexts().signedOut.title : t.headline}
        </Text>
        <Text color="mutedOnDark" center>
          {isForDeletion ? deletionTexts().signedOut.how : invitation}
        </Text>
      </View>
      <Sheet style={styles.sheet}>
        <Text variant="heading" heading={1}>
          {screens.SignIn}
        </Text>
        {hasExpired && (
          <Notice tone="info" icon="info">
            {t.sessionEnded}
          </Notice>
        )}
        <TextField label={t.email} kind="email" {...form.field("email")} />
        <TextField
          label={t.password}
          kind="password"
          {...form.field("password")}
          error={form.errors.password ?? form.error}
        />
        <View>
          <WriteButton write={{ ...form, error: null }} variant="brand" label={screens.SignIn} />
          <Button
            variant="link"
            small
            label={t.forgotPassword}
            onPress={() => navigation.navigate("ForgotPassword", { email: form.values.email })}
          />
        </View>
        {isForDeletion ? (
          <LegalLinks />
        ) : (
          <View style={styles.newcomers}>
            <Divider label={t.newHere} />
            <Button
              variant="secondary"
              label={screens.SignUp}
              onPress={() => navigation.navigate("SignUp")}
            />
          </View>
        )}
      </Sheet>
    </Screen>
  );
}

const styles = StyleSheet.create({
  welcome: { flexGrow: 1, justifyContent: "center", gap: spacing.xs, marginBottom: spacing.md },
  sheet: { flexGrow: 0 },
  newcomers: { gap: spacing.md, marginTop: -spacing.sm },
});
