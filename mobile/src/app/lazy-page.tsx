import { readStorageWith } from "@/lib/cache/store";
import { pages, schemas } from "./later";

// A phone has everything in its bundle already.

export { AlertForm } from "./later";

export const lazyPage = <Name extends keyof typeof pages>(name: Name) => pages[name];

export async function prepareStoredData() {
  readStorageWith(schemas);
}

export function usePagesPreloaded() {}
