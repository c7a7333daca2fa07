import {
  createContext,
  use,
  useCallback,
  useEffect,
  useRef,
  useState,
  type ReactNode,
} from "react";
import {
  Platform,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
  type LayoutRectangle,
} from "react-native";
import { colors, radii, sizes, spacing } from "@/constants/theme";
import { Icon, type IconName } from "../Icon";
import { Text } from "../Text";
import { Touchable } from "../Touchable";

interface Props {
  label: string;
  /** Leave it out for a chip that is an action, not a choice. */
  selected?: boolean;
  icon?: IconName;
  onPress: () => void;
  accessibilityLabel?: string;
}

/** A button's chosen state, which ARIA calls "pressed" and phones call "selected". */
export const chosenState = (selected: boolean | undefined) =>
  Platform.OS === "web" ? { "aria-pressed": selected } : { "aria-selected": selected };

/** Scrolls a chip's row to it. */
const Reveal = createContext<((chip: LayoutRectangle) => void) | null>(null);

export function Chip({ label, selected, icon, ...props }: Props) {
  const color = selected ? "white" : "purple";
  const reveal = use(Reveal);
  const [place, setPlace] = useState<LayoutRectangle>();
  useEffect(() => {
    if (selected && place) reveal?.(place);
  }, [selected, place, reveal]);

  return (
    <Touchable
      {...props}
      {...chosenState(selected)}
      onLayout={({ nativeEvent }) => setPlace(nativeEvent.layout)}
      style={styles.target}
    >
      <View style={[styles.chip, selected && styles.selected]}>
        {icon && <Icon name={icon} size={16} color={colors[color]} />}
        <Text variant="label" color={color} style={styles.label}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

/** Wraps onto more lines, or scrolls sideways from one edge of the screen to the other. */
export function ChipRow(props: { label: string; wrap?: boolean; children: ReactNode }) {
  const scroller = useRef<ScrollView>(null);
  const visibleWidth = Math.min(useWindowDimensions().width, sizes.column) - 2 * spacing.lg;
  const centre = useCallback(
    ({ x, width }: LayoutRectangle) =>
      scroller.current?.scrollTo({
        x: x + width <= visibleWidth ? 0 : x - Math.max(0, visibleWidth - width) / 2,
      }),
    [visibleWidth],
  );

  const chips = (
    <View role="group" aria-label={props.label} style={[styles.row, props.wrap && styles.wrap]}>
      {props.children}
    </View>
  );
  if (props.wrap) return chips;
  return (
    <ScrollView
      ref={scroller}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.gutters}
    >
      <Reveal value={centre}>{chips}</Reveal>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.touch, maxWidth: "100%", justifyContent: "center" },
  chip: {
    minHeight: 36,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: 14,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.white,
  },
  selected: { borderColor: colors.blue, backgroundColor: colors.blue },
  label: { flexShrink: 1 },
  row: { flexDirection: "row", columnGap: spacing.sm },
  wrap: { flexWrap: "wrap" },
  scroller: { flexGrow: 0, marginHorizontal: -spacing.lg, marginVertical: -spacing.xs },
  gutters: { paddingHorizontal: spacing.lg },
});
