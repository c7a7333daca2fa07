import { EmailField } from "@/components/EmailField";
import { PhoneField } from "@/components/PhoneField";
import { TextField, type TextFieldProps } from "@/components/TextField";
import { formatMobile, type PixKeyType } from "@repasse/domain";
import { formatWithMask, Masks } from "react-native-mask-input";

/** Anything but up to 11 digits stays as typed: the mask would cut a CNPJ down to a wrong CPF. */
function maskCpf(typed: string): string {
  const digits = typed.replace(/[.-]/g, "");
  if (!/^\d{1,11}$/.test(digits)) return typed;
  return formatWithMask({ text: digits, mask: Masks.BRL_CPF }).masked;
}

export function formatPixKey(type: PixKeyType, key: string): string {
  if (type === "cpf") return maskCpf(key);
  return type === "phone" ? formatMobile(key) : key;
}

export function PixKeyField({ type, ...field }: TextFieldProps & { type: PixKeyType }) {
  switch (type) {
    case "phone":
      return <PhoneField {...field} placeholder={undefined} />;
    case "email":
      return <EmailField {...field} />;
    case "random":
      return <TextField kind="code" autoComplete="off" {...field} />;
    case "cpf":
      return (
        <TextField
          inputMode="numeric"
          autoComplete="off"
          {...field}
          // Rewriting an edit in the middle would throw the cursor to the end.
          onChangeText={(typed) =>
            field.onChangeText?.(typed.startsWith(field.value ?? "") ? maskCpf(typed) : typed)
          }
        />
      );
  }
}
