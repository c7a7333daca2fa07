import { useIsFocused } from "@react-navigation/native";
import { orderStory, SECOND } from "@repasse/domain";
import { useEffect, useState } from "react";
import type { ScreenProps } from "@/lib/navigation/screens";
import { Loaded } from "@/components/Loaded";
import { OrderNotFound } from "@/components/OrderNotFound";
import { Screen } from "@/components/Screen";
import { commonTexts } from "@/i18n/common";
import { queries } from "@/lib/reads/queries";
import { useRead } from "@/lib/reads/useRead";
import { now } from "@/stores/clock";
import { PaymentCard } from "./PaymentCard";

const POLL_INTERVAL = 3 * SECOND;

/** Only the order, as the server tells it, says whether the payment was made. */
export default function PaymentPage({ route, navigation }: ScreenProps<"Payment">) {
  const { orderId } = route.params;
  const read = useRead(queries.order(orderId), { pollMs: POLL_INTERVAL });
  const order = read.data;
  // After a Pix of the wrong amount the code is spent, and the order's own screen says what to do.
  const isSpent = order && orderStory(order, "buyer", now()).happened === "wrong_amount";
  const paymentUrl = isSpent ? null : order?.paymentUrl;

  // Closing, returning and a poll can all come at once, and the screen must be left only once.
  const [isClosed, setClosed] = useState(false);
  const close = () => setClosed(true);
  const mustLeave = useIsFocused() && (isClosed || paymentUrl === null);
  useEffect(() => {
    if (mustLeave) navigation.popTo("Order", { orderId });
  }, [mustLeave, navigation, orderId]);

  return (
    <Screen
      step={3}
      scroll={false}
      title={read.data ? undefined : commonTexts().screens.Payment}
      leading="close"
      onLeading={read.data && close}
    >
      <Loaded read={read} notFound={<OrderNotFound list="Wallet" />}>
        {() => paymentUrl && <PaymentCard paymentUrl={paymentUrl} onReturn={close} />}
      </Loaded>
    </Screen>
  );
}
