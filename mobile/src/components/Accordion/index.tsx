import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { sizes, spacing } from "@/constants/theme";
import { Icon } from "../Icon";
import { Text } from "../Text";
import { Touchable } from "../Touchable";

export function Accordion({ title, children }: { title: string; children: ReactNode }) {
  const [expanded, setExpanded] = useState(false);
  return (
    <View>
      <Touchable
        aria-expanded={expanded}
        onPress={() => setExpanded(!expanded)}
        style={styles.head}
      >
        <Text variant="subheading" style={styles.title}>
          {title}
        </Text>
        <Icon name={expanded ? "chevron-up" : "chevron-down"} />
      </Touchable>
      {expanded && <View style={styles.body}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  head: {
    minHeight: sizes.control,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingVertical: spacing.lg,
  },
  title: { flex: 1 },
  body: { gap: spacing.lg, paddingBottom: spacing.lg },
});
