import { Button } from "@/components/Button";
import { Dialog } from "@/components/Dialog";
import { commonTexts } from "@/i18n/common";
import { sellTexts } from "@/i18n/sell";
import { useState } from "react";
import { useListingDeletion } from "./useListingEdits";

interface Props {
  listingId: string;
  onDeleted(): void;
  /** Left out if the listing is already off sale. */
  onPause?: () => void;
}

/** Deletes a listing after asking. If orders are under way, it offers to pause it. */
export function DeleteListing({ listingId, onDeleted, onPause }: Props) {
  const t = sellTexts();
  const [isAsking, setAsking] = useState(false);
  const { deleting, isInUse, dismiss } = useListingDeletion(listingId, onDeleted);
  function close() {
    setAsking(false);
    dismiss();
  }
  const pause = onPause && {
    label: t.pauseInstead,
    onPress() {
      close();
      onPause();
    },
  };

  return (
    <>
      <Button
        variant="secondary"
        icon="trash-2"
        label={t.delete}
        disabled={deleting.offline}
        onPress={() => setAsking(true)}
      />
      <Dialog
        visible={isAsking}
        title={t.deleteQuestion.title}
        message={isInUse ? t.inUse : t.deleteQuestion.message}
        confirm={
          isInUse ? pause : { label: t.deleteQuestion.yes, variant: "danger", write: deleting }
        }
        cancelLabel={isInUse ? commonTexts().close : undefined}
        onClose={close}
      />
    </>
  );
}
