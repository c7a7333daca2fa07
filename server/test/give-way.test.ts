import { performance } from "node:perf_hooks";
import { afterEach, expect, test, vi } from "vitest";
import { givingWay } from "../src/sweeps/give-way";

const rests = vi.hoisted(() => []);
vi.mock("node:timers/promises", async (original) => ({
  ...(await original()),
  setTimeout: async (milliseconds) => void rests.push(milliseconds),
}));
afterEach(() => {
  rests.length = 0;
  vi.restoreAllMocks();
});

const pretendLoop = (utilization, active) =>
  vi.spyOn(performance, "eventLoopUtilization").mockReturnValue({ utilization, active, idle: 0 });

test.each([
  ["fulfilled", () => Promise.resolve()],
  ["rejected", () => Promise.reject(new Error("A stuck row"))],
])("background work that is %s without any I/O still lets requests in", async (status, work) => {
  pretendLoop(0.5, 1);
  const request = vi.fn();
  setImmediate(request);
  const results = [];
  for (let row = 0; row < 3; row++) results.push(...(await Promise.allSettled([givingWay(work)])));
  expect(request).toHaveBeenCalledOnce();
  expect(results).toMatchObject([{ status }, { status }, { status }]);
});

test.each([
  ["rests as long as it worked in a saturated process", 0.99, 30, [30]],
  ["rests only briefly after long work", 0.99, 5000, [100]],
  ["doesn't rest in a process with time to spare", 0.6, 30, []],
])("background work %s", async (_, utilization, active, expected) => {
  pretendLoop(utilization, active);
  await givingWay(async () => {});
  expect(rests).toEqual(expected);
});
