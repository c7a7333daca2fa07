import { now, useHasPassed } from "@/stores/clock";
import { orderStory, type Order, type OrderStory, type Role } from "@repasse/domain";
import { useState } from "react";

/** The order's story for this party. Redraws as each deadline passes, offline too. */
export function useStory(order: Order, role: Role): OrderStory {
  const story = orderStory(order, role, now());
  const changesAt = story.changesAt?.toISOString();
  // Kept as state: React would discard a redraw that only swapped one future deadline for another.
  const [awaited, setAwaited] = useState(changesAt);
  if (awaited !== changesAt) setAwaited(changesAt);
  useHasPassed(awaited);
  return story;
}
