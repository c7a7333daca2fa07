import { StyleSheet, View } from "react-native";
import { colors, spacing, type ColorName } from "@/constants/theme";
import { Icon, type IconName } from "../Icon";
import { Text, type TextProps } from "../Text";

interface Props extends TextProps {
  icon: IconName;
  iconColor?: ColorName;
}

/** A line of text after a small icon. */
export function IconLine({ icon, iconColor, ...text }: Props) {
  return (
    <View style={styles.line}>
      <View style={styles.icon}>
        <Icon name={icon} size={14} color={colors[iconColor ?? text.color ?? "purple"]} />
      </View>
      <Text {...text} style={styles.text} />
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexShrink: 1, maxWidth: "100%", flexDirection: "row", gap: spacing.sm },
  icon: { marginTop: 3 },
  text: { flexShrink: 1 },
});
