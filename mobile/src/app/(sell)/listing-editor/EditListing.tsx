import { openSection } from "@/lib/navigation/screens";
import { AskFirst } from "@/components/AskFirst";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { Divider } from "@/components/Divider";
import { Screen } from "@/components/Screen";
import { EmptyState, ErrorState, LoadingState } from "@/components/States";
import { Text } from "@/components/Text";
import { WriteButton, WriteNotice } from "@/components/WriteButton";
import { spacing } from "@/constants/theme";
import { commonTexts } from "@/i18n/common";
import { salesTexts } from "@/i18n/sales";
import { sellTexts } from "@/i18n/sell";
import { quantityCommitted, type OwnListing } from "@repasse/domain";
import { useEffect, useState } from "react";
import { StyleSheet } from "react-native";
import { ListingSummary } from "../ListingSummary";
import { PriceFields } from "./PriceFields";
import { returnToListings, useListingEdits } from "./useListingEdits";
import { useOwnListing } from "./useOwnListing";

function EditListingForm({ listing, onDeleted }: { listing: OwnListing; onDeleted(): void }) {
  const t = sellTexts();
  const { form, pausing, deleting } = useListingEdits(listing, onDeleted);
  const isPaused = listing.status === "paused";
  return (
    <>
      <Card style={styles.card}>
        <ListingSummary listing={listing} />
        <Divider />
        <PriceFields
          quantity={{
            value: form.values.quantityTotal,
            error: form.errors.quantityTotal,
            onChange: (quantity) => form.set("quantityTotal", quantity),
          }}
          committed={quantityCommitted(listing)}
          price={form.field("unitPriceCents")}
        />
        <Text variant="caption" color="muted">
          {t.ordersKeepPrice}
        </Text>
        <WriteButton write={form} label={commonTexts().save} />
      </Card>
      <Card style={styles.card}>
        <WriteNotice write={{ offline: false, error: pausing.error }} />
        <Button
          variant="secondary"
          icon={isPaused ? "play" : "pause"}
          label={isPaused ? t.resume : t.pause}
          busy={pausing.busy}
          disabled={pausing.offline}
          onPress={() => void pausing.run(isPaused ? "active" : "paused")}
        />
        <AskFirst
          destructive
          variant="secondary"
          icon="trash-2"
          label={t.delete}
          write={deleting}
          question={t.deleteQuestion}
        />
      </Card>
    </>
  );
}

export function EditListing({ listingId }: { listingId: string }) {
  const t = sellTexts();
  const { read, listing, error, isGone } = useOwnListing(listingId);

  // Leaves only once the form is gone, or it would ask about edits to a deleted listing.
  const [isDeleted, setDeleted] = useState(false);
  useEffect(() => {
    if (isDeleted) returnToListings(sellTexts().deleted);
  }, [isDeleted]);

  const action = { label: salesTexts().seeListings, onPress: () => openSection("MyListings") };
  return (
    <Screen title={t.editListing} read={read}>
      {listing ? (
        <EditListingForm listing={listing} onDeleted={() => setDeleted(true)} />
      ) : isGone ? (
        <EmptyState icon="tag" title={t.gone} action={action} />
      ) : error ? (
        <ErrorState error={error} onRetry={read.refresh} />
      ) : (
        <LoadingState />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.lg } });
