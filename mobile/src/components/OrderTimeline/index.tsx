import { Spread } from "@/components/Spread";
import { Icon } from "@/components/Icon";
import { statusLook, statusName } from "@/components/StatusChip";
import { Text } from "@/components/Text";
import { colors, spacing, tones } from "@/constants/theme";
import { commonTexts } from "@/i18n/common";
import { formatDayTime, formatTime, isPhonesTime } from "@/i18n/format";
import { ticketTexts } from "@/i18n/ticket";
import type { Order, OrderStatus, OrderStory, StagedTransfer } from "@repasse/domain";
import { StyleSheet, View } from "react-native";

interface Step {
  label: string;
  when: string;
  /** Absent from a step that is still to come. */
  status?: OrderStatus;
}

function payoutStep({ stage, paidAt, dueAt }: StagedTransfer, timeZone: string): Step {
  const label = ticketTexts().payout;
  if (stage === "paid")
    return { label, when: paidAt ? formatDayTime(paidAt, timeZone) : "", status: "completed" };
  const isDue = dueAt && (stage === "show" || stage === "new_key");
  return { label, when: isDue ? ticketTexts().due(formatDayTime(dueAt, timeZone)) : "" };
}

function stepsAfter({ status, show }: Order, { role, next, transfers }: OrderStory): Step[] {
  const t = ticketTexts();
  const names = commonTexts().status;
  const delivered = { label: names.delivered, when: t.awaited[role].delivered };
  const completed = { label: names.completed, when: t.awaited[role].completed };
  switch (next?.step) {
    case "pay":
      return [
        { label: names.paid, when: t.by(formatTime(next.at, show.timeZone)) },
        delivered,
        completed,
      ];
    case "deliver":
    case "refund_if_undelivered":
      return [delivered, completed];
    case "confirm":
      return [completed];
    case "review":
    case "refund_decision":
      return [{ label: t.decision, when: t.byOurTeam }];
    case "refund":
      return [{ label: names.refunded, when: "" }];
    default:
      return role === "seller" && status === "completed"
        ? transfers.map((payout) => payoutStep(payout, show.timeZone))
        : [];
  }
}

/** What has happened to an order, and what is still to come for this party. */
export function OrderTimeline({ order, story }: { order: Order; story: OrderStory }) {
  const taken = order.timeline.map(({ status, at }): Step => {
    return { label: statusName(status), when: formatDayTime(at, order.show.timeZone), status };
  });
  const steps = [...taken, ...stepsAfter(order, story)];
  const current = steps.filter(({ status }) => status).length - 1;

  return (
    <View style={styles.timeline}>
      <View role="list" testID="timeline">
        {steps.map(({ label, when, status }, index) => {
          const isLast = index === steps.length - 1;
          const look = status && index === current ? statusLook(status) : null;
          const accent = look && { color: tones[look.tone].text };
          const variant = look ? "label" : "body";
          return (
            <View key={index} role="listitem" accessible style={styles.step}>
              <View style={styles.rail}>
                {!status ? (
                  <View style={[styles.dot, styles.toCome]} />
                ) : accent && !isLast && status !== "completed" ? (
                  <View style={[styles.dot, styles.current, { borderColor: accent.color }]} />
                ) : (
                  <View style={[styles.dot, { backgroundColor: accent?.color ?? colors.green }]}>
                    <Icon name={look?.icon ?? "check"} size={12} color={colors.white} />
                  </View>
                )}
                {!isLast && <View style={[styles.line, index < current && styles.lineTaken]} />}
              </View>
              <Spread style={[styles.words, !isLast && styles.spaced]}>
                <Text variant={variant} color={status ? "ink" : "muted"} style={accent}>
                  {label}
                </Text>
                <Text variant={variant} color="muted" style={accent}>
                  {when}
                </Text>
              </Spread>
            </View>
          );
        })}
      </View>
      {!isPhonesTime(order.show.startsAt, order.show.timeZone) && (
        <Text variant="caption" color="muted">
          {ticketTexts().timesOf(order.show.city)}
        </Text>
      )}
    </View>
  );
}

const DOT = 20;

const styles = StyleSheet.create({
  timeline: { gap: spacing.sm },
  step: { flexDirection: "row", gap: spacing.md },
  rail: { alignItems: "center" },
  dot: {
    width: DOT,
    height: DOT,
    borderRadius: DOT / 2,
    alignItems: "center",
    justifyContent: "center",
  },
  current: { borderWidth: 6 },
  toCome: { borderWidth: 2, borderColor: colors.inputBorder },
  line: { flex: 1, width: 2, backgroundColor: colors.outline },
  lineTaken: { backgroundColor: colors.green },
  words: { flex: 1 },
  spaced: { paddingBottom: spacing.md },
});
