import { useState } from "react";
import { IconButton } from "@/components/IconButton";
import { PagedList } from "@/components/PagedList";
import { Screen } from "@/components/Screen";
import { ScreenTitle } from "@/components/ScreenTitle";
import { EmptyState } from "@/components/States";
import { TextField } from "@/components/TextField";
import { homeTexts } from "@/i18n/browsing";
import { useMe } from "@/lib/reads/useMe";
import { EventCard } from "./EventCard";
import { NeedsYou } from "./NeedsYou";
import { useEventSearch } from "./useEventSearch";

const MAX_SEARCH_LENGTH = 100;

export default function HomePage() {
  const t = homeTexts();
  const [typed, setTyped] = useState("");
  const { read, isSearching } = useEventSearch(typed);
  const me = useMe();
  const clear = () => setTyped("");

  const header = (
    <>
      <NeedsYou />
      <ScreenTitle title={t.title} />
      <TextField
        hideLabel
        label={t.search}
        placeholder={t.search}
        icon="search"
        value={typed}
        onChangeText={setTyped}
        maxLength={MAX_SEARCH_LENGTH}
        autoCorrect={false}
        enterKeyHint="search"
        trailing={typed && <IconButton icon="x" size={20} label={t.clearSearch} onPress={clear} />}
      />
    </>
  );

  const empty = isSearching ? (
    <EmptyState
      icon="search"
      title={t.noMatch}
      message={t.noMatchHint}
      action={{ label: t.showAll, variant: "secondary", onPress: clear }}
    />
  ) : (
    <EmptyState
      icon="music"
      title={t.noShows}
      message={t.noShowsHint}
      action={{
        label: t.refresh,
        variant: "secondary",
        onPress: read.refresh,
        busy: read.refreshing,
      }}
    />
  );

  return (
    <Screen scroll={false} read={read}>
      <PagedList
        read={read}
        ListHeaderComponent={header}
        renderItem={({ item }) => <EventCard event={item} />}
        empty={empty}
        onRefresh={() => Promise.all([read.refresh(), me.refresh()])}
      />
    </Screen>
  );
}
