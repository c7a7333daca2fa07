import { Chip, ChipRow } from "@/components/Chip";
import { FieldError } from "@/components/FieldError";
import { Text } from "@/components/Text";
import { fieldText } from "@/i18n/errors";
import { View } from "react-native";

interface Props<Id> {
  label: string;
  options: { id: Id; name: string }[];
  value: Id;
  invalid?: boolean;
  onChange: (id: Id) => void;
}

/** A form's field whose value is one of a few chips. */
export function Choices<Id extends string>({ label, options, value, ...props }: Props<Id>) {
  return (
    <View>
      <Text variant="label">{label}</Text>
      <ChipRow wrap label={label}>
        {options.map(({ id, name }) => (
          <Chip key={id} label={name} selected={id === value} onPress={() => props.onChange(id)} />
        ))}
      </ChipRow>
      <FieldError error={props.invalid ? fieldText("unknown_choice") : null} />
    </View>
  );
}
