import {
  formatMobile,
  needsCurrentPassword,
  parseEmail,
  profileEditSchema,
  type User,
} from "@repasse/domain";
import { z } from "zod";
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

export function ContactForm({ user }: { user: User }) {
  const t = accountTexts();
  const asksPassword = (email: string) =>
    needsCurrentPassword({ email: parseEmail(email) ?? undefined }, user.email);
  const initial = {
    name: user.name,
    email: user.email,
    phone: formatMobile(user.phone),
    instagram: user.instagram ? `@${user.instagram}` : "",
    currentPassword: "",
  };
  const form = useForm({
    // Only what was edited is sent, so that a change made on another device stays.
    schema: (values) => {
      const names = Object.keys(initial) as (keyof typeof initial)[];
      const sent = names.filter((name) =>
        name === "currentPassword" ? asksPassword(values.email) : values[name] !== initial[name],
      );
      return z.preprocess(
        () => Object.fromEntries(sent.map((name) => [name, values[name]])),
        profileEditSchema,
      );
    },
    initial,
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
