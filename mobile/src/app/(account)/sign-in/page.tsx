import { useNavigation } from "@react-navigation/native";
import { signInSchema } from "@repasse/domain";
import { StyleSheet, View } from "react-native";
import { Button } from "@/components/Button";
import { Divider } from "@/components/Divider";
import { Notice } from "@/components/Notice";
import { Screen } from "@/components/Screen";
import { Sheet } from "@/components/Sheet";
import { Text } from "@/components/Text";
import { TextField } from "@/components/TextField";
import { WriteButton } from "@/components/WriteButton";
import { spacing } from "@/constants/theme";
import { accountTexts } from "@/i18n/account";
import { commonTexts } from "@/i18n/common";
import { api } from "@/lib/client";
import { useForm } from "@/lib/forms/useForm";
import { useEnding } from "@/stores/session";
import { enter, useSignedIn } from "../useSignedIn";
import { TicketFan } from "./TicketFan";

export default function SignInPage() {
  return <SignInForm />;
}

/** With `resume`, it stands in for a screen that needs an account, which then takes its place. */
export function SignInForm({ resume }: { resume?: true }) {
  const t = accountTexts();
  const { screens } = commonTexts();
  const navigation = useNavigation();
  const hasExpired = useEnding() === "expired";
  const goHome = useSignedIn(false);
  const form = useForm({
    schema: signInSchema,
    initial: { email: "", password: "" },
    send: api.signIn,
    sendOnReturn: true,
    onDone: resume ? enter : goHome,
    askBeforeLeaving: false,
  });
  const onward = resume && { resume };

  return (
    <Screen dark leading="back" shortcuts="help">
      <View style={styles.welcome}>
        <TicketFan />
        <Text variant="title" color="white" center>
          {t.headline}
        </Text>
        <Text color="mutedOnDark" center>
          {resume ? t.resumeInvitation : t.invitation}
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
            onPress={() => navigation.navigate("ResetPassword", onward)}
          />
        </View>
        <View style={styles.newcomers}>
          <Divider label={t.newHere} />
          <Button
            variant="secondary"
            label={screens.SignUp}
            onPress={() => navigation.navigate("SignUp", onward)}
          />
        </View>
      </Sheet>
    </Screen>
  );
}

const styles = StyleSheet.create({
  welcome: { flexGrow: 1, justifyContent: "center", gap: spacing.xs, marginBottom: spacing.md },
  sheet: { flexGrow: 0 },
  newcomers: { gap: spacing.md, marginTop: -spacing.sm },
});
