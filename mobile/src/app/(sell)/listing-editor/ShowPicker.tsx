import { useEventSearch } from "@/app/(buy)/home/useEventSearch";
import { Card } from "@/components/Card";
import { CoverArt } from "@/components/CoverArt";
import { OfflineNotice } from "@/components/OfflineNotice";
import { PagedList } from "@/components/PagedList";
import { Screen } from "@/components/Screen";
import { EmptyState } from "@/components/States";
import { Text } from "@/components/Text";
import { TextField } from "@/components/TextField";
import { radii, spacing } from "@/constants/theme";
import { homeTexts } from "@/i18n/browsing";
import { formatDay } from "@/i18n/format";
import { sellTexts } from "@/i18n/sell";
import { useState } from "react";
import { StyleSheet, View } from "react-native";

export function ShowPicker({ onPick }: { onPick: (eventId: string) => void }) {
  const t = sellTexts();
  const [search, setSearch] = useState("");
  const { read } = useEventSearch(search);
  return (
    <Screen scroll={false} title={t.newListing} subtitle={t.whichShow} read={read}>
      <OfflineNotice />
      <TextField
        icon="search"
        label={homeTexts().search}
        value={search}
        onChangeText={setSearch}
        autoCorrect={false}
        maxLength={100}
      />
      <PagedList
        read={read}
        gap={spacing.sm}
        renderItem={({ item }) => (
          <Card padding={spacing.md} style={styles.row} onPress={() => onPick(item.id)}>
            <CoverArt eventId={item.id} imageUrl={item.imageUrl} style={styles.picture} />
            <View style={styles.words}>
              <Text variant="subheading">{item.name}</Text>
              <Text variant="caption" color="muted">
                {`${formatDay(item.firstDate, item.timeZone)} · ${item.venueName}, ${item.city}`}
              </Text>
            </View>
          </Card>
        )}
        empty={<EmptyState icon="search" title={t.noShows} message={t.noShowsMessage} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  picture: { width: 48, height: 48, borderRadius: radii.control },
  words: { flex: 1, gap: spacing.xs },
});
