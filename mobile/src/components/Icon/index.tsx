import Feather from "@expo/vector-icons/Feather";
import { View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { colors } from "@/constants/theme";

export type IconName = keyof typeof Feather.glyphMap | "wallet";

const WALLET =
  "M19 8V5a2 2 0 0 0-2-2H5.5a2.5 2.5 0 0 0 0 5H19a2 2 0 0 1 2 2v9a2 2 0 0 1-2 2H5a2 2 0 0 1-2-2V5.5M16.5 14.5h.01";

interface Props {
  name: IconName;
  size?: number;
  color?: string;
}

/** Decoration only: the control around it carries the name. */
export function Icon({ name, size = 20, color = colors.purple }: Props) {
  return (
    <View aria-hidden style={{ width: size, height: size }}>
      {name === "wallet" ? (
        <Svg width={size} height={size} viewBox="0 0 24 24">
          <Path d={WALLET} fill="none" stroke={color} strokeWidth={2} strokeLinecap="round" />
        </Svg>
      ) : (
        <Feather name={name} size={size} color={color} style={{ lineHeight: size }} />
      )}
    </View>
  );
}
