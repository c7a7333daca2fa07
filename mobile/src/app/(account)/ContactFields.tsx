import type { ReactNode } from "react";
import { EmailField } from "@/components/EmailField";
import { PhoneField } from "@/components/PhoneField";
import { TextField, type TextFieldProps } from "@/components/TextField";
import { accountTexts } from "@/i18n/account";

interface Props {
  field(name: "name" | "email" | "phone" | "instagram"): Omit<TextFieldProps, "label">;
  underEmail?: ReactNode;
}

export function ContactFields({ field, underEmail }: Props) {
  const t = accountTexts();
  return (
    <>
      <TextField
        label={t.name}
        autoComplete="name"
        autoCapitalize="words"
        autoCorrect={false}
        {...field("name")}
      />
      <EmailField label={t.email} {...field("email")} />
      {underEmail}
      <PhoneField label={t.phone} placeholder={t.phoneExample} {...field("phone")} />
      <TextField
        label={t.instagram}
        kind="code"
        placeholder={t.instagramExample}
        {...field("instagram")}
      />
    </>
  );
}
