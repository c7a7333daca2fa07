import type { Mode } from "@repasse/domain";
import { create } from "zustand";
import { readStored, writeStored } from "@/lib/device/stored";

const STORAGE_KEY = "repasse.demo";

const useMode = create<{ isDemo?: boolean }>(() => ({}));

/** Whether the server's money is unreal. Undefined until it has first answered. */
export const useIsDemo = () => useMode((mode) => mode.isDemo);

export async function restoreMode() {
  const isDemo = await readStored(STORAGE_KEY, (flag: unknown) =>
    typeof flag === "boolean" ? flag : undefined,
  );
  useMode.setState({ isDemo });
}

export function noteMode(mode: Mode) {
  const isDemo = mode === "demo";
  if (isDemo === useMode.getState().isDemo) return;
  useMode.setState({ isDemo });
  writeStored(STORAGE_KEY, isDemo);
}
