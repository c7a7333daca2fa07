import { StyleSheet, View } from "react-native";
import { radii, tones, type Tone } from "@/constants/theme";
import { Icon, type IconName } from "../Icon";

export function IconBadge({
  icon,
  tone,
  size = 40,
}: {
  icon: IconName;
  tone: Tone;
  size?: number;
}) {
  const { text, ground } = tones[tone];
  return (
    <View style={[styles.badge, { width: size, height: size, backgroundColor: ground }]}>
      <Icon name={icon} size={size / 2} color={text} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { alignItems: "center", justifyContent: "center", borderRadius: radii.pill },
});
