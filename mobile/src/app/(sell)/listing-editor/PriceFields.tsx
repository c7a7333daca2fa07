import { Spread } from "@/components/Spread";
import { FieldError } from "@/components/FieldError";
import { Stepper } from "@/components/Stepper";
import { Text } from "@/components/Text";
import { TextField, type TextFieldProps } from "@/components/TextField";
import { colors, radii, spacing } from "@/constants/theme";
import { money } from "@/i18n/format";
import { sellTexts } from "@/i18n/sell";
import { MAX_QUANTITY, priceOrder, typedPriceField } from "@repasse/domain";
import { StyleSheet, View } from "react-native";
import { LowestPrice, type Place } from "./LowestPrice";

interface Props {
  quantity: { value: number; error?: string; onChange: (value: number) => void };
  /** How many of that quantity are sold or reserved already. */
  committed?: number;
  price: Omit<TextFieldProps, "label">;
  /** The tickets that this price competes with. */
  place: Place;
}

/** Quantity and price, with the price read back and what it would bring in. */
export function PriceFields({ quantity, committed = 0, price, place }: Props) {
  const t = sellTexts();
  const cents = typedPriceField.safeParse(price.value).data;
  const toSell = quantity.value - committed;

  return (
    <>
      <View>
        <Spread>
          <View style={styles.words}>
            <Text variant="label">{t.quantity}</Text>
            {committed > 0 && (
              <Text variant="caption" color="muted">
                {t.committed(committed)}
              </Text>
            )}
          </View>
          <Stepper label={t.quantity} min={1} max={MAX_QUANTITY} {...quantity} />
        </Spread>
        <FieldError error={quantity.error} />
      </View>
      <TextField
        label={t.price}
        inputMode="decimal"
        hint={cents ? t.priceHint(money(cents), money(priceOrder(1, cents).totalCents)) : t.inReais}
        {...price}
      />
      <LowestPrice {...place} />
      {cents !== undefined && toSell > 0 && (
        <Spread accessible style={styles.proceeds}>
          <View style={styles.words}>
            <Text variant="label">{t.youReceive}</Text>
            <Text variant="caption" color="muted">
              {t.ifAllSell(toSell)}
            </Text>
          </View>
          <Text variant="heading" color="purple">
            {money(priceOrder(toSell, cents).subtotalCents)}
          </Text>
        </Spread>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  words: { flexGrow: 1, flexBasis: 120 },
  proceeds: { padding: spacing.md, borderRadius: radii.control, backgroundColor: colors.strip },
});
