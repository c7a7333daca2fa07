import { openSection } from "@/lib/navigation/screens";
import { EmptyState } from "@/components/States";
import { ticketTexts } from "@/i18n/ticket";

export function OrderNotFound({ list }: { list: "Wallet" | "Sales" }) {
  const t = ticketTexts();
  return (
    <EmptyState
      icon="search"
      title={t.notFound}
      message={t.notFoundMessage}
      action={{ label: t.open[list], onPress: () => openSection(list) }}
    />
  );
}
