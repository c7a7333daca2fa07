import type { FlashListRef } from "@shopify/flash-list";
import { useEffect, useEffectEvent, useRef } from "react";
import { UNDER_FOOTER } from "@/components/Screen";
import { spacing } from "@/constants/theme";

/** A chosen row grows and the total bar takes room from the list: both must be laid out first. */
const LAYOUT_PAUSE = 200;

/**
 * The ref for a list that scrolls, no further than it must, to show what the user just chose: a
 * row, or else the first row of a sector.
 */
export function useRowInView<Row extends { id: string }>(
  rows: Row[],
  rowId?: string,
  sectorId?: string,
) {
  const ref = useRef<FlashListRef<Row>>(null);
  const revealedSector = useRef<string>(undefined);
  const index = rows.findIndex(({ id }) => id === rowId);

  const reveal = useEffectEvent(() => {
    const isNewSector = sectorId !== undefined && sectorId !== revealedSector.current;
    revealedSector.current = sectorId;
    if (index < 0 && !isNewSector) return;
    const list = ref.current;
    const row = list?.getLayout(Math.max(0, index));
    if (!list || !row) return;
    const top = list.getFirstItemOffset() + row.y;
    const bottom = top + row.height + spacing.sm + UNDER_FOOTER;
    const scrolled = list.getAbsoluteLastScrollOffset();
    const offset = Math.min(top, Math.max(scrolled, bottom - list.getWindowSize().height));
    if (offset !== scrolled) list.scrollToOffset({ offset, animated: true });
  });

  const presentId = index < 0 ? undefined : rowId;
  const hasRows = rows.length > 0;
  useEffect(() => {
    if (!hasRows) return;
    const timer = setTimeout(() => reveal(), LAYOUT_PAUSE);
    return () => clearTimeout(timer);
  }, [presentId, sectorId, hasRows]);

  return ref;
}
