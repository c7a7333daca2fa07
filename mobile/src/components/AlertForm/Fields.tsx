import { useNavigation } from "@react-navigation/native";
import {
  formatPlainAmount,
  priceOrder,
  typedPriceField,
  type EventDetail,
  type TicketAlert,
} from "@repasse/domain";
import { View } from "react-native";
import { z } from "zod";
import { formatDay, money } from "@/i18n/format";
import { currentLanguage } from "@/i18n/language";
import { alertTexts } from "@/i18n/notices";
import { api } from "@/lib/client";
import { useForm } from "@/lib/forms/useForm";
import { useUserId } from "@/stores/session";
import { Chip, ChipRow } from "../Chip";
import { Text } from "../Text";
import { TextField } from "../TextField";
import { WriteButton } from "../WriteButton";

interface Props {
  event: EventDetail;
  dateId: string;
  saved?: TicketAlert;
  onSaved: (alert: TicketAlert) => void;
}

const schemaFor = ({ maxPriceCents }: { maxPriceCents: string }) =>
  z.object({
    isAnyDate: z.boolean(),
    maxPriceCents: maxPriceCents.trim() ? typedPriceField : z.string().transform(() => null),
  });

export function Fields({ event, dateId, saved, onSaved }: Props) {
  const t = alertTexts();
  const navigation = useNavigation();
  const isSignedIn = useUserId() !== null;
  const form = useForm({
    schema: schemaFor,
    initial: {
      isAnyDate: saved?.dateId === null,
      maxPriceCents: saved?.maxPriceCents
        ? formatPlainAmount(saved.maxPriceCents, currentLanguage())
        : "",
    },
    askBeforeLeaving: false,
    async send({ isAnyDate, maxPriceCents }) {
      // Signing in leads back here, with what was typed.
      if (!isSignedIn) return navigation.navigate("SignIn");
      onSaved(await api.saveAlert(event.id, { dateId: isAnyDate ? null : dateId, maxPriceCents }));
    },
  });
  const { isAnyDate } = form.values;
  const date = event.dates.find(({ id }) => id === dateId);
  const cents = typedPriceField.safeParse(form.values.maxPriceCents).data;

  return (
    <>
      {date && (
        <View>
          <Text variant="label">{t.forWhich}</Text>
          <ChipRow wrap label={t.forWhich}>
            <Chip
              label={date.label ?? formatDay(date.startsAt, event.venue.timeZone)}
              selected={!isAnyDate}
              onPress={() => form.set("isAnyDate", false)}
            />
            <Chip
              label={t.anyDate}
              selected={isAnyDate}
              onPress={() => form.set("isAnyDate", true)}
            />
          </ChipRow>
        </View>
      )}
      <TextField
        label={t.topPrice}
        inputMode="decimal"
        hint={cents ? t.withFee(money(cents), money(priceOrder(1, cents).totalCents)) : t.beforeFee}
        {...form.field("maxPriceCents")}
      />
      <WriteButton write={form} icon="bell" label={saved ? t.save : t.tellMe} />
    </>
  );
}
