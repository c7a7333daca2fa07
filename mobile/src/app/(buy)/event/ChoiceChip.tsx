import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { Chip, chosenState } from "@/components/Chip";
import { Dialog } from "@/components/Dialog";
import { Icon } from "@/components/Icon";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import { colors, radii, sizes, spacing } from "@/constants/theme";
import { commonTexts } from "@/i18n/common";

interface Props<Value> {
  label: string;
  accessibilityLabel?: string;
  title: string;
  /** The one with no value narrows nothing. */
  options: { value?: Value; name: string; detail?: string }[];
  value?: Value;
  onChoose: (value?: Value) => void;
}

/** A filter's chip, which opens its list of choices. */
export function ChoiceChip<Value>({ title, options, value, onChoose, ...chip }: Props<Value>) {
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Chip
        {...chip}
        iconAfter="chevron-down"
        filled={value !== undefined}
        onPress={() => setOpen(true)}
      />
      <Dialog
        visible={isOpen}
        title={title}
        cancelLabel={commonTexts().close}
        onClose={() => setOpen(false)}
      >
        <View style={styles.options}>
          {options.map(({ value: option, name, detail }) => (
            <Touchable
              key={String(option ?? "")}
              aria-label={detail ? `${name}, ${detail}` : name}
              {...chosenState(option === value)}
              onPress={() => {
                setOpen(false);
                onChoose(option);
              }}
              style={[styles.option, option === value && styles.selected]}
            >
              <View style={styles.words}>
                <Text variant="subheading">{name}</Text>
                {detail ? <Text color="muted">{detail}</Text> : null}
              </View>
              {option === value && <Icon name="check" color={colors.link} />}
            </Touchable>
          ))}
        </View>
      </Dialog>
    </>
  );
}

const styles = StyleSheet.create({
  options: { marginHorizontal: -spacing.md },
  option: {
    minHeight: sizes.control,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    borderRadius: radii.control,
  },
  selected: { backgroundColor: colors.tint },
  words: { flex: 1 },
});
