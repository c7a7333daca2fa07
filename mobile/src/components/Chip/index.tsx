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
import { colors, radii, shadows, sizes, spacing } from "@/constants/theme";
import { Icon, type IconName } from "../Icon";
import { Text } from "../Text";
import { Touchable } from "../Touchable";

interface Props {
  label: string;
  /** Leave it out for a chip that is an action, not a choice. */
  selected?: boolean;
  /** Looks selected, for a chip that opens a list in which something is chosen. */
  filled?: boolean;
  icon?: IconName;
  iconAfter?: IconName;
  onPress: () => void;
  accessibilityLabel?: string;
}

/** A button's chosen state, which ARIA calls "pressed" and phones call "selected". */
export const chosenState = (selected: boolean | undefined) =>
  Platform.OS === "web" ? { "aria-pressed": selected } : { "aria-selected": selected };

/** Scrolls a chip's row to it. */
const Reveal = createContext<((chip: LayoutRectangle) => void) | null>(null);

export function Chip({ label, selected, filled = selected, icon, iconAfter, ...props }: Props) {
  const color = filled ? "white" : "purple";
  const reveal = use(Reveal);
  // A row that scrolls sets no width, and a long label would run off a small screen.
  const maxWidth = useWindowDimensions().width - 2 * spacing.lg;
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
      <View
        style={[styles.chip, iconAfter && styles.tight, filled && styles.selected, { maxWidth }]}
      >
        {icon && <Icon name={icon} size={16} color={colors[color]} />}
        <Text variant="label" color={color} style={styles.label}>
          {label}
        </Text>
        {iconAfter && <Icon name={iconAfter} size={16} color={colors[color]} />}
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
  const [scrolled, setScrolled] = useState(0);
  const [contentWidth, setContentWidth] = useState(0);
  const hasMore = contentWidth - scrolled > visibleWidth + 3 * spacing.lg;

  const chips = (
    <View role="group" aria-label={props.label} style={[styles.row, props.wrap && styles.wrap]}>
      {props.children}
    </View>
  );
  if (props.wrap) return chips;
  return (
    <View style={styles.bleed}>
      <ScrollView
        ref={scroller}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={100}
        onScroll={({ nativeEvent }) => setScrolled(nativeEvent.contentOffset.x)}
        onContentSizeChange={setContentWidth}
        contentContainerStyle={styles.gutters}
      >
        <Reveal value={centre}>{chips}</Reveal>
      </ScrollView>
      {hasMore && (
        <View testID="more-chips" style={styles.more}>
          <Icon name="chevron-right" size={16} />
        </View>
      )}
    </View>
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
  tight: { gap: spacing.xs, paddingLeft: spacing.md, paddingRight: spacing.sm },
  selected: { borderColor: colors.blue, backgroundColor: colors.blue },
  label: { flexShrink: 1 },
  row: { flexDirection: "row", columnGap: spacing.sm },
  wrap: { flexWrap: "wrap" },
  bleed: { justifyContent: "center", marginHorizontal: -spacing.lg, marginVertical: -spacing.xs },
  more: {
    position: "absolute",
    right: spacing.xs,
    padding: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.white,
    pointerEvents: "none",
    ...shadows.float,
  },
  gutters: { paddingHorizontal: spacing.lg },
});
