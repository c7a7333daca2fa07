import { expect, test, vi } from "vitest";
import { givingWay } from "../src/sweeps/give-way";

test.each([
  ["fulfilled", () => Promise.resolve()],
  ["rejected", () => Promise.reject(new Error("A stuck row"))],
])("background work that is %s without any I/O still lets requests in", async (status, work) => {
  const request = vi.fn();
  setImmediate(request);
  const results = [];
  for (let row = 0; row < 3; row++) results.push(...(await Promise.allSettled([givingWay(work)])));
  expect(request).toHaveBeenCalledOnce();
  expect(results).toMatchObject([{ status }, { status }, { status }]);
});
