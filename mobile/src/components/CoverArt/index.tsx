import { Image } from "expo-image";
import { memo, useState, type ReactNode } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import Svg, { Path } from "react-native-svg";
import { paintCover, type Motif } from "./motifs";
import { HEIGHT, WIDTH } from "./shapes";

interface CoverArtProps {
  eventId: string;
  imageUrl?: string | null;
  /** Otherwise it follows from the event's id. */
  motif?: Motif;
  /** Gives the size and the corners; the picture is cropped to fill them. */
  style?: StyleProp<ViewStyle>;
  /** Drawn over the picture. */
  children?: ReactNode;
}

/** A show's picture, or art drawn from its id while there is none to show. */
export function CoverArt({ eventId, imageUrl, motif, style, children }: CoverArtProps) {
  const [loadedUrl, setLoadedUrl] = useState<string>();
  return (
    <View style={[styles.frame, style]}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        {(!imageUrl || loadedUrl !== imageUrl) && <Painting eventId={eventId} motif={motif} />}
        {imageUrl ? (
          <Image
            source={{ uri: imageUrl }}
            recyclingKey={imageUrl}
            accessibilityLabel=""
            contentFit="cover"
            onLoad={() => setLoadedUrl(imageUrl)}
            style={StyleSheet.absoluteFill}
          />
        ) : null}
      </View>
      {children}
    </View>
  );
}

const Painting = memo(function Painting({
  eventId,
  motif,
}: Pick<CoverArtProps, "eventId" | "motif">) {
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox={`0 0 ${WIDTH} ${HEIGHT}`}
      preserveAspectRatio="xMidYMid slice"
    >
      {paintCover(eventId, motif).map(({ d, color, opacity, lineWidth }, index) =>
        lineWidth ? (
          <Path
            key={index}
            d={d}
            fill="none"
            stroke={color}
            strokeOpacity={opacity}
            strokeWidth={lineWidth}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        ) : (
          <Path key={index} d={d} fill={color} fillOpacity={opacity} />
        ),
      )}
    </Svg>
  );
});

const styles = StyleSheet.create({
  frame: { overflow: "hidden" },
});
