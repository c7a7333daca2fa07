import { Strong, Text } from "@/components/Text";
import { formatDayTime } from "@/i18n/format";

/** A sentence around a time. `words` are what comes before it and after it. */
export function Deadline(props: { words: string[]; at: Date; timeZone: string }) {
  const [before, after] = props.words;
  const unbroken = formatDayTime(props.at, props.timeZone).replaceAll(" ", "\u00a0");
  return (
    <Text color="muted" center>
      {before} <Strong color="ink">{unbroken}</Strong>
      {after}
    </Text>
  );
}
