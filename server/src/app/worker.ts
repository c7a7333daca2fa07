import { setMaxListeners } from "node:events";
import type { Context } from "../context";
import { createRunner } from "../sweeps/runner";
import { SUBJECTS } from "./subjects";

export type Worker = ReturnType<typeof createWorker>;

/** Everything that the server does without being asked. Each sweep runs apart from the others. */
export function createWorker(context: Context) {
  const stopping = new AbortController();
  const sweeps = SUBJECTS.flatMap((subject) => subject.sweeps?.() ?? []);
  setMaxListeners(sweeps.length, stopping.signal);
  const runners = sweeps.map((sweep) => createRunner(context, sweep, stopping.signal));

  return {
    /** Resolves once the sweeps that come before any request have had their try. */
    async start() {
      for (const runner of runners) void runner.runUntilStopped();
      await Promise.all(
        runners.filter((_, index) => sweeps[index]?.runsBeforeReady).map((runner) => runner.idle()),
      );
    },
    /** Does all that is due, and all that falls due through it. */
    async catchUp() {
      for (let worked = true; worked;) {
        worked = false;
        for (const runner of runners) worked = (await runner.catchUp()) || worked;
      }
    },
    async stop() {
      stopping.abort();
      await Promise.all(runners.map((runner) => runner.idle()));
    },
  };
}
