import type { ReactNode } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import { colors, radii, shadows, spacing } from "@/constants/theme";
import { Touchable } from "../Touchable";

interface Props {
  children: ReactNode;
  onPress?: () => void;
  accessibilityLabel?: string;
  padding?: number;
  /** For a card inside another: a line in place of the shadow. */
  outlined?: boolean;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function Card({ padding = spacing.lg, outlined, style, onPress, ...props }: Props) {
  const look = [styles.card, outlined ? styles.outlined : shadows.card, { padding }, style];
  return onPress ? (
    <Touchable {...props} onPress={onPress} style={look} />
  ) : (
    <View {...props} style={look} />
  );
}

const styles = StyleSheet.create({
  card: { overflow: "hidden", borderRadius: radii.card, backgroundColor: colors.white },
  outlined: { borderRadius: radii.control, borderWidth: 1, borderColor: colors.outline },
});
