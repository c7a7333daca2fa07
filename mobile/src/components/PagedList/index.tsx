import { FlashList, type FlashListProps, type FlashListRef } from "@shopify/flash-list";
import { useCallback, type ReactNode, type Ref } from "react";
import { StyleSheet, View } from "react-native";
import { spacing } from "@/constants/theme";
import type { PagedRead } from "@/lib/reads/usePagedRead";
import { Loaded } from "../Loaded";
import { useFootInset } from "../Screen";
import { ErrorState, LoadingState } from "../States";
import { Cell } from "./Cell";

interface Props<Item, Row> extends Omit<FlashListProps<Row>, "data"> {
  read: PagedRead<Item>;
  /** The rows, where they are not simply the read's items. */
  data?: readonly Row[];
  empty: ReactNode;
  gap?: number;
  ref?: Ref<FlashListRef<Row>>;
}

/** The body of a `Screen` with `scroll={false}`. Only the rows near the viewport are mounted. */
export function PagedList<Item, Row extends { id: string } = Item & { id: string }>({
  read,
  data,
  empty,
  gap = spacing.md,
  ...list
}: Props<Item, Row>) {
  const paddingBottom = useFootInset();
  const Gap = useCallback(() => <View style={{ height: gap }} />, [gap]);
  return (
    <View style={styles.bleed}>
      <FlashList
        data={data ?? (read.items as unknown as Row[])}
        keyExtractor={(row) => row.id}
        CellRendererComponent={Cell}
        ItemSeparatorComponent={Gap}
        ListEmptyComponent={<Loaded read={read}>{() => empty}</Loaded>}
        ListHeaderComponentStyle={styles.header}
        ListFooterComponent={
          read.moreError ? (
            <View style={{ marginTop: gap }}>
              <ErrorState error={read.moreError} onRetry={read.retryMore} />
            </View>
          ) : read.loadingMore ? (
            <LoadingState />
          ) : null
        }
        onEndReached={read.loadMore}
        onEndReachedThreshold={1}
        refreshing={read.refreshing}
        onRefresh={read.refresh}
        // On by default, it would keep a new first row out of sight, above the old one.
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingHorizontal: spacing.lg, paddingBottom }}
        {...list}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // The list takes the gutter inside itself, so that it does not clip the cards' shadows.
  bleed: { flex: 1, marginHorizontal: -spacing.lg },
  header: { gap: spacing.md, marginBottom: spacing.md },
});
