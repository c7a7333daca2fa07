import type { OrderStatus } from "@repasse/domain";
import { StyleSheet, View } from "react-native";
import { radii, spacing, tones, type Tone } from "@/constants/theme";
import { commonTexts } from "@/i18n/common";
import { Icon, type IconName } from "../Icon";
import { Text } from "../Text";

export const STATUS_LOOKS: Record<OrderStatus, { tone: Tone; icon: IconName }> = {
  reserved: { tone: "warning", icon: "clock" },
  paid: { tone: "info", icon: "credit-card" },
  delivered: { tone: "purple", icon: "mail" },
  completed: { tone: "success", icon: "check" },
  disputed: { tone: "danger", icon: "alert-triangle" },
  cancelled: { tone: "neutral", icon: "x" },
  refunded: { tone: "teal", icon: "rotate-ccw" },
};

export function Tag({ label, tone, icon }: { label: string; tone: Tone; icon?: IconName }) {
  const { text: color, ground } = tones[tone];
  return (
    <View style={[styles.tag, { backgroundColor: ground }]}>
      {icon && <Icon name={icon} size={13} color={color} />}
      <Text variant="tag" style={[styles.label, { color }]}>
        {label}
      </Text>
    </View>
  );
}

export function StatusChip({ status }: { status: OrderStatus }) {
  return <Tag label={commonTexts().status[status]} {...STATUS_LOOKS[status]} />;
}

const styles = StyleSheet.create({
  tag: {
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
  },
  label: { flexShrink: 1 },
});
