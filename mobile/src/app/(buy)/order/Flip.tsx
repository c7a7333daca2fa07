import { useEffect, useState, type ReactNode } from "react";
import { View } from "react-native";
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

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
  const degrees = useSharedValue(0);

  useEffect(() => {
    if (flipped !== showsBack) {
      const turnAway = { duration: HALF_TURN_MS, easing: Easing.in(Easing.quad) };
      degrees.set(
        withTiming(90, turnAway, (finished) => {
          if (finished) scheduleOnRN(setShowsBack, flipped);
        }),
      );
    } else if (degrees.get() !== 0) {
      // From the edge, the new face comes round; from less, an interrupted turn goes back.
      const from = degrees.get() === 90 ? -90 : degrees.get();
      const turnToUser = { duration: HALF_TURN_MS, easing: Easing.out(Easing.quad) };
      degrees.set(withSequence(withTiming(from, { duration: 0 }), withTiming(0, turnToUser)));
    }
  }, [flipped, showsBack, degrees]);

  const turn = useAnimatedStyle(() => ({
    transform: [{ perspective: 1600 }, { rotateY: `${degrees.get()}deg` }],
  }));

  return (
    // With no parent of its own, iOS would sink half of the turning card behind its neighbours.
    <View collapsable={false}>
      <Animated.View style={turn}>{showsBack ? back : front}</Animated.View>
    </View>
  );
}
