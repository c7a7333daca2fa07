import { StyleSheet, View } from "react-native";
import { colors, spacing } from "@/constants/theme";
import { useAnnouncement } from "@/lib/device/useAnnouncement";
import { Icon } from "../Icon";
import { Text } from "../Text";

export function FieldError({ error, id }: { error: string | null | undefined; id?: string }) {
  useAnnouncement(error);
  if (!error) return null;
  return (
    <View role="alert" id={id} style={styles.row}>
      <View style={styles.icon}>
        <Icon name="alert-circle" size={16} color={colors.red} />
      </View>
      <Text variant="label" color="red" style={styles.text}>
        {error}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: spacing.sm },
  icon: { paddingTop: 2 },
  text: { flex: 1 },
});
