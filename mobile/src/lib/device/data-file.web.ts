import { MINUTE } from "@repasse/domain/core";

export async function offerDataFile(json: string): Promise<void> {
  const link = document.createElement("a");
  link.href = URL.createObjectURL(new Blob([json], { type: "application/json" }));
  link.download = "repasse.json";
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), MINUTE);
}

/** The file is a download, and the app keeps no copy. */
export function removeDataFile(): void {}
