import { useEffect } from "react";
import { StyleSheet, View, type GestureResponderEvent } from "react-native";
import { create } from "zustand";

/** The longest gap that phones and desktops count as a double tap. */
const DOUBLE_TAP_MS = 500;
/** How far a thumb strays between the two taps. */
const REACH = 28;

const useLastTap = create<{ spot: { x: number; y: number } | null }>(() => ({ spot: null }));

/** A press from a keyboard or a screen reader has no place, and needs no shield. */
export function shieldTap(event?: GestureResponderEvent) {
  const { pageX: x, pageY: y } = event?.nativeEvent ?? {};
  if (x && y) useLastTap.setState({ spot: { x, y } });
}

/**
 * Covers the spot of the last tap for a moment, so that the second tap of a double tap does not
 * reach whatever the first has put there. One stands over the app, and one over each dialog.
 */
export function TapShield() {
  const { spot } = useLastTap();
  useEffect(() => {
    if (!spot) return;
    const timer = setTimeout(() => useLastTap.setState({ spot: null }), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [spot]);

  if (!spot) return null;
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.screen]}>
      <View
        onStartShouldSetResponder={() => true}
        style={[styles.shield, { left: spot.x - REACH, top: spot.y - REACH }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { overflow: "hidden", pointerEvents: "box-none" },
  shield: { position: "absolute", width: 2 * REACH, height: 2 * REACH },
});
