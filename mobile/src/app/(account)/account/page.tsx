import { useIsFocused, useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { View } from "react-native";
import { Divider } from "@/components/Divider";
import { LinkRow } from "@/components/LinkRow";
import { Loaded } from "@/components/Loaded";
import { MailWarning } from "@/components/MailWarning";
import { Notice } from "@/components/Notice";
import { Screen } from "@/components/Screen";
import { Sheet } from "@/components/Sheet";
import { accountTexts } from "@/i18n/account";
import { commonTexts } from "@/i18n/common";
import { useMe } from "@/lib/reads/useMe";
import { signOut } from "@/lib/client/sign-out";
import { ContactForm } from "./ContactForm";
import { DownloadRow } from "./DownloadRow";
import { MailLanguage } from "./MailLanguage";
import { PasswordDialog } from "./PasswordDialog";

export default function AccountPage() {
  const t = commonTexts();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const me = useMe();
  const [changingPassword, setChangingPassword] = useState(false);
  return (
    <Screen dark title={t.screens.Account} subtitle={me.data?.name} read={me}>
      <Sheet>
        {me.data?.suspended && (
          <Notice
            tone="danger"
            icon="slash"
            title={accountTexts().suspended}
            action={{
              label: accountTexts().contactSupport,
              onPress: () => navigation.navigate("Help"),
            }}
          >
            {accountTexts().suspendedEffect}
          </Notice>
        )}
        <MailWarning />
        <Loaded read={me}>{(user) => <ContactForm user={user} />}</Loaded>
        {me.data?.mailEnabled && <MailLanguage user={me.data} />}
        <View>
          <LinkRow
            icon="lock"
            label={accountTexts().changePassword}
            onPress={() => setChangingPassword(true)}
          />
          <Divider />
          <LinkRow
            icon="bell"
            label={t.screens.Alerts}
            onPress={() => navigation.navigate("Alerts")}
          />
          <Divider />
          <DownloadRow />
          <Divider />
          <LinkRow
            icon="help-circle"
            label={t.screens.Help}
            onPress={() => navigation.navigate("Help")}
          />
          <Divider />
          <LinkRow icon="log-out" label={t.signOut} onPress={signOut} />
          <Divider />
          <LinkRow
            icon="trash-2"
            color="red"
            label={t.screens.DeleteAccount}
            onPress={() => navigation.navigate("DeleteAccount")}
          />
        </View>
      </Sheet>
      {changingPassword && isFocused && (
        <PasswordDialog onClose={() => setChangingPassword(false)} />
      )}
    </Screen>
  );
}
