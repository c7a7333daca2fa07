import { colors, radii, shadows, spacing } from "@/constants/theme";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Line, Path } from "react-native-svg";

const NOTCH = 12;
/** The strip reaches this far under each half, so that no seam shows between them. */
const OVERLAP = 1;
const STRIP = 2 * (NOTCH + OVERLAP);
const BITE = `M0 ${OVERLAP} a${NOTCH} ${NOTCH} 0 0 1 0 ${2 * NOTCH}`;

function Notch() {
  return (
    <Svg width={STRIP} height={STRIP}>
      <Path d={`${BITE} V${STRIP} H${STRIP} V0 H0 Z`} fill={colors.white} />
      <Path d={BITE} fill="none" stroke={colors.purple} strokeOpacity={0.12} />
    </Svg>
  );
}

/** A paper ticket: two halves and a perforation, whose notches show the ground behind. */
export function TicketShape({ head, children }: { head: ReactNode; children: ReactNode }) {
  return (
    <View>
      <View style={styles.head}>{head}</View>
      <View aria-hidden style={styles.strip}>
        <Notch />
        <View style={styles.perforation}>
          <Svg width="100%" height={2}>
            <Line
              x2="100%"
              y1={1}
              y2={1}
              stroke={colors.outline}
              strokeWidth={2}
              strokeDasharray="6 5"
            />
          </Svg>
        </View>
        {/* On a phone, an Svg applies its own transform twice. */}
        <View style={styles.mirrored}>
          <Notch />
        </View>
      </View>
      <View style={styles.stub}>{children}</View>
    </View>
  );
}

const paper = { ...shadows.card, backgroundColor: colors.white };

const styles = StyleSheet.create({
  head: {
    ...paper,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
    overflow: "hidden",
  },
  strip: { flexDirection: "row", marginVertical: -OVERLAP, zIndex: 1 },
  perforation: {
    flex: 1,
    justifyContent: "center",
    marginHorizontal: -spacing.sm,
    backgroundColor: colors.white,
    zIndex: 1,
  },
  mirrored: { transform: [{ scaleX: -1 }] },
  stub: {
    ...paper,
    gap: spacing.lg,
    padding: spacing.lg,
    paddingTop: spacing.sm,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
});
