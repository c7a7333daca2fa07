import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { colors, radii, sizes, spacing } from "@/constants/theme";
import { commonTexts } from "@/i18n/common";
import { useAnnouncement } from "@/lib/device/useAnnouncement";
import { Strong, Text } from "../Text";
import { TextField, type TextFieldProps } from "../TextField";
import { Touchable } from "../Touchable";
import { suggestEmail } from "./suggestion";

/** A field for an address, which offers to fix a mistyped domain and never insists. */
export function EmailField(props: Omit<TextFieldProps, "kind">) {
  const t = commonTexts();
  const [isTyping, setIsTyping] = useState(false);
  const typed = props.value ?? "";
  const suggested = props.readOnly ? null : suggestEmail(typed);
  // While it is being typed, "gmail.co" is on its way to being right.
  const offer = isTyping && suggested?.startsWith(typed.toLowerCase()) ? null : suggested;
  useAnnouncement(offer !== null && `${t.didYouMean} ${offer}?`);

  return (
    <View style={styles.field}>
      <TextField
        {...props}
        kind="email"
        onFocus={(event) => {
          setIsTyping(true);
          props.onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsTyping(false);
          props.onBlur?.(event);
        }}
      />
      {offer !== null && (
        <Touchable
          aria-label={t.useAddress(offer)}
          onPress={() => props.onChangeText?.(offer)}
          style={styles.offer}
        >
          <Text color="link" style={styles.question}>
            {t.didYouMean} <Strong>{offer}</Strong>?
          </Text>
          <Text variant="label" color="link" style={styles.fix}>
            {t.fix}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  offer: {
    minHeight: sizes.touch,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
    backgroundColor: colors.tint,
  },
  question: { flex: 1 },
  fix: { textDecorationLine: "underline" },
});
