import {
  formatMobile,
  needsCurrentPassword,
  parseEmail,
  profileEditSchema,
  type User,
} from "@repasse/domain";
import { Text } from "@/components/Text";
import { TextField } from "@/components/TextField";
import { WriteButton } from "@/components/WriteButton";
import { accountTexts } from "@/i18n/account";
import { queries } from "@/lib/reads/queries";
import { put } from "@/lib/cache/store";
import { api } from "@/lib/client";
import { useForm } from "@/lib/forms/useForm";
import { showToast } from "@/stores/toast";
import { ContactFields } from "../ContactFields";

const withoutPassword = profileEditSchema.omit({ currentPassword: true });

export function ContactForm({ user }: { user: User }) {
  const t = accountTexts();
  const asksPassword = (email: string) =>
    needsCurrentPassword({ email: parseEmail(email) ?? undefined }, user.email);
  const form = useForm({
    schema: ({ email }) => (asksPassword(email) ? profileEditSchema : withoutPassword),
    initial: {
      email: user.email,
      phone: formatMobile(user.phone),
      instagram: user.instagram ? `@${user.instagram}` : "",
      currentPassword: "",
    },
    send: api.editProfile,
    sendOnReturn: true,
    onDone(saved) {
      put(queries.me(), saved);
      form.reset();
      showToast(t.saved);
    },
    // The drawer keeps this screen, with what is typed in it, while another is open.
    askBeforeLeaving: false,
  });

  return (
    <>
      <Text variant="heading" heading={2}>
        {t.contactDetails}
      </Text>
      <ContactFields field={form.field} />
      {(asksPassword(form.values.email) || form.errors.currentPassword) && (
        <TextField
          label={t.currentPassword}
          kind="password"
          hint={t.whyCurrentPassword}
          {...form.field("currentPassword")}
        />
      )}
      <WriteButton write={form} label={t.saveChanges} disabled={!form.dirty} />
    </>
  );
}
