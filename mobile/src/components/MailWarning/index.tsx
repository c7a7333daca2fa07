import { useNavigation, useRoute } from "@react-navigation/native";
import { commonTexts } from "@/i18n/common";
import { openSection } from "@/lib/navigation/screens";
import { useMe } from "@/lib/reads/useMe";
import { Notice } from "../Notice";

/** Draws nothing unless our mail may not be reaching the user. */
export function MailWarning() {
  const t = commonTexts().mail;
  const navigation = useNavigation();
  const isOnAccount = useRoute().name === "Account";
  const me = useMe().data;
  if (!me?.mailEnabled) return null;

  if (me.emailRefused) {
    const check = isOnAccount
      ? { label: t.confirm, onPress: () => navigation.navigate("ConfirmEmail") }
      : { label: t.check, onPress: () => openSection("Account") };
    return (
      <Notice tone="danger" icon="mail" title={t.refused} action={check}>
        {t.refusedHow(me.email)}
      </Notice>
    );
  }
  if (me.emailConfirmed) return null;
  const confirm = { label: t.confirm, onPress: () => navigation.navigate("ConfirmEmail") };
  return (
    <Notice tone="warning" icon="mail" title={t.unconfirmed} action={confirm}>
      {t.confirmHow(me.email)}
    </Notice>
  );
}
