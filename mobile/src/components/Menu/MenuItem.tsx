import { StyleSheet, View } from "react-native";
import { colors, radii, spacing } from "@/constants/theme";
import { chosenState } from "../Chip";
import { Icon, type IconName } from "../Icon";
import { Text } from "../Text";
import { Touchable, type TouchableProps } from "../Touchable";

interface Props extends TouchableProps {
  icon: IconName;
  label: string;
  count?: number;
  isCurrent?: boolean;
}

export function MenuItem({ icon, label, count = 0, isCurrent, ...props }: Props) {
  return (
    <Touchable
      {...props}
      {...chosenState(isCurrent || undefined)}
      style={[styles.item, isCurrent && styles.current]}
    >
      <Icon name={icon} size={22} color={isCurrent ? colors.ink : colors.purple} />
      <Text variant="subheading" style={styles.label}>
        {label}
      </Text>
      {count > 0 && (
        <View style={styles.count}>
          <Text variant="tag" color="white" center>
            {count}
          </Text>
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  item: {
    minHeight: 52,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.pill,
  },
  current: { backgroundColor: colors.orange },
  label: { flex: 1 },
  count: {
    minWidth: 24,
    padding: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.blue,
  },
});
