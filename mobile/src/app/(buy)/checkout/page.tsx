import { Refusal, reservationSchema, type Order } from "@repasse/domain";
import { useEffect, useRef } from "react";
import { View, type ScrollView } from "react-native";
import { openSection, type ScreenProps } from "@/lib/navigation/screens";
import { Loaded } from "@/components/Loaded";
import { Screen } from "@/components/Screen";
import { EmptyState } from "@/components/States";
import { eventTexts } from "@/i18n/browsing";
import { checkoutTexts } from "@/i18n/checkout";
import { errorText } from "@/i18n/errors";
import { promisedSending } from "../delivery-promise";
import { OrderTotal } from "../OrderTotal";
import { OwnHold } from "../OwnHold";
import { DeliveryFields } from "./DeliveryFields";
import { Guarantee } from "./Guarantee";
import { ChangeNotice, PayNotice } from "./Notices";
import { OrderSummary } from "./OrderSummary";
import { useCheckout } from "./useCheckout";

const termsSchema = reservationSchema.omit({ deliveryEmail: true });

export default function CheckoutPage(props: ScreenProps<"Checkout">) {
  // In a browser the terms come from the address bar.
  if (termsSchema.safeParse(props.route.params).success) return <CheckoutScreen {...props} />;
  const t = eventTexts();
  return (
    <Screen title={checkoutTexts().title}>
      <EmptyState
        icon="search"
        title={errorText(new Refusal("not_found"))}
        message={t.notFoundHint}
        action={{ label: t.browse, onPress: () => openSection("Home") }}
      />
    </Screen>
  );
}

function CheckoutScreen({ route: { params }, navigation }: ScreenProps<"Checkout">) {
  const t = checkoutTexts();
  const checkout = useCheckout(params, openPayment);
  const { read, tickets, obstacle, accepted, offered, hasChanged, hold, form } = checkout;

  /** However the payment page is closed, it uncovers the order, and under that the Wallet. */
  function openPayment({ id: orderId }: Order) {
    if (!navigation.isFocused()) return;
    navigation.reset({
      index: 2,
      routes: [
        { name: "Main", state: { routes: [{ name: "Wallet" }] } },
        { name: "Order", params: { orderId } },
        { name: "Payment", params: { orderId } },
      ],
    });
  }

  const scroller = useRef<ScrollView>(null);
  useEffect(() => {
    if (hasChanged) scroller.current?.scrollTo({ y: 0 });
  }, [hasChanged]);

  const holdNotice = hold && !form.busy && (
    <OwnHold hold={hold} onResume={() => openPayment(hold)} />
  );

  if (obstacle) {
    const eventId = tickets?.event.id ?? params.eventId;
    const action =
      obstacle === "account_suspended"
        ? { label: t.getHelp, onPress: () => navigation.navigate("Help") }
        : {
            label: t.otherTickets,
            onPress: () => navigation.popTo("Event", { eventId, dateId: tickets?.date.id }),
          };
    const isOwnDoing = hold && obstacle === "quantity_gone";
    return (
      <Screen step={2} title={t.title} read={read}>
        {holdNotice}
        <View role="alert">
          <EmptyState
            icon="alert-circle"
            tone="warning"
            title={isOwnDoing ? t.alreadyHeld : errorText(new Refusal(obstacle))}
            message={hold ? undefined : t.notCharged}
            action={action}
          />
        </View>
      </Screen>
    );
  }

  function acceptChange() {
    form.clearError();
    navigation.setParams(offered);
  }

  const sending =
    tickets &&
    promisedSending(
      offered.delivery ?? tickets.listing.delivery,
      tickets.date,
      tickets.event.venue.timeZone,
    ).text;

  const footer = tickets && (
    <>
      {!hasChanged && <PayNotice checkout={checkout} />}
      <OrderTotal
        terms={offered}
        next={
          hasChanged
            ? { label: t.accept, variant: "secondary", onPress: acceptChange }
            : {
                label: t.pay,
                icon: "lock",
                busy: form.busy,
                disabled: form.offline,
                onPress: form.run,
              }
        }
      />
    </>
  );

  return (
    <Screen step={2} title={t.title} read={read} footer={footer} scrollRef={scroller}>
      {holdNotice}
      <Loaded<unknown> read={read}>
        {() =>
          tickets &&
          sending && (
            <>
              {hasChanged && <ChangeNotice {...{ accepted, offered, sending }} />}
              <OrderSummary {...tickets} terms={offered} />
              <DeliveryFields event={tickets.event} checkout={checkout} />
              <Guarantee sending={sending} />
            </>
          )
        }
      </Loaded>
    </Screen>
  );
}
