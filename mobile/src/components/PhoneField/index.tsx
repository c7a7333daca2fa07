import { formatMobile, parseMobile } from "@repasse/domain";
import { formatWithMask, Masks } from "react-native-mask-input";
import { TextField, type TextFieldProps } from "../TextField";

const tidy = (typed: string) => {
  const mobile = parseMobile(typed);
  return mobile === null ? typed : formatMobile(mobile);
};

/**
 * The mask takes only what is plainly a national number. Anything else, such as a country code, a
 * carrier's code, a letter or a digit too many, stays as typed: a mask would cut it into a
 * different number that looks right.
 */
function masked(typed: string, before: string): string {
  const digits = typed.replace(/[ ()-]/g, "");
  const isPasted = typed.length > before.length + 1;
  if (isPasted && parseMobile(typed)) return tidy(typed);
  // Rewriting an edit in the middle would throw the cursor to the end.
  if (!typed.startsWith(before) || digits === "") return typed;
  return /^[1-9]\d{0,10}$/.test(digits)
    ? formatWithMask({ text: digits, mask: Masks.BRL_PHONE }).masked
    : typed;
}

export function PhoneField({ value = "", onChangeText, ...props }: TextFieldProps) {
  return (
    <TextField
      inputMode="tel"
      autoComplete="tel"
      placeholder="(11) 98765-4321"
      {...props}
      value={value}
      onChangeText={(typed) => onChangeText?.(masked(typed, value))}
      onBlur={(event) => {
        if (tidy(value) !== value) onChangeText?.(tidy(value));
        props.onBlur?.(event);
      }}
    />
  );
}
