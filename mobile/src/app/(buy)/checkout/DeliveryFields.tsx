import { MAX_BUYER_NOTE_LENGTH, type EventDetail } from "@repasse/domain";
import { useState } from "react";
import { StyleSheet } from "react-native";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { EmailField } from "@/components/EmailField";
import { IconLine } from "@/components/IconLine";
import { TextField } from "@/components/TextField";
import { spacing } from "@/constants/theme";
import { checkoutTexts } from "@/i18n/checkout";
import type { Checkout } from "./useCheckout";

export function DeliveryFields({ event, checkout }: { event: EventDetail; checkout: Checkout }) {
  const t = checkoutTexts();
  const { form, isUnanswered } = checkout;
  const [hasNote, setHasNote] = useState(form.values.buyerNote !== "");
  const typing = {
    readOnly: form.busy || isUnanswered,
    // Only the button pays, since it is what waits for a change to be accepted.
    onSubmitEditing: undefined,
    enterKeyHint: "done",
  } as const;

  return (
    <Card style={styles.card}>
      <EmailField label={t.email} hint={t.emailHint} {...form.field("deliveryEmail")} {...typing} />
      {event.note ? <IconLine icon="info">{event.note}</IconLine> : null}
      {hasNote ? (
        <TextField
          autoFocus={form.values.buyerNote === ""}
          label={t.note}
          hint={t.noteHint}
          maxLength={MAX_BUYER_NOTE_LENGTH}
          {...form.field("buyerNote")}
          {...typing}
        />
      ) : (
        <Button
          small
          variant="link"
          icon="plus"
          label={t.addNote}
          disabled={typing.readOnly}
          onPress={() => setHasNote(true)}
          style={styles.addNote}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  addNote: { justifyContent: "flex-start", marginVertical: -spacing.sm, paddingHorizontal: 0 },
});
