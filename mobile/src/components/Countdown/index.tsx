import { SECOND, type Instant } from "@repasse/domain/core";
import { StyleSheet } from "react-native";
import { useNow } from "@/stores/clock";
import { Text, type TextProps } from "../Text";

const twoDigits = (value: number) => String(value).padStart(2, "0");

/** Minutes and seconds left by the server's clock. Each tick redraws this text alone. */
export function Countdown({
  until,
  variant = "heading",
}: { until: Instant } & Pick<TextProps, "variant">) {
  const left = new Date(until).getTime() - useNow(SECOND).getTime();
  const seconds = Math.max(0, Math.ceil(left / SECOND));
  return (
    <Text role="timer" variant={variant} color="amber" style={styles.digits}>
      {`${twoDigits(Math.floor(seconds / 60))}:${twoDigits(seconds % 60)}`}
    </Text>
  );
}

const styles = StyleSheet.create({ digits: { fontVariant: ["tabular-nums"] } });
