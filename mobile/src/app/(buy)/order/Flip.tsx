import { useEffect, useRef, useState, type ReactNode } from "react";
import { AccessibilityInfo, Animated, Easing, Platform, View } from "react-native";

const HALF_TURN_MS = 200;

interface FlipProps {
  flipped: boolean;
  front: ReactNode;
  back: ReactNode;
}

/**
 * Turns to its edge, swaps faces, and turns on. Only one face is ever mounted, so the
 * other can't take a touch or be read out, and each face has its own height.
 */
export function Flip({ flipped, front, back }: FlipProps) {
  const [showsBack, setShowsBack] = useState(flipped);
  /** 0 faces the user; 1 and -1 are edge on. */
  const [turn] = useState(() => new Animated.Value(0));
  const duration = useRef(HALF_TURN_MS);
  const hasSwapped = useRef(false);

  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then((isReduced) => {
      if (isReduced) duration.current = 0;
    });
  }, []);

  useEffect(() => {
    // Not in the callback below: after it, the native driver writes its last value back.
    if (hasSwapped.current) turn.setValue(-1);
    hasSwapped.current = false;

    const isLeaving = flipped !== showsBack;
    const animation = Animated.timing(turn, {
      toValue: isLeaving ? 1 : 0,
      duration: duration.current,
      easing: isLeaving ? Easing.in(Easing.quad) : Easing.out(Easing.quad),
      useNativeDriver: Platform.OS !== "web",
    });
    animation.start(({ finished }) => {
      if (!finished || !isLeaving) return;
      hasSwapped.current = true;
      setShowsBack(flipped);
    });
    return () => animation.stop();
  }, [flipped, showsBack, turn]);

  const [rotateY] = useState(() =>
    turn.interpolate({ inputRange: [-1, 1], outputRange: ["-90deg", "90deg"] }),
  );

  return (
    // With no parent of its own, iOS would sink half of the turning card behind its neighbours.
    <View collapsable={false}>
      <Animated.View style={{ transform: [{ perspective: 1600 }, { rotateY }] }}>
        {showsBack ? back : front}
      </Animated.View>
    </View>
  );
}
