import { Fragment } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { colors, radii, spacing, tones } from "@/constants/theme";
import { commonTexts } from "@/i18n/common";
import { Icon } from "../Icon";
import { Text } from "../Text";

const WIDTH_FOR_ALL_NAMES = 360;

/** The three steps of buying. Where all their names don't fit, only the current one has its own. */
export function Steps({ current }: { current: 1 | 2 | 3 }) {
  const t = commonTexts();
  const { width, fontScale } = useWindowDimensions();
  const allNamesFit = width / fontScale >= WIDTH_FOR_ALL_NAMES;
  return (
    <View
      accessible
      role="img"
      aria-label={t.stepOf(current, t.steps[current - 1] ?? "")}
      style={styles.row}
    >
      {t.steps.map((name, index) => {
        const step = index + 1;
        const isCurrent = step === current;
        return (
          <Fragment key={name}>
            {step > 1 && <View style={[styles.line, step <= current && styles.lineDone]} />}
            <View style={[styles.dot, step < current && styles.done, isCurrent && styles.current]}>
              {step < current ? (
                <Icon name="check" size={16} color={colors.green} />
              ) : (
                <Text variant="tag" color={isCurrent ? "white" : "muted"} allowFontScaling={false}>
                  {step}
                </Text>
              )}
            </View>
            {(allNamesFit || isCurrent) && (
              <Text variant="tag" color={isCurrent ? "link" : "muted"}>
                {name}
              </Text>
            )}
          </Fragment>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  line: { flex: 1, height: 2, borderRadius: 1, backgroundColor: colors.outline },
  lineDone: { backgroundColor: colors.green },
  dot: {
    width: 28,
    height: 28,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.white,
  },
  done: { borderWidth: 0, backgroundColor: tones.success.ground },
  current: { borderWidth: 0, backgroundColor: colors.blue },
});
