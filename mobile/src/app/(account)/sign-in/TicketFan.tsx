import { StyleSheet, View } from "react-native";
import { CoverArt } from "@/components/CoverArt";
import { colors, radii, spacing } from "@/constants/theme";

const TICKETS = [
  { motif: "hills", tilt: "-8deg", drop: 10 },
  { motif: "sunset", tilt: "0deg", drop: 0 },
  { motif: "vinyl", tilt: "8deg", drop: 10 },
] as const;

export function TicketFan() {
  return (
    <View aria-hidden style={styles.fan}>
      {TICKETS.map(({ motif, tilt, drop }) => (
        <View
          key={motif}
          style={[styles.ticket, { transform: [{ translateY: drop }, { rotate: tilt }] }]}
        >
          <View style={styles.paper}>
            <CoverArt eventId={motif} motif={motif} style={styles.art} />
            <View style={styles.perforation}>
              {[0, 1, 2, 3, 4, 5, 6].map((dash) => (
                <View key={dash} style={styles.dash} />
              ))}
            </View>
            <View style={[styles.print, styles.name]} />
            <View style={[styles.print, styles.seat]} />
          </View>
          <View style={[styles.notch, { left: -NOTCH / 2 }]} />
          <View style={[styles.notch, { right: -NOTCH / 2 }]} />
        </View>
      ))}
    </View>
  );
}

const NOTCH = 18;

const styles = StyleSheet.create({
  fan: {
    flexDirection: "row",
    justifyContent: "center",
    gap: spacing.lg,
    paddingHorizontal: spacing.md,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xxl,
  },
  ticket: { flex: 1, maxWidth: 96 },
  paper: { height: 120, overflow: "hidden", borderRadius: radii.control },
  art: { height: 70 },
  perforation: {
    height: 50,
    flexDirection: "row",
    justifyContent: "space-between",
    paddingHorizontal: 14,
    paddingTop: 13,
    backgroundColor: colors.white,
  },
  dash: { width: 5, height: 1.5, backgroundColor: colors.mutedOnDark },
  print: { position: "absolute", left: 14, height: 6, borderRadius: 3 },
  name: { top: 94, width: 50, backgroundColor: colors.purple },
  seat: { top: 105, width: 28, backgroundColor: colors.orange },
  notch: {
    position: "absolute",
    top: 84 - NOTCH / 2,
    width: NOTCH,
    height: NOTCH,
    borderRadius: NOTCH / 2,
    backgroundColor: colors.ink,
  },
});
