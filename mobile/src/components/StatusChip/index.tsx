import type { OrderStatus, OrderStory } from "@repasse/domain";
import { StyleSheet, View } from "react-native";
import { radii, spacing, tones, type Tone } from "@/constants/theme";
import { commonTexts } from "@/i18n/common";
import { ticketTexts } from "@/i18n/ticket";
import { lookUp } from "@/lib/orders/look-up";
import { Icon, type IconName } from "../Icon";
import { Text } from "../Text";

type Look = { tone: Tone; icon: IconName };

const LOOKS: Record<OrderStatus, Look> = {
  reserved: { tone: "warning", icon: "clock" },
  paid: { tone: "info", icon: "credit-card" },
  delivered: { tone: "purple", icon: "mail" },
  completed: { tone: "success", icon: "check" },
  disputed: { tone: "danger", icon: "alert-triangle" },
  cancelled: { tone: "neutral", icon: "x" },
  refunded: { tone: "teal", icon: "rotate-ccw" },
};

export const statusLook = (status: OrderStatus) =>
  lookUp(LOOKS, status, { tone: "neutral", icon: "info" });

/** An order for a cancelled show must not look as if all were well. */
export const storyLook = (status: OrderStatus, { happened }: OrderStory): Look =>
  happened === "show_cancelled" ? { tone: "neutral", icon: "alert-circle" } : statusLook(status);

export const statusName = (status: OrderStatus) =>
  lookUp(commonTexts().status, status, ticketTexts().unknownStatus);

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

export function StatusChip({ status, story }: { status: OrderStatus; story?: OrderStory }) {
  const look = story ? storyLook(status, story) : statusLook(status);
  return <Tag label={statusName(status)} {...look} />;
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
