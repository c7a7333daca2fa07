import { SECOND, type Instant } from "@repasse/domain";
import { useEffect, useEffectEvent } from "react";
import { StyleSheet } from "react-native";
import { useNow } from "@/stores/clock";
import { Text, type TextProps } from "../Text";

const twoDigits = (value: number) => String(value).padStart(2, "0");

/** Minutes and seconds left by the server's clock. Each tick redraws this text alone. */
export function Countdown({
  until,
  onEnd,
  ...text
}: TextProps & { until: Instant; onEnd?: () => void }) {
  const left = new Date(until).getTime() - useNow(SECOND).getTime();
  const seconds = Math.max(0, Math.ceil(left / SECOND));
  const hasEnded = seconds === 0;
  const reportEnd = useEffectEvent(() => onEnd?.());
  useEffect(() => {
    if (hasEnded) reportEnd();
  }, [hasEnded]);

  return (
    <Text
      role="timer"
      variant="heading"
      color="amber"
      {...text}
      style={[styles.digits, text.style]}
    >
      {`${twoDigits(Math.floor(seconds / 60))}:${twoDigits(seconds % 60)}`}
    </Text>
  );
}

const styles = StyleSheet.create({ digits: { fontVariant: ["tabular-nums"] } });
