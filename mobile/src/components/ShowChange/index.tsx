import { Notice } from "@/components/Notice";
import { Strong } from "@/components/Text";
import { formatDayTime } from "@/i18n/format";
import { ticketTexts } from "@/i18n/ticket";
import type { Show } from "@repasse/domain";

interface Props {
  /** An order or a listing. */
  of: { show: Show; formerStartsAt: string | null; formerVenueName?: string | null };
}

/** Draws nothing unless the date was cancelled, or its time or venue has changed. */
export function ShowChange({ of: { show, formerStartsAt, formerVenueName } }: Props) {
  const t = ticketTexts();
  if (show.eventStatus === "cancelled") {
    return <Notice tone="danger" icon="x-circle" title={t.showCancelled} />;
  }
  if (!formerStartsAt && !formerVenueName) return null;
  return (
    <Notice tone="warning" icon="alert-circle">
      {formerStartsAt && (
        <>
          {t.movedFrom} <Strong>{formatDayTime(formerStartsAt, show.timeZone)}</Strong>
        </>
      )}
      {formerStartsAt && formerVenueName && "\n"}
      {formerVenueName && (
        <>
          {t.venueWas} <Strong>{formerVenueName}</Strong>
          {t.venueIs} <Strong>{show.venueName}</Strong>
        </>
      )}
    </Notice>
  );
}
