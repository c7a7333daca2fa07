import { useNavigation } from "@react-navigation/native";
import type { User } from "@repasse/domain";
import { Notice } from "@/components/Notice";
import { Strong } from "@/components/Text";
import { homeTexts } from "@/i18n/browsing";
import { formatDayTime } from "@/i18n/format";
import { useHasPassed } from "@/stores/clock";

/** No notices are sent and silence completes an order, so this is how a buyer learns the deadline. */
export function DeliveredBanner({ user: { nextToConfirm, ordersToConfirm } }: { user: User }) {
  const t = homeTexts();
  const navigation = useNavigation();
  const isTooLate = useHasPassed(nextToConfirm?.reportBy);
  if (!nextToConfirm || isTooLate) return null;

  const { orderId, eventName, reportBy, timeZone } = nextToConfirm;
  return (
    <Notice
      tone="purple"
      icon="mail"
      title={t.delivered(eventName)}
      action={{ label: t.checkTicket, onPress: () => navigation.navigate("Order", { orderId }) }}
    >
      {t.reportBy} <Strong>{formatDayTime(reportBy, timeZone)}</Strong>.
      {ordersToConfirm > 1 && ` ${t.moreDelivered(ordersToConfirm - 1)}`}
    </Notice>
  );
}
