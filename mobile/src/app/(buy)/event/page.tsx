import { useNavigation } from "@react-navigation/native";
import type { EventDetail } from "@repasse/domain";
import { useState } from "react";
import { Loaded } from "@/components/Loaded";
import { OfflineNotice } from "@/components/OfflineNotice";
import { Screen } from "@/components/Screen";
import { EmptyState } from "@/components/States";
import { eventTexts } from "@/i18n/browsing";
import { commonTexts } from "@/i18n/common";
import { openSection, type ScreenProps, type StackRoutes } from "@/lib/navigation/screens";
import { useOffline } from "@/stores/connection";
import { EventHeading } from "../EventHeading";
import { OrderTotal } from "../OrderTotal";
import { PinnedHeading } from "./Header";
import { Listings } from "./Listings";
import { useTicketChoice } from "./useTicketChoice";

export default function EventPage({ route: { params } }: ScreenProps<"Event">) {
  return <EventScreen key={`${params.eventId} ${params.listingId}`} link={params} />;
}

const browse = () => ({ label: eventTexts().browse, onPress: () => openSection("Home") });

function EventScreen({ link }: { link: StackRoutes["Event"] }) {
  const t = eventTexts();
  const navigation = useNavigation();
  const offline = useOffline();
  const choice = useTicketChoice(link);
  const [isHeadingHidden, setHeadingHidden] = useState(false);
  const { eventRead, listings, date, selection } = choice;
  const event = eventRead.data;

  if (!event || !date || choice.openDates.length === 0) {
    return (
      <Screen title={event ? undefined : commonTexts().screens.Event} read={eventRead}>
        <Loaded
          read={eventRead}
          notFound={
            <EmptyState
              icon="search"
              title={t.notFound}
              message={t.notFoundHint}
              action={browse()}
            />
          }
        >
          {(closed) => <ClosedShow event={closed} />}
        </Loaded>
      </Screen>
    );
  }

  const order = selection && {
    eventId: event.id,
    listingId: selection.listing.id,
    qty: selection.qty,
    unitPriceCents: selection.listing.unitPriceCents,
    delivery: selection.listing.delivery,
  };
  const total = order && (
    <>
      <OfflineNotice />
      <OrderTotal
        terms={order}
        next={{
          label: t.continue,
          iconAfter: "arrow-right",
          disabled: offline,
          onPress: () => navigation.navigate("Checkout", order),
        }}
      />
    </>
  );

  return (
    <Screen
      step={1}
      pinned={isHeadingHidden ? <PinnedHeading {...{ event, date }} /> : undefined}
      scroll={false}
      read={listings.data && !eventRead.error ? listings : eventRead}
      footer={total}
    >
      <Listings
        {...{ event, date, choice }}
        linkedId={link.listingId}
        onHeadingHidden={setHeadingHidden}
      />
    </Screen>
  );
}

function ClosedShow({ event }: { event: EventDetail }) {
  const t = eventTexts();
  const isCancelled =
    event.status === "cancelled" || event.dates.every(({ status }) => status === "cancelled");
  return (
    <>
      <EventHeading isTitle event={event} detail={`${event.venue.name}, ${event.venue.city}`} />
      <EmptyState
        icon="calendar"
        title={isCancelled ? t.cancelled : t.over}
        message={isCancelled ? t.cancelledHint : t.overHint}
        action={browse()}
      />
    </>
  );
}
