import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { Chip, ChipRow } from "@/components/Chip";
import { OfflineNotice } from "@/components/OfflineNotice";
import { PagedList } from "@/components/PagedList";
import { Screen } from "@/components/Screen";
import { ScreenTitle } from "@/components/ScreenTitle";
import { EmptyState } from "@/components/States";
import { TextField } from "@/components/TextField";
import { spacing } from "@/constants/theme";
import { commonTexts } from "@/i18n/common";
import { salesTexts } from "@/i18n/sales";
import { sellTexts } from "@/i18n/sell";
import { useOffline } from "@/stores/connection";
import { useNavigation } from "@react-navigation/native";
import { LISTING_GROUPS, type ListingGroup } from "@repasse/domain";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { ListingSummary } from "../ListingSummary";
import { PixKeyNotice } from "../PixKeyNotice";
import { SuspensionNotice } from "../SuspensionNotice";
import { useOwnListings } from "./useOwnListings";

/** Fewer listings than this are quicker to look through than to search. */
const WORTH_SEARCHING = 5;

function NoListings({ group, isSearching }: { group: ListingGroup; isSearching: boolean }) {
  const t = sellTexts();
  if (isSearching) return <EmptyState icon="search" title={t.noMatches} />;
  if (group === "past") return <EmptyState icon="tag" title={t.noPastListings} />;
  return <EmptyState icon="tag" title={t.noListings} message={t.noListingsMessage} />;
}

export default function MyListingsPage() {
  const t = sellTexts();
  const navigation = useNavigation();
  const offline = useOffline();
  const [group, setGroup] = useState<ListingGroup>("current");
  const [search, setSearch] = useState("");
  const { read, groupSize } = useOwnListings(group, search);

  const newListing = (
    <Button
      small
      icon="plus"
      label={t.newListing}
      disabled={offline}
      onPress={() => navigation.navigate("ListingEditor")}
    />
  );
  const header = (
    <View style={styles.header}>
      <ScreenTitle title={commonTexts().screens.MyListings} aside={newListing} />
      <OfflineNotice />
      <SuspensionNotice />
      <PixKeyNotice />
      <ChipRow label={salesTexts().filter}>
        {LISTING_GROUPS.map((id) => (
          <Chip
            key={id}
            label={t.groups[id]}
            selected={id === group}
            onPress={() => setGroup(id)}
          />
        ))}
      </ChipRow>
      {(search !== "" || groupSize >= WORTH_SEARCHING) && (
        <TextField
          hideLabel
          icon="search"
          label={t.search}
          placeholder={t.search}
          value={search}
          onChangeText={setSearch}
          autoCorrect={false}
          maxLength={100}
        />
      )}
    </View>
  );

  return (
    <Screen scroll={false} read={read}>
      <PagedList
        read={read}
        ListHeaderComponent={header}
        renderItem={({ item }) => (
          <Card
            padding={spacing.md}
            onPress={() => navigation.navigate("ListingEditor", { listingId: item.id })}
          >
            <ListingSummary listing={item} />
          </Card>
        )}
        empty={<NoListings group={group} isSearching={search !== ""} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ header: { gap: spacing.md } });
