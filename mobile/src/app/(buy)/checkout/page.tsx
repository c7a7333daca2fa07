import { Refusal, reservationSchema, type Order } from "@repasse/domain";
import { useEffect, useRef } from "react";
import { StyleSheet, View, type ScrollView } from "react-native";
import { openSection, type ScreenProps } from "@/lib/navigation/screens";
import { Card } from "@/components/Card";
import { Icon } from "@/components/Icon";
import { Loaded } from "@/components/Loaded";
import { Screen } from "@/components/Screen";
import { EmptyState } from "@/components/States";
import { Text } from "@/components/Text";
import { TextField } from "@/components/TextField";
import { colors, spacing } from "@/constants/theme";
import { eventTexts } from "@/i18n/browsing";
import { checkoutTexts } from "@/i18n/checkout";
import { errorText } from "@/i18n/errors";
import { OrderTotal } from "../OrderTotal";
import { ChangeNotice, HoldNotice, PayNotice } from "./Notices";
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
  const { read, tickets, obstacle, offered, hasChanged, hold, form } = checkout;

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
    <HoldNotice hold={hold} onResume={() => openPayment(hold)} />
  );

  if (obstacle) {
    const eventId = tickets?.event.id ?? params.eventId;
    return (
      <Screen step={2} title={t.title} read={read}>
        {holdNotice}
        <View role="alert">
          <EmptyState
            icon="alert-circle"
            tone="warning"
            title={errorText(new Refusal(obstacle))}
            message={t.notCharged}
            action={{
              label: t.otherTickets,
              onPress: () => navigation.popTo("Event", { eventId, dateId: tickets?.date.id }),
            }}
          />
        </View>
      </Screen>
    );
  }

  function acceptChange() {
    form.clearError();
    navigation.setParams(offered);
  }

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
          tickets && (
            <>
              {hasChanged && <ChangeNotice accepted={params} offered={offered} />}
              <OrderSummary {...tickets} terms={offered} />
              <Card>
                <TextField
                  kind="email"
                  icon="mail"
                  label={t.email}
                  hint={t.emailHint}
                  trailing={<Icon name="edit-2" size={16} color={colors.muted} />}
                  {...form.field("deliveryEmail")}
                  readOnly={form.busy || checkout.isUnanswered}
                  // Only the button pays, since it is what waits for a change to be accepted.
                  onSubmitEditing={undefined}
                  enterKeyHint="done"
                />
              </Card>
              <View style={styles.guarantee}>
                <Icon name="shield" size={24} color={colors.ink} />
                <Text variant="label" style={styles.words}>
                  {t.guarantee}
                </Text>
              </View>
            </>
          )
        }
      </Loaded>
    </Screen>
  );
}

const styles = StyleSheet.create({
  guarantee: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  words: { flex: 1 },
});
