import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from "react-native";
import { pressedLook } from "@/constants/theme";
import { shieldTap } from "../TapShield";

export interface TouchableProps extends Omit<PressableProps, "style" | "onPress"> {
  onPress?: () => void;
  /** Quick taps in a row all count, as on a stepper. */
  repeatable?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Touchable({ style, onPress, repeatable, ...props }: TouchableProps) {
  return (
    <Pressable
      role="button"
      {...props}
      onPress={(event) => {
        if (!repeatable) shieldTap(event);
        onPress?.();
      }}
      style={({ pressed }) => [style, pressed && pressedLook]}
    />
  );
}
