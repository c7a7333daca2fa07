import { openSection } from "@/lib/navigation/screens";
import { PagedList } from "@/components/PagedList";
import { Screen } from "@/components/Screen";
import { ScreenTitle } from "@/components/ScreenTitle";
import { EmptyState } from "@/components/States";
import { spacing } from "@/constants/theme";
import { commonTexts } from "@/i18n/common";
import { salesTexts } from "@/i18n/sales";
import { queries } from "@/lib/reads/queries";
import { usePagedRead } from "@/lib/reads/usePagedRead";
import { SECOND } from "@repasse/domain";
import { StyleSheet, View } from "react-native";
import { PixKeyNotice } from "../PixKeyNotice";
import { SaleCard } from "./SaleCard";

export default function SalesPage() {
  const t = salesTexts();
  // No notice tells of a new sale, so an open list keeps looking.
  const read = usePagedRead(queries.orders({ role: "seller" }), { pollMs: 10 * SECOND });
  return (
    <Screen scroll={false} read={read}>
      <PagedList
        read={read}
        ListHeaderComponent={
          <View style={styles.header}>
            <ScreenTitle title={commonTexts().screens.Sales} />
            <PixKeyNotice />
          </View>
        }
        renderItem={({ item }) => <SaleCard sale={item} />}
        empty={
          <EmptyState
            icon="trending-up"
            title={t.noSales}
            message={t.noSalesMessage}
            action={{ label: t.seeListings, onPress: () => openSection("MyListings") }}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ header: { gap: spacing.md } });
