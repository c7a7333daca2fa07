import { FlashList, type FlashListProps, type FlashListRef } from "@shopify/flash-list";
import { useCallback, type ReactNode, type Ref } from "react";
import { StyleSheet, View } from "react-native";
import { spacing } from "@/constants/theme";
import type { PagedRead } from "@/lib/reads/usePagedRead";
import { Loaded } from "../Loaded";
import { useFootInset } from "../Screen";
import { ErrorState, LoadingState } from "../States";
import { Cell } from "./Cell";
import { PausedWhileCovered } from "./PausedWhileCovered";

interface Props<Item, Row> extends Omit<FlashListProps<Row>, "data"> {
  read: PagedRead<Item>;
  /** The rows, where they are not simply the read's items. */
  data?: readonly Row[];
  empty: ReactNode;
  /** Stands under the last row, once there are no more to load. */
  end?: ReactNode;
  gap?: number;
  ref?: Ref<FlashListRef<Row>>;
}

/** The body of a `Screen` with `scroll={false}`. Only the rows near the viewport are mounted. */
export function PagedList<Item, Row extends { id: string } = Item & { id: string }>({
  read,
  data,
  empty,
  end,
  gap = spacing.md,
  ...list
}: Props<Item, Row>) {
  const paddingBottom = useFootInset();
  const Gap = useCallback(() => <View style={{ height: gap }} />, [gap]);
  const rows = data ?? (read.items as unknown as Row[]);

  function foot() {
    // Rows from elsewhere, such as a linked listing, may show before the list itself has come.
    const awaitsList = rows.length > 0 && !read.data;
    if (awaitsList) return <Loaded read={read}>{() => null}</Loaded>;
    if (read.moreError) return <ErrorState error={read.moreError} onRetry={read.retryMore} />;
    if (read.hasMore) return <LoadingState />;
    return rows.length > 0 ? end : null;
  }
  const footer = foot();

  return (
    <View style={styles.bleed}>
      <PausedWhileCovered>
        <FlashList
          data={rows}
          keyExtractor={(row) => row.id}
          CellRendererComponent={Cell}
          ItemSeparatorComponent={Gap}
          ListEmptyComponent={<Loaded read={read}>{() => empty}</Loaded>}
          ListHeaderComponentStyle={styles.header}
          ListFooterComponent={footer ? <View style={{ marginTop: gap }}>{footer}</View> : null}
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
      </PausedWhileCovered>
    </View>
  );
}

const styles = StyleSheet.create({
  // The list takes the gutter inside itself, so that it does not clip the cards' shadows.
  bleed: { flex: 1, marginHorizontal: -spacing.lg },
  header: { gap: spacing.md, marginBottom: spacing.md },
});
