import type { EventDetail } from "@repasse/domain";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { CoverArt } from "@/components/CoverArt";
import { Text } from "@/components/Text";
import { radii, spacing } from "@/constants/theme";

interface Props {
  event: EventDetail;
  detail: string;
  /** It is the screen's title and stands on the backdrop, where grey text would be too faint. */
  isTitle?: boolean;
  aside?: ReactNode;
}

export function EventHeading({ event, detail, isTitle, aside }: Props) {
  return (
    <View style={styles.row}>
      <CoverArt eventId={event.id} imageUrl={event.imageUrl} style={styles.thumbnail} />
      <View style={styles.words}>
        <Text variant={isTitle ? "heading" : "subheading"} heading={isTitle ? 1 : 2}>
          {event.name}
        </Text>
        <Text color={isTitle ? "purple" : "muted"}>{detail}</Text>
      </View>
      {aside}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: spacing.md },
  thumbnail: { width: 48, height: 48, borderRadius: radii.control },
  words: { flex: 1, justifyContent: "center", gap: 2 },
});
