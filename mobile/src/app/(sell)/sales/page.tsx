import { Chip, ChipRow } from "@/components/Chip";
import { Notice } from "@/components/Notice";
import { PagedList } from "@/components/PagedList";
import { Screen } from "@/components/Screen";
import { ScreenTitle } from "@/components/ScreenTitle";
import { EmptyState } from "@/components/States";
import { spacing } from "@/constants/theme";
import { commonTexts } from "@/i18n/common";
import { salesTexts } from "@/i18n/sales";
import { openSection, type Sections } from "@/lib/navigation/screens";
import type { DrawerScreenProps } from "@react-navigation/drawer";
import { StyleSheet, View } from "react-native";
import { PixKeyNotice } from "../PixKeyNotice";
import { SuspensionNotice } from "../SuspensionNotice";
import { SaleCard } from "./SaleCard";
import { Totals } from "./Totals";
import { SALE_FILTERS, useSales } from "./useSales";

export default function SalesPage({ route, navigation }: DrawerScreenProps<Sections, "Sales">) {
  const t = salesTexts();
  const { listingId } = route.params ?? {};
  const { read, filter, totals } = useSales(route.params ?? {});
  const seeAll = {
    label: t.seeAll,
    onPress: () => navigation.setParams({ group: "all", listingId: undefined }),
  };
  const seeListings = { label: t.seeListings, onPress: () => openSection("MyListings") };

  const header = (
    <View style={styles.header}>
      <ScreenTitle title={commonTexts().screens.Sales} />
      <SuspensionNotice />
      <PixKeyNotice />
      {listingId ? (
        <Notice tone="info" icon="tag" action={seeAll}>
          {t.ofOneListing}
        </Notice>
      ) : (
        totals && <Totals totals={totals} />
      )}
      <ChipRow label={t.filter}>
        {SALE_FILTERS.map((group) => (
          <Chip
            key={group}
            label={group === "all" ? t.all : t.stages[group]}
            selected={group === filter}
            onPress={() => navigation.setParams({ group })}
          />
        ))}
      </ChipRow>
    </View>
  );

  return (
    <Screen scroll={false} read={read}>
      <PagedList
        read={read}
        ListHeaderComponent={header}
        renderItem={({ item }) => <SaleCard sale={item} />}
        empty={
          filter === "all" && !listingId ? (
            <EmptyState
              icon="trending-up"
              title={t.noSales}
              message={t.noSalesMessage}
              action={seeListings}
            />
          ) : (
            <EmptyState icon="inbox" title={t.noneHere} action={listingId ? undefined : seeAll} />
          )
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ header: { gap: spacing.md } });
