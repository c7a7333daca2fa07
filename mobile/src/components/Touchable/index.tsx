import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from "react-native";
import { pressedLook } from "@/constants/theme";

export interface TouchableProps extends Omit<PressableProps, "style" | "onPress"> {
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
}

export function Touchable({ style, onPress, ...props }: TouchableProps) {
  return (
    <Pressable
      role="button"
      {...props}
      onPress={() => onPress?.()}
      style={({ pressed }) => [style, pressed && pressedLook]}
    />
  );
}
