import { Card } from "@/components/Card";
import { FieldError } from "@/components/FieldError";
import { LinkRow } from "@/components/LinkRow";
import { Loaded } from "@/components/Loaded";
import { Notice } from "@/components/Notice";
import { Screen } from "@/components/Screen";
import { EmptyState } from "@/components/States";
import { Text } from "@/components/Text";
import { WriteButton } from "@/components/WriteButton";
import { spacing } from "@/constants/theme";
import { formatDayTime } from "@/i18n/format";
import { sellTexts } from "@/i18n/sell";
import { queries } from "@/lib/reads/queries";
import { useRead } from "@/lib/reads/useRead";
import { now } from "@/stores/clock";
import { salesAreOpen, type EventDetail } from "@repasse/domain";
import { StyleSheet, View } from "react-native";
import { Choices } from "../Choices";
import { PriceFields } from "./PriceFields";
import { useNewListing } from "./useNewListing";

function NewListingForm({ event, onChangeShow }: { event: EventDetail; onChangeShow(): void }) {
  const t = sellTexts();
  const { venue } = event;
  const options = {
    dateId: event.dates
      .filter(({ startsAt }) => salesAreOpen({ eventStatus: event.status, startsAt }, now()))
      .map(({ id, startsAt }) => ({ id, name: formatDayTime(startsAt, venue.timeZone) })),
    sectorId: venue.sectors,
    ticketType: event.ticketTypes.map((type) => ({ id: type, name: type })),
  };
  const form = useNewListing(event.id, options);
  const lacksChoice = Object.keys(options).some((name) => name in form.errors);
  const choice = (name: keyof typeof options) => ({
    options: options[name],
    value: form.values[name],
    invalid: name in form.errors,
    onChange: (id: string) => form.set(name, id),
  });

  return (
    <Card style={styles.form}>
      <View>
        <Text variant="heading" heading={2}>
          {event.name}
        </Text>
        <Text color="muted">{`${venue.name}, ${venue.city}`}</Text>
        <LinkRow label={t.changeShow} onPress={onChangeShow} />
      </View>
      {options.dateId.length === 0 ? (
        <Notice tone="warning">{t.noDates}</Notice>
      ) : (
        <>
          <Choices label={t.date} {...choice("dateId")} />
          <Choices label={t.sector} {...choice("sectorId")} />
          <Choices label={t.type} {...choice("ticketType")} />
          <PriceFields
            quantity={{
              value: form.values.quantityTotal,
              error: form.errors.quantityTotal,
              onChange: (quantity) => form.set("quantityTotal", quantity),
            }}
            price={form.field("unitPriceCents")}
          />
          <Text variant="caption" color="muted">
            {t.paidWhen}
          </Text>
          {/* The choices may have scrolled out of sight. */}
          <FieldError error={lacksChoice ? t.choicesMissing : null} />
          <WriteButton write={form} label={t.publish} />
        </>
      )}
    </Card>
  );
}

export function NewListing({ eventId, onChangeShow }: { eventId: string; onChangeShow(): void }) {
  const t = sellTexts();
  const read = useRead(queries.event(eventId));
  const action = { label: t.changeShow, onPress: onChangeShow };
  return (
    <Screen title={t.newListing} read={read}>
      <Loaded read={read} notFound={<EmptyState icon="search" title={t.noShows} action={action} />}>
        {(event) => <NewListingForm event={event} onChangeShow={onChangeShow} />}
      </Loaded>
    </Screen>
  );
}

const styles = StyleSheet.create({ form: { gap: spacing.lg } });
