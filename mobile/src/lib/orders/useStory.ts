import { now, useHasPassed } from "@/stores/clock";
import { orderStory, type Order, type OrderStory, type Role } from "@repasse/domain";

/** The order's story for this party. Redraws as each deadline passes, offline too. */
export function useStory(order: Order, role: Role): OrderStory {
  const story = orderStory(order, role, now());
  useHasPassed(story.changesAt);
  return story;
}
