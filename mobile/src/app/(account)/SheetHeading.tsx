import { StyleSheet, View } from "react-native";
import type { IconName } from "@/components/Icon";
import { IconBadge } from "@/components/IconBadge";
import { Text } from "@/components/Text";
import { spacing, type Tone } from "@/constants/theme";

interface Props {
  icon: IconName;
  tone: Tone;
  title: string;
  detail?: string;
}

/** The head of a sheet, which says where things stand. */
export function SheetHeading({ icon, tone, title, detail }: Props) {
  return (
    <View style={styles.row}>
      <IconBadge icon={icon} tone={tone} />
      <View style={styles.words}>
        <Text variant="heading" heading={2}>
          {title}
        </Text>
        {detail ? <Text color="muted">{detail}</Text> : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  words: { flex: 1 },
});
