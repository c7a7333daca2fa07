interface Hold {
  qty: number;
  outcome: Promise<boolean>;
}

/** By listing, the holds that this process has asked the database for and not yet heard about. */
const underWay = new Map<string, Set<Hold>>();

export function trackHold(listingId: string, hold: Hold): Promise<boolean> {
  const holds = (underWay.get(listingId) ?? new Set<Hold>()).add(hold);
  underWay.set(listingId, holds);
  return hold.outcome.finally(() => {
    holds.delete(hold);
    if (holds.size === 0) underWay.delete(listingId);
  });
}

export function holdsUnderWay(listingId: string) {
  const holds = [...(underWay.get(listingId) ?? [])];
  return {
    qty: holds.reduce((sum, { qty }) => sum + qty, 0),
    settled: () => Promise.allSettled(holds.map(({ outcome }) => outcome)),
  };
}
