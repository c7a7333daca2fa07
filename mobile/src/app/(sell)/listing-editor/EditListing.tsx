import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { Divider } from "@/components/Divider";
import { LinkRow } from "@/components/LinkRow";
import { Loaded } from "@/components/Loaded";
import { Notice } from "@/components/Notice";
import { Screen } from "@/components/Screen";
import { EmptyState } from "@/components/States";
import { Text } from "@/components/Text";
import { WriteButton, WriteNotice } from "@/components/WriteButton";
import { spacing } from "@/constants/theme";
import { commonTexts } from "@/i18n/common";
import { salesTexts } from "@/i18n/sales";
import { sellTexts } from "@/i18n/sell";
import { openSection, rootNavigation } from "@/lib/navigation/screens";
import { useSalesAreOpen } from "@/lib/reads/useSalesAreOpen";
import { StackActions } from "@react-navigation/native";
import { quantityCommitted, type OwnListing } from "@repasse/domain";
import { useEffect, useState } from "react";
import { StyleSheet } from "react-native";
import { ListingSummary } from "../ListingSummary";
import { SuspensionNotice } from "../SuspensionNotice";
import { DeleteListing } from "./DeleteListing";
import { PriceFields } from "./PriceFields";
import { PromiseFields } from "./PromiseFields";
import { returnToListings, useListingEdits } from "./useListingEdits";
import { useOwnListing } from "./useOwnListing";

function RefundedNotice({ listing }: { listing: OwnListing }) {
  const t = sellTexts();
  const { eventId, dateId, sectorId, ticketType, quantityRefunded: quantity } = listing;
  const draft = { eventId, dateId, sectorId, ticketType, quantity };
  const onPress = () =>
    rootNavigation.dispatch(
      StackActions.push("ListingEditor", { ...draft, priceCents: listing.unitPriceCents }),
    );
  return quantity > 0 ? (
    <Notice tone="teal" icon="rotate-ccw" action={{ label: t.listAgain, onPress }}>
      {t.refundedStayOff(quantity)}
    </Notice>
  ) : null;
}

function EditListingForm({ listing, onDeleted }: { listing: OwnListing; onDeleted(): void }) {
  const t = sellTexts();
  const { form, resume, pausing } = useListingEdits(listing);
  const isOpen = useSalesAreOpen(listing.show);
  const isPaused = listing.status === "paused";
  const canPause = isOpen && !isPaused;
  const hasTickets = form.values.quantityTotal > listing.quantitySold;
  const pause = () => void pausing.run();

  return (
    <>
      <SuspensionNotice />
      <Card style={styles.card}>
        <ListingSummary listing={listing} />
        {quantityCommitted(listing) > 0 && (
          <LinkRow
            icon="trending-up"
            label={t.seeSales}
            onPress={() => openSection("Sales", { listingId: listing.id })}
            style={styles.link}
          />
        )}
        <Divider />
        {isOpen ? (
          <>
            <RefundedNotice listing={listing} />
            <PriceFields
              quantity={{
                value: form.values.quantityTotal,
                error: form.errors.quantityTotal,
                onChange: (quantity) => form.set("quantityTotal", quantity),
              }}
              committed={quantityCommitted(listing)}
              price={form.field("unitPriceCents")}
              place={listing}
            />
            <PromiseFields
              details={form.field("details")}
              delivery={form.values.delivery}
              onDelivery={(delivery) => form.set("delivery", delivery)}
            />
            <Text variant="caption" color="muted">
              {t.ordersKeepPrice}
            </Text>
            <WriteButton write={form} label={commonTexts().save} />
          </>
        ) : (
          <Text color="muted">{t.closedListing}</Text>
        )}
      </Card>
      <Card style={styles.card}>
        <WriteNotice write={{ offline: false, error: pausing.error }} />
        {(canPause || (isOpen && hasTickets)) && (
          <Button
            variant="secondary"
            icon={isPaused ? "play" : "pause"}
            label={isPaused ? t.resume : t.pause}
            busy={pausing.busy}
            disabled={form.offline || form.busy}
            onPress={isPaused ? () => void resume() : pause}
          />
        )}
        <DeleteListing
          listingId={listing.id}
          onDeleted={onDeleted}
          onPause={canPause ? pause : undefined}
        />
      </Card>
    </>
  );
}

export function EditListing({ listingId }: { listingId: string }) {
  const t = sellTexts();
  const read = useOwnListing(listingId);

  // Leaves only once the form is gone, or it would ask about edits to a deleted listing.
  const [isDeleted, setDeleted] = useState(false);
  useEffect(() => {
    if (isDeleted) returnToListings(sellTexts().deleted);
  }, [isDeleted]);

  const action = { label: salesTexts().seeListings, onPress: () => openSection("MyListings") };
  const gone = <EmptyState icon="tag" title={t.gone} action={action} />;
  return (
    <Screen title={t.editListing} read={read}>
      <Loaded read={read} notFound={gone}>
        {(listing) =>
          isDeleted || listing.status === "removed" ? (
            gone
          ) : (
            <EditListingForm listing={listing} onDeleted={() => setDeleted(true)} />
          )
        }
      </Loaded>
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
  link: { marginVertical: -spacing.md },
});
