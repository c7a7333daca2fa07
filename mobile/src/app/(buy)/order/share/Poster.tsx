import { colors, fonts } from "@/constants/theme";
import { formatFullDay } from "@/i18n/format";
import { ticketTexts } from "@/i18n/ticket";
import type { Show } from "@repasse/domain";
import type { Ref } from "react";
import { PixelRatio, StyleSheet, Text, View, type TextProps } from "react-native";
import Svg, { Line } from "react-native-svg";
import { POSTER, POSTER_COLORS, PosterArt } from "./PosterArt";
import { IMAGE_PIXELS } from "./size";

/** All that the image may tell: nothing of the order, its price or its buyer. */
type Outing = Pick<Show, "eventName" | "startsAt" | "timeZone" | "sectorName">;

// A picture's words keep their size whatever the phone's text size is.
const Words = (props: TextProps) => <Text allowFontScaling={false} {...props} />;

/** Shrinks a text that is longer than `fits` characters, so that it covers the same area. */
const fitted = (size: number, text: string, fits: number) =>
  size * Math.min(1, Math.sqrt(fits / text.length));

/** The "I'm going!" image, laid out off screen with one of its pixels to each of the screen's. */
export function Poster({ outing, ref }: { outing: Outing; ref: Ref<View> }) {
  const t = ticketTexts();
  const unit = IMAGE_PIXELS.width / POSTER.width / PixelRatio.get();
  const size = { width: POSTER.width * unit, height: POSTER.height * unit };
  const styles = stylesIn(unit);
  const type = (fontSize: number) => ({
    fontSize: fontSize * unit,
    lineHeight: 1.16 * fontSize * unit,
    letterSpacing: -0.02 * fontSize * unit,
  });
  const { eventName, sectorName } = outing;
  const [, artist = eventName, tour] = /^(.+?:) (.+)$/.exec(eventName) ?? [];
  const nameType = type(fitted(29, eventName, 30));

  return (
    <View aria-hidden style={styles.offScreen}>
      <View ref={ref} collapsable={false} testID="poster" style={[styles.poster, size]}>
        <PosterArt {...size} />
        <View style={styles.headline}>
          <Words style={[styles.first, type(94)]}>{t.going[0]}</Words>
          <Words style={[styles.second, type(94)]}>{t.going[1]}</Words>
        </View>
        <View style={styles.ticketArea}>
          <View style={styles.ticket}>
            <Words style={[styles.bold, nameType]}>{artist}</Words>
            {tour && <Words style={[styles.bold, styles.tour, nameType]}>{tour}</Words>}
            <View style={styles.perforation}>
              <View style={styles.notch} />
              <Svg width={250 * unit} height={2 * unit} viewBox="0 -1 250 2">
                <Line x2={250} stroke={colors.outline} strokeWidth={2} strokeDasharray="6 5" />
              </Svg>
              <View style={styles.notch} />
            </View>
            <View style={styles.facts}>
              <View>
                <Words style={[styles.label, type(13)]}>{t.date}</Words>
                <Words style={[styles.bold, type(17)]}>
                  {formatFullDay(outing.startsAt, outing.timeZone)}
                </Words>
              </View>
              <View style={styles.sector}>
                <Words style={[styles.label, type(13)]}>{t.sector}</Words>
                <Words style={[styles.bold, type(fitted(17, sectorName, 20))]}>{sectorName}</Words>
              </View>
            </View>
          </View>
        </View>
      </View>
    </View>
  );
}

const tilt = { transform: [{ rotate: "-5deg" }] };

const stylesIn = (unit: number) =>
  StyleSheet.create({
    offScreen: { position: "absolute", top: 0, left: -10_000, pointerEvents: "none" },
    poster: { backgroundColor: POSTER_COLORS.night, overflow: "hidden" },
    headline: { ...tilt, position: "absolute", top: 62 * unit, left: 24 * unit, right: 0 },
    first: { fontFamily: fonts.bold, color: colors.white },
    second: { fontFamily: fonts.bold, color: POSTER_COLORS.gold, marginTop: -20 * unit },
    ticketArea: {
      position: "absolute",
      top: 280 * unit,
      left: 34 * unit,
      width: 292 * unit,
      minHeight: 200 * unit,
      justifyContent: "center",
    },
    ticket: { ...tilt, padding: 22 * unit, borderRadius: 18 * unit, backgroundColor: colors.white },
    bold: { fontFamily: fonts.bold, color: colors.ink },
    tour: { color: colors.purple },
    perforation: {
      flexDirection: "row",
      alignItems: "center",
      justifyContent: "space-between",
      marginVertical: 6 * unit,
      marginHorizontal: -33 * unit,
    },
    notch: {
      width: 22 * unit,
      height: 22 * unit,
      borderRadius: 11 * unit,
      backgroundColor: POSTER_COLORS.plum,
    },
    facts: { flexDirection: "row", justifyContent: "space-between", gap: 14 * unit },
    sector: { flexShrink: 1 },
    label: { fontFamily: fonts.regular, color: colors.muted, marginBottom: 3 * unit },
  });
