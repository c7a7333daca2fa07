import { TextField, type TextFieldProps } from "@/components/TextField";
import { accountTexts } from "@/i18n/account";

export function CodeField(props: Omit<TextFieldProps, "label">) {
  return (
    <TextField
      label={accountTexts().code}
      kind="code"
      autoCapitalize="characters"
      autoComplete="one-time-code"
      {...props}
    />
  );
}
