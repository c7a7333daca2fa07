import { Strong, Text } from "@/components/Text";
import { formatDayTime } from "@/i18n/format";

/** A sentence around a time. `words` are what comes before it and after it. */
export function Deadline(props: { words: string[]; at: Date; timeZone: string }) {
  const [before, after] = props.words;
  return (
    <Text color="muted" center>
      {before} <Strong color="ink">{formatDayTime(props.at, props.timeZone)}</Strong>
      {after}
    </Text>
  );
}
