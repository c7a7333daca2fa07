import {
  holdsBox,
  LABEL_LINE_HEIGHT,
  labelSpot,
  type Point,
  type Sector,
  type SectorLabel,
} from "@repasse/domain/core";
import { StyleSheet, View } from "react-native";
import { colors, fonts } from "@/constants/theme";
import { Icon } from "../Icon";
import { Text } from "../Text";

interface Placed {
  sector: Sector;
  /** Points on screen for each of the map's units. */
  scale: number;
}

const centredOn = (spot: Point, scale: number, width: number, height: number) => ({
  left: spot.x * scale - width / 2,
  top: spot.y * scale - height / 2,
  width,
  height,
});

/** Spare room on both sides, so that a line wider than its estimate is never wrapped. */
const OVERHANG = 40;

export function SectorName(
  props: SectorLabel & { scale: number; isSelected: boolean; isOnOffer: boolean },
) {
  const { spot, label, scale, isSelected, isOnOffer } = props;
  const plainColor = isOnOffer ? "ink" : "muted";
  return (
    <View
      style={[
        styles.label,
        centredOn(spot, scale, label.width + OVERHANG, label.height),
        label.isTurned && styles.turned,
      ]}
    >
      {label.lines.map(({ kind, text, fontSize }, index) => (
        <Text
          key={index}
          allowFontScaling={false}
          color={isSelected ? "white" : kind === "own" ? "purple" : plainColor}
          style={[
            { fontSize, lineHeight: fontSize * LABEL_LINE_HEIGHT },
            kind !== "name" && styles.bold,
          ]}
        >
          {text}
        </Text>
      ))}
    </View>
  );
}

const TICK_SIZES = [24, 18, 12];

export function SectorTick({ sector: { polygon }, scale }: Placed) {
  const spot = labelSpot(polygon, 1 / scale);
  const size = TICK_SIZES.find((side) => holdsBox(polygon, spot, side / scale, side / scale));
  if (!size) return null;
  return (
    <View style={[styles.label, centredOn(spot, scale, size, size)]}>
      <Icon name="check" size={size} color={colors.white} />
    </View>
  );
}

const styles = StyleSheet.create({
  label: { position: "absolute", alignItems: "center", justifyContent: "center" },
  turned: { transform: [{ rotate: "-90deg" }] },
  bold: { fontFamily: fonts.bold, letterSpacing: -0.2 },
});
