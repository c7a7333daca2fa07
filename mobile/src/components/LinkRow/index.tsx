import { StyleSheet } from "react-native";
import { colors, sizes, spacing, type ColorName } from "@/constants/theme";
import { Icon, type IconName } from "../Icon";
import { Text } from "../Text";
import { Touchable, type TouchableProps } from "../Touchable";

interface Props extends TouchableProps {
  label: string;
  icon?: IconName;
  color?: ColorName;
}

export function LinkRow({ label, icon, color = "link", style, ...props }: Props) {
  return (
    <Touchable {...props} style={[styles.row, style]}>
      {icon && <Icon name={icon} color={colors[color]} />}
      <Text variant="label" color={color} style={styles.label}>
        {label}
      </Text>
      <Icon name="chevron-right" color={colors[color]} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.touch, flexDirection: "row", alignItems: "center", gap: spacing.md },
  label: { flex: 1 },
});
