import { Text } from "@/components/Text";
import { TextField, type TextFieldProps } from "@/components/TextField";
import { sellTexts } from "@/i18n/sell";
import { DELIVERY_PROMISES, MAX_DETAILS_LENGTH, type DeliveryPromise } from "@repasse/domain";
import { View } from "react-native";
import { Choices } from "../Choices";

interface Props {
  details: Omit<TextFieldProps, "label">;
  delivery: DeliveryPromise;
  onDelivery: (delivery: DeliveryPromise) => void;
}

/** What the buyer is promised besides the price: which seats, and when. */
export function PromiseFields({ details, delivery, onDelivery }: Props) {
  const t = sellTexts();
  return (
    <>
      <TextField label={t.details} hint={t.detailsHint(MAX_DETAILS_LENGTH)} {...details} />
      <View>
        <Choices
          label={t.delivery}
          options={DELIVERY_PROMISES.map((id) => ({ id, name: t.promises[id] }))}
          value={delivery}
          onChange={onDelivery}
        />
        <Text variant="caption" color="muted">
          {t.deliveryHint}
        </Text>
      </View>
    </>
  );
}
