import { PhoneField } from "@/components/PhoneField";
import { TextField, type TextFieldProps } from "@/components/TextField";
import { accountTexts } from "@/i18n/account";

interface Props {
  field(name: "email" | "phone" | "instagram"): Omit<TextFieldProps, "label">;
}

export function ContactFields({ field }: Props) {
  const t = accountTexts();
  return (
    <>
      <TextField label={t.email} kind="email" {...field("email")} />
      <PhoneField label={t.phone} {...field("phone")} />
      <TextField
        label={t.instagram}
        kind="code"
        placeholder={t.instagramExample}
        {...field("instagram")}
      />
    </>
  );
}
