import { StyleSheet } from "react-native";
import { radii, sizes } from "@/constants/theme";
import { Icon, type IconName } from "../Icon";
import { Touchable, type TouchableProps } from "../Touchable";

interface Props extends TouchableProps {
  icon: IconName;
  label: string;
  color?: string;
  size?: number;
}

export function IconButton({ icon, label, color, size = 24, style, ...props }: Props) {
  return (
    <Touchable aria-label={label} {...props} style={[styles.target, style]}>
      <Icon name={icon} size={size} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    width: sizes.touch,
    height: sizes.touch,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.control,
  },
});
