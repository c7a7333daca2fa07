import { setTimeout } from "node:timers/promises";
import type { Context } from "../context";
import { givingWay } from "./give-way";
import type { Sweep } from "./sweep";

/** Runs one sweep in this process. A slow item keeps one slot, and the others go on. */
export function createRunner(context: Context, sweep: Sweep<unknown>, stopped: AbortSignal) {
  const passes = new Set<Promise<void>>();
  const items = new Set<Promise<void>>();
  let handled = 0;

  function track(running: Set<Promise<void>>, work: Promise<void>, item?: unknown) {
    const tracked = work
      .catch((error: unknown) =>
        context.log.error({ err: error, sweep: sweep.name, item }, "sweep failed"),
      )
      .finally(() => running.delete(tracked));
    running.add(tracked);
    return tracked;
  }

  async function startAllDue() {
    while (!stopped.aborted && context.clock.isRight()) {
      const due = await sweep.claim(context);
      if (due.length === 0) return;
      for (const item of due) {
        while (items.size >= sweep.concurrency) await Promise.race(items);
        if (stopped.aborted) return;
        void track(
          items,
          givingWay(() => sweep.handle(context, item)).finally(() => handled++),
          item,
        );
      }
    }
  }

  async function idle() {
    while (passes.size + items.size > 0) await Promise.all([...passes, ...items]);
  }

  return {
    idle,
    async runUntilStopped() {
      while (!stopped.aborted) {
        await track(passes, startAllDue());
        await setTimeout(sweep.pause, undefined, { signal: stopped }).catch(() => {});
      }
    },
    /** Finishes all that is due, and says whether there was any. */
    async catchUp(): Promise<boolean> {
      const before = handled;
      await idle();
      await track(passes, startAllDue());
      await idle();
      return handled > before;
    },
  };
}
