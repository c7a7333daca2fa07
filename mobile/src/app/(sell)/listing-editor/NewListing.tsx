import { dateName, showDayTime } from "@/app/(buy)/show-day";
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
import { sellTexts } from "@/i18n/sell";
import { typeNoteOf } from "@/app/(buy)/type-note";
import { queries } from "@/lib/reads/queries";
import { useRead } from "@/lib/reads/useRead";
import { now } from "@/stores/clock";
import { salesAreOpen, salesWindow, typedPriceField, type EventDetail } from "@repasse/domain";
import { StyleSheet, View } from "react-native";
import { Choices } from "../Choices";
import { SuspensionNotice } from "../SuspensionNotice";
import { PriceFields } from "./PriceFields";
import { PromiseFields } from "./PromiseFields";
import { useNewListing, type Draft } from "./useNewListing";
import { WhenPaid } from "./WhenPaid";

interface Props {
  draft: Draft;
  /** Takes what is worth keeping for another show. */
  onChangeShow(kept: Draft): void;
}

function NewListingForm({ event, draft, onChangeShow }: Props & { event: EventDetail }) {
  const t = sellTexts();
  const { venue } = event;
  const options = {
    dateId: event.dates
      .filter((date) => salesAreOpen(salesWindow(event, date), now()))
      .map((date) => ({ id: date.id, name: dateName(date, venue.timeZone, showDayTime) })),
    sectorId: venue.sectors,
    ticketType: event.ticketTypes.map((type) => ({ id: type, name: type })),
  };
  const form = useNewListing(event.id, options, draft);
  const { quantityTotal: quantity, ticketType } = form.values;
  const priceCents = typedPriceField.safeParse(form.values.unitPriceCents).data;
  const typeNote = typeNoteOf(event, ticketType);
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
        <LinkRow label={t.changeShow} onPress={() => onChangeShow({ quantity, priceCents })} />
      </View>
      {options.dateId.length === 0 ? (
        <Notice tone="warning">{t.noDates}</Notice>
      ) : (
        <>
          {event.note ? (
            <Notice icon="send" title={t.howToTransfer}>
              {event.note}
            </Notice>
          ) : null}
          <Choices label={t.date} {...choice("dateId")} />
          <Choices label={t.sector} {...choice("sectorId")} />
          <Choices label={t.type} {...choice("ticketType")} />
          {typeNote ? (
            <Notice tone="warning" icon="alert-triangle">
              {typeNote}
            </Notice>
          ) : null}
          <PriceFields
            quantity={{
              value: quantity,
              error: form.errors.quantityTotal,
              onChange: (total) => form.set("quantityTotal", total),
            }}
            price={form.field("unitPriceCents")}
            place={form.values}
          />
          <PromiseFields
            details={form.field("details")}
            delivery={form.values.delivery}
            onDelivery={(delivery) => form.set("delivery", delivery)}
          />
          <WhenPaid proceedsCents={quantity * (priceCents ?? 0)} />
          {/* The choices may have scrolled out of sight. */}
          <FieldError error={lacksChoice ? t.choicesMissing : null} />
          <WriteButton write={form} label={t.publish} />
        </>
      )}
    </Card>
  );
}

export function NewListing({ eventId, ...props }: Props & { eventId: string }) {
  const t = sellTexts();
  const read = useRead(queries.event(eventId));
  const action = { label: t.changeShow, onPress: () => props.onChangeShow({}) };
  return (
    <Screen title={t.newListing} read={read}>
      <SuspensionNotice />
      <Loaded read={read} notFound={<EmptyState icon="search" title={t.noShows} action={action} />}>
        {(event) => <NewListingForm event={event} {...props} />}
      </Loaded>
    </Screen>
  );
}

const styles = StyleSheet.create({ form: { gap: spacing.lg } });
