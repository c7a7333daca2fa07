import { useId, useState, type ReactNode, type Ref } from "react";
import { StyleSheet, TextInput, View, type TextInputProps } from "react-native";
import { colors, fonts, radii, sizes, spacing, typography } from "@/constants/theme";
import { commonTexts } from "@/i18n/common";
import { FieldError } from "../FieldError";
import { Icon, type IconName } from "../Icon";
import { IconButton } from "../IconButton";
import { MAX_FONT_SCALE, Text } from "../Text";

const VERBATIM = { autoCapitalize: "none", autoCorrect: false, spellCheck: false } as const;

const KINDS = {
  code: VERBATIM,
  email: { ...VERBATIM, keyboardType: "email-address", autoComplete: "email" },
  password: { ...VERBATIM, autoComplete: "current-password" },
  newPassword: { ...VERBATIM, autoComplete: "new-password" },
} satisfies Record<string, TextInputProps>;

export interface TextFieldProps extends TextInputProps {
  label: string;
  hideLabel?: boolean;
  error?: string | null;
  hint?: string;
  icon?: IconName;
  trailing?: ReactNode;
  kind?: keyof typeof KINDS;
  ref?: Ref<TextInput>;
}

export function TextField(props: TextFieldProps) {
  const { label, hideLabel, error, hint, icon, trailing, kind, ...input } = props;
  const t = commonTexts();
  const noteId = useId();
  const [focused, setFocused] = useState(false);
  const [revealed, setRevealed] = useState(false);
  const isSecret = kind === "password" || kind === "newPassword";
  const emphasis = error ? colors.red : focused && colors.blue;

  return (
    <View style={styles.field}>
      {!hideLabel && <Text variant="label">{label}</Text>}
      <View style={[styles.box, emphasis && [styles.emphasised, { borderColor: emphasis }]]}>
        {icon && (
          <View style={styles.icon}>
            <Icon name={icon} />
          </View>
        )}
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          aria-describedby={error || hint ? noteId : undefined}
          accessibilityHint={error ?? hint}
          placeholderTextColor={colors.muted}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          secureTextEntry={isSecret && !revealed}
          // Without it, the keyboard would close and reopen between one field and the next.
          submitBehavior={input.onSubmitEditing && !input.multiline ? "submit" : undefined}
          {...(kind && KINDS[kind])}
          {...input}
          onFocus={(event) => {
            setFocused(true);
            input.onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            input.onBlur?.(event);
          }}
          style={[styles.input, input.multiline && styles.multiline, input.style]}
        />
        {isSecret && (
          <IconButton
            icon={revealed ? "eye-off" : "eye"}
            size={20}
            label={revealed ? t.hidePassword : t.showPassword}
            onPress={() => setRevealed(!revealed)}
          />
        )}
        {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
      </View>
      <FieldError id={noteId} error={error} />
      {hint && !error ? (
        <Text id={noteId} variant="caption" color="muted">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  box: {
    flexDirection: "row",
    alignItems: "center",
    padding: 1,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: radii.control,
    backgroundColor: colors.white,
  },
  emphasised: { padding: 0, borderWidth: 2 },
  icon: { marginLeft: spacing.md, marginRight: -spacing.xs },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touch,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.control - 2,
    fontFamily: fonts.regular,
    fontSize: typography.large.fontSize,
    color: colors.ink,
    // The box shows the focus.
    outlineStyle: "solid",
    outlineWidth: 0,
  },
  multiline: { minHeight: 2 * sizes.touch, paddingVertical: spacing.md, textAlignVertical: "top" },
  trailing: { minWidth: sizes.touch, alignItems: "center" },
});
