import type { EventDetail } from "@repasse/domain";
import { useState } from "react";
import { Chip, ChipRow } from "@/components/Chip";
import { eventTexts } from "@/i18n/browsing";
import { showDay, showDayTime } from "../show-day";
import { SectorDialog } from "./SectorDialog";
import type { TicketChoice } from "./useTicketChoice";

interface Props {
  event: EventDetail;
  choice: TicketChoice;
}

export function DateChips({ event: { venue }, choice: { dates, filter, narrow } }: Props) {
  const days = new Set(dates.map(({ startsAt }) => showDay(startsAt, venue.timeZone)));
  const format = days.size < dates.length ? showDayTime : showDay;
  return (
    <ChipRow label={eventTexts().date}>
      {dates.map(({ id, startsAt }) => (
        <Chip
          key={id}
          label={format(startsAt, venue.timeZone)}
          selected={id === filter.dateId}
          onPress={() => narrow({ dateId: id })}
        />
      ))}
    </ChipRow>
  );
}

export function FilterChips({ event, choice: { filter, offers, narrow } }: Props) {
  const t = eventTexts();
  const [isChoosingSector, setChoosingSector] = useState(false);
  const { sectors } = event.venue;
  const sectorName = sectors.find(({ id }) => id === filter.sectorId)?.name;
  return (
    <>
      <ChipRow label={t.filters}>
        <Chip
          icon="chevron-down"
          label={sectorName ?? t.sectors}
          accessibilityLabel={t.sectorFilter(sectorName ?? t.allSectors)}
          onPress={() => setChoosingSector(true)}
        />
        {[undefined, ...event.ticketTypes].map((ticketType) => (
          <Chip
            key={ticketType ?? ""}
            label={ticketType ?? t.allTypes}
            selected={ticketType === filter.ticketType}
            onPress={() => narrow({ ticketType })}
          />
        ))}
      </ChipRow>
      {isChoosingSector && (
        <SectorDialog
          {...{ sectors, offers }}
          selectedId={filter.sectorId}
          onClose={() => setChoosingSector(false)}
          onChoose={(sectorId) => {
            narrow({ sectorId });
            setChoosingSector(false);
          }}
        />
      )}
    </>
  );
}
