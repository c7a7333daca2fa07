import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { spacing } from "@/constants/theme";
import { Text } from "../Text";

interface Props {
  title: string;
  subtitle?: string;
  aside?: ReactNode;
  dark?: boolean;
}

export function ScreenTitle({ title, subtitle, aside, dark }: Props) {
  return (
    <View style={styles.row}>
      <View style={[styles.words, aside ? null : styles.alone]}>
        <Text variant="title" heading={1} color={dark ? "white" : "ink"}>
          {title}
        </Text>
        {subtitle ? <Text color={dark ? "mutedOnDark" : "ink"}>{subtitle}</Text> : null}
      </View>
      {aside ? <View style={styles.aside}>{aside}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: spacing.sm },
  words: { flexGrow: 1, flexShrink: 1, gap: spacing.xs },
  alone: { marginTop: spacing.xs },
  aside: { maxWidth: "100%", flexDirection: "row", flexWrap: "wrap", columnGap: spacing.sm },
});
