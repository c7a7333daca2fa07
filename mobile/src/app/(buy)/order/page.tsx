import type { ScreenProps } from "@/lib/navigation/screens";
import { Chip } from "@/components/Chip";
import { Loaded } from "@/components/Loaded";
import { OrderNotFound } from "@/components/OrderNotFound";
import { Screen } from "@/components/Screen";
import { commonTexts } from "@/i18n/common";
import { ticketTexts } from "@/i18n/ticket";
import { typeNoteOf } from "@/app/(buy)/type-note";
import { now } from "@/stores/clock";
import { orderStory, type Order } from "@repasse/domain";
import { useState } from "react";
import { Flip } from "./Flip";
import { ShareButton } from "./share/ShareButton";
import { TicketBack } from "./TicketBack";
import { TicketFront } from "./TicketFront";
import { useTicket } from "./useTicket";

const isGoing = (order: Order) => orderStory(order, "buyer", now()).actions.includes("share");

export default function OrderPage({ route }: ScreenProps<"Order">) {
  const t = ticketTexts();
  const [flipped, setFlipped] = useState(false);
  const { read, event } = useTicket(route.params.orderId);

  const controls = read.data && (
    <>
      <Chip
        icon="refresh-cw"
        label={t.flip}
        accessibilityLabel={flipped ? t.flipToFront : t.flipToMap}
        onPress={() => setFlipped(!flipped)}
      />
      {isGoing(read.data) && <ShareButton show={read.data.show} />}
    </>
  );

  return (
    <Screen title={commonTexts().screens.Order} titleAside={controls} read={flipped ? event : read}>
      <Loaded read={read} notFound={<OrderNotFound list="Wallet" />}>
        {(order) => (
          <Flip
            flipped={flipped}
            front={
              <TicketFront
                order={order}
                gateNote={event.data && typeNoteOf(event.data, order.ticketType)}
              />
            }
            back={<TicketBack order={order} event={event} />}
          />
        )}
      </Loaded>
    </Screen>
  );
}
