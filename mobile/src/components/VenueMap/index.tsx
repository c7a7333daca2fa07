import {
  labelSectors,
  sectorAt,
  type LabelLine,
  type Offer,
  type Sector,
  type Venue,
} from "@repasse/domain/core";
import { Image } from "expo-image";
import { useMemo, useRef, useState } from "react";
import { StyleSheet, View, type GestureResponderEvent } from "react-native";
import Svg, { Polygon } from "react-native-svg";
import { colors, pressedLook } from "@/constants/theme";
import { money } from "@/i18n/format";
import { venueMapTexts } from "@/i18n/venue-map";
import { shieldTap } from "../TapShield";
import { SectorKey } from "./SectorKey";
import { SectorName, SectorTick } from "./SectorLabel";

interface Props {
  venue: Venue;
  /** Those of one date. */
  offers?: Offer[];
  selectedSectorId?: string;
  ownSectorId?: string;
  onSectorPress?: (sectorId: string) => void;
  /** No labels, and a tick on the selected sector. */
  bare?: boolean;
}

const MAX_HEIGHT = 320;
/** How far beside a sector a tap still counts, in points. */
const TAP_SLACK = 12;

const pointsOf = ({ polygon }: Sector) => polygon.map(({ x, y }) => `${x},${y}`).join(" ");

/** The operator's image, with the sectors drawn over it in the map's own units. */
export function VenueMap(props: Props) {
  const { venue, offers, selectedSectorId, ownSectorId, onSectorPress, bare } = props;
  const [width, setWidth] = useState(0);
  const [pressedId, setPressedId] = useState<string>();
  // On a busy phone, a tap's start and end arrive with no render between them.
  const touchedId = useRef<string>(undefined);
  const { mapWidth, mapHeight, sectors } = venue;
  const aspectRatio = mapWidth / mapHeight;
  const scale = width / mapWidth;
  const lineWidth = (points: number) => (scale ? points / scale : 0);
  const prices = useMemo(
    () => new Map(offers?.map((offer) => [offer.sectorId, money(offer.lowestPriceCents)])),
    [offers],
  );
  const selected = sectors.find(({ id }) => id === selectedSectorId);
  const own = sectors.find(({ id }) => id === ownSectorId);

  const labels = useMemo(() => {
    if (bare || scale === 0) return [];
    return labelSectors(sectors, scale, ({ id }) => {
      const price = prices.get(id);
      const lines: LabelLine[] = price ? [{ kind: "price", text: price }] : [];
      if (id === ownSectorId) lines.push({ kind: "own", text: venueMapTexts().yourSector });
      return lines;
    });
  }, [bare, sectors, scale, prices, ownSectorId]);

  const fillOf = (id: string) => {
    if (id === selectedSectorId) return colors.blue;
    return prices.has(id) ? colors.sectorOnOffer : colors.inactive;
  };

  const sectorUnder = ({ nativeEvent: { locationX, locationY } }: GestureResponderEvent) =>
    sectorAt(sectors, { x: locationX / scale, y: locationY / scale }, TAP_SLACK / scale)?.id;

  // Not Pressable, whose press has no location in a browser. A scroll takes the touch away.
  const touches = onSectorPress && {
    onStartShouldSetResponder: () => true,
    onResponderGrant(event: GestureResponderEvent) {
      touchedId.current = sectorUnder(event);
      setPressedId(touchedId.current);
    },
    onResponderTerminate: () => setPressedId(undefined),
    onResponderRelease(event: GestureResponderEvent) {
      const sectorId = sectorUnder(event);
      setPressedId(undefined);
      if (!sectorId || sectorId !== touchedId.current) return;
      shieldTap(event);
      onSectorPress(sectorId);
    },
  };

  return (
    <View style={[styles.place, { maxWidth: MAX_HEIGHT * aspectRatio }]}>
      <View
        accessible
        role="img"
        aria-label={describe(props, prices)}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        style={{ aspectRatio }}
        {...touches}
      >
        <View style={[StyleSheet.absoluteFill, styles.drawing]}>
          <Image
            source={{ uri: venue.mapImageUrl }}
            accessibilityLabel=""
            contentFit="fill"
            style={StyleSheet.absoluteFill}
          />
          <View style={StyleSheet.absoluteFill}>
            <Svg width="100%" height="100%" viewBox={`0 0 ${mapWidth} ${mapHeight}`}>
              {sectors.map((sector) => (
                <Polygon
                  key={sector.id}
                  testID={`sector-${sector.id}`}
                  points={pointsOf(sector)}
                  fill={fillOf(sector.id)}
                  fillOpacity={sector.id === pressedId ? pressedLook.opacity : 1}
                  stroke={colors.white}
                  strokeWidth={lineWidth(1)}
                  strokeLinejoin="round"
                />
              ))}
              {own && (
                <Polygon
                  points={pointsOf(own)}
                  fill="none"
                  stroke={colors.purple}
                  strokeWidth={lineWidth(3)}
                  strokeLinejoin="round"
                />
              )}
            </Svg>
          </View>
          {bare && selected && scale > 0 && <SectorTick sector={selected} scale={scale} />}
          {labels.map((label) => (
            <SectorName
              key={label.sector.id}
              {...label}
              scale={scale}
              isSelected={label.sector === selected}
              isOnOffer={prices.has(label.sector.id)}
            />
          ))}
        </View>
      </View>
      <SectorKey {...{ labels, prices }} />
    </View>
  );
}

/** All that the colours say, for a screen reader. */
function describe({ venue, selectedSectorId, ownSectorId }: Props, prices: Map<string, string>) {
  const t = venueMapTexts();
  const nameOf = (sectorId?: string) => venue.sectors.find(({ id }) => id === sectorId)?.name;
  const onOffer = venue.sectors.flatMap(({ id, name }) => {
    const price = prices.get(id);
    return price ? t.sectorFrom(name, price) : [];
  });
  const facts = [
    [t.chosen, nameOf(selectedSectorId)],
    [t.yourSector, nameOf(ownSectorId)],
    [t.onOffer, onOffer.join(", ")],
  ].flatMap(([label, value]) => (value ? `${label}: ${value}.` : []));
  return [t.mapOf(venue.name), ...facts].join(" ");
}

const styles = StyleSheet.create({
  place: { width: "100%", alignSelf: "center" },
  // A touch's location is counted from the view that it lands on, so that must be the map itself.
  drawing: { pointerEvents: "none" },
});
