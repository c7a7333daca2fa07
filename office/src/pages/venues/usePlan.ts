import { useStateHistory } from "@mantine/hooks";
import type { Point, Sector } from "@repasse/domain";
import type { Upload } from "@repasse/domain/operator";
import { useState } from "react";
import { newCatalogueId } from "@/lib/ids";
import { withImage, type Plan } from "./shapes";
import { texts } from "./texts";

/** The drawing, with a step of undo for each change. */
export function usePlan(stored: Plan) {
  const [settled, { set, back, forward }, { history, current }] = useStateHistory(stored);
  // A drag or a name in progress, which becomes a single step when it is settled.
  const [draft, setDraft] = useState<Plan | null>(null);
  const [selectedId, select] = useState<string | null>(null);
  const plan = draft ?? settled;

  const changed = (id: string, change: Partial<Sector>) => ({
    ...plan,
    sectors: plan.sectors.map((sector) => (sector.id === id ? { ...sector, ...change } : sector)),
  });
  function commit(next: Plan) {
    set(next);
    setDraft(null);
  }

  return {
    plan,
    isDirty: plan !== stored,
    selected: plan.sectors.find(({ id }) => id === selectedId),
    select,
    undo: current > 0 ? () => back() : undefined,
    redo: current < history.length - 1 ? () => forward() : undefined,
    tryChange: (id: string, change: Partial<Sector>) => setDraft(changed(id, change)),
    settle: () => draft && commit(draft),
    reshape: (id: string, polygon: Point[]) => commit(changed(id, { polygon })),
    setImage: (image: Upload) => commit(withImage(plan, image)),
    remove: (id: string) =>
      commit({ ...plan, sectors: plan.sectors.filter((sector) => sector.id !== id) }),
    add(polygon: Point[]) {
      const sector = {
        id: newCatalogueId(),
        name: texts.newSector(plan.sectors.length + 1),
        polygon,
      };
      commit({ ...plan, sectors: [...plan.sectors, sector] });
      select(sector.id);
    },
  };
}
export type PlanEditor = ReturnType<typeof usePlan>;
