import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { OfflineNotice } from "@/components/OfflineNotice";
import { PagedList } from "@/components/PagedList";
import { Screen } from "@/components/Screen";
import { ScreenTitle } from "@/components/ScreenTitle";
import { EmptyState } from "@/components/States";
import { spacing } from "@/constants/theme";
import { commonTexts } from "@/i18n/common";
import { sellTexts } from "@/i18n/sell";
import { queries } from "@/lib/reads/queries";
import { usePagedRead } from "@/lib/reads/usePagedRead";
import { useOffline } from "@/stores/connection";
import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";
import { ListingSummary } from "../ListingSummary";
import { PixKeyNotice } from "../PixKeyNotice";

export default function MyListingsPage() {
  const t = sellTexts();
  const navigation = useNavigation();
  const offline = useOffline();
  const read = usePagedRead(queries.ownListings());

  const newListing = (
    <Button
      small
      icon="plus"
      label={t.newListing}
      disabled={offline}
      onPress={() => navigation.navigate("ListingEditor")}
    />
  );

  return (
    <Screen scroll={false} read={read}>
      <PagedList
        read={read}
        ListHeaderComponent={
          <View style={styles.header}>
            <ScreenTitle title={commonTexts().screens.MyListings} aside={newListing} />
            <OfflineNotice />
            <PixKeyNotice />
          </View>
        }
        renderItem={({ item }) => (
          <Card
            padding={spacing.md}
            onPress={() => navigation.navigate("ListingEditor", { listingId: item.id })}
          >
            <ListingSummary listing={item} />
          </Card>
        )}
        empty={<EmptyState icon="tag" title={t.noListings} message={t.noListingsMessage} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ header: { gap: spacing.md } });
