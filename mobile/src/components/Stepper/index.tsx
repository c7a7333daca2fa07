import { StyleSheet, View } from "react-native";
import { colors, spacing } from "@/constants/theme";
import { commonTexts } from "@/i18n/common";
import { IconButton } from "../IconButton";
import { Text } from "../Text";

interface Props {
  /** What is being counted, for screen readers. */
  label: string;
  value: number;
  min: number;
  max: number;
  onChange: (value: number) => void;
}

export function Stepper({ label, value, min, max, onChange }: Props) {
  const t = commonTexts();
  const step = (icon: "minus" | "plus", name: string, next: number, disabled: boolean) => (
    <IconButton
      icon={icon}
      size={20}
      label={name}
      disabled={disabled}
      // Stepping down to nothing may put another control in this one's place.
      repeatable={next > 0}
      color={disabled ? colors.muted : colors.white}
      onPress={() => onChange(next)}
      style={{ backgroundColor: disabled ? colors.inactive : colors.blue }}
    />
  );
  return (
    <View role="group" aria-label={label} style={styles.row}>
      {step("minus", t.decrease(label), value - 1, value <= min)}
      <View aria-live="polite" style={styles.value}>
        <Text variant="heading" center>
          {value}
        </Text>
      </View>
      {step("plus", t.increase(label), value + 1, value >= max)}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
  value: { minWidth: 28 },
});
