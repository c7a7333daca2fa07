import type { FlashListRef } from "@shopify/flash-list";
import { useEffect, useEffectEvent, useRef } from "react";
import { UNDER_FOOTER } from "@/components/Screen";
import { spacing } from "@/constants/theme";

/** A chosen row grows and the total bar takes room from the list: both must be laid out first. */
const LAYOUT_PAUSE = 200;

/** The ref for a list that scrolls, no further than it must, to show the row with this id. */
export function useRowInView<Row extends { id: string }>(rows: Row[], rowId: string | undefined) {
  const ref = useRef<FlashListRef<Row>>(null);
  const index = rows.findIndex(({ id }) => id === rowId);

  const reveal = useEffectEvent(() => {
    const list = ref.current;
    const row = list?.getLayout(index);
    if (!list || !row) return;
    const top = list.getFirstItemOffset() + row.y;
    const bottom = top + row.height + spacing.sm + UNDER_FOOTER;
    const offset = Math.min(top, bottom - list.getWindowSize().height);
    if (offset > list.getAbsoluteLastScrollOffset())
      list.scrollToOffset({ offset, animated: true });
  });

  const presentId = index < 0 ? undefined : rowId;
  useEffect(() => {
    if (presentId === undefined) return;
    const timer = setTimeout(() => reveal(), LAYOUT_PAUSE);
    return () => clearTimeout(timer);
  }, [presentId]);

  return ref;
}
