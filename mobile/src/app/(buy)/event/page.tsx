import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { openSection, type ScreenProps, type StackRoutes } from "@/lib/navigation/screens";
import { Loaded } from "@/components/Loaded";
import { Screen } from "@/components/Screen";
import { EmptyState } from "@/components/States";
import { eventTexts } from "@/i18n/browsing";
import { commonTexts } from "@/i18n/common";
import { EventHeading } from "../EventHeading";
import { OrderTotal } from "../OrderTotal";
import { Listings } from "./Listings";
import { useTicketChoice } from "./useTicketChoice";

export default function EventPage({ route: { params } }: ScreenProps<"Event">) {
  // Checkout comes back here with new params when the tickets are gone, and the choice starts over.
  const [visit, setVisit] = useState({ params, number: 0 });
  if (visit.params !== params) setVisit({ params, number: visit.number + 1 });
  return <EventScreen key={visit.number} link={visit.params} />;
}

function EventScreen({ link }: { link: StackRoutes["Event"] }) {
  const t = eventTexts();
  const navigation = useNavigation();
  const choice = useTicketChoice(link);
  const { eventRead, date, selection } = choice;
  const event = eventRead.data;

  if (!event || !date) {
    const browse = { label: t.browse, onPress: () => openSection("Home") };
    return (
      <Screen title={event ? undefined : commonTexts().screens.Event} read={eventRead}>
        <Loaded
          read={eventRead}
          notFound={
            <EmptyState icon="search" title={t.notFound} message={t.notFoundHint} action={browse} />
          }
        >
          {(closed) => (
            <>
              <EventHeading
                isTitle
                event={closed}
                detail={`${closed.venue.name}, ${closed.venue.city}`}
              />
              <EmptyState
                icon="calendar"
                title={closed.status === "cancelled" ? t.cancelled : t.over}
                message={closed.status === "cancelled" ? t.cancelledHint : t.overHint}
                action={browse}
              />
            </>
          )}
        </Loaded>
      </Screen>
    );
  }

  const order = selection && {
    eventId: event.id,
    listingId: selection.listing.id,
    qty: selection.qty,
    unitPriceCents: selection.listing.unitPriceCents,
  };
  const total = order && (
    <OrderTotal
      terms={order}
      next={{
        label: t.continue,
        iconAfter: "arrow-right",
        onPress: () => navigation.navigate("Checkout", order),
      }}
    />
  );

  return (
    <Screen
      step={1}
      scroll={false}
      read={choice.listings.data ? choice.listings : eventRead}
      footer={total}
    >
      <Listings {...{ event, choice }} startsAt={date.startsAt} linkedId={link.listingId} />
    </Screen>
  );
}
