import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

const dataFile = () => new File(Paths.cache, "repasse.json");

/** Hands the user's data to the share sheet, from which they can save it. */
export async function offerDataFile(json: string): Promise<void> {
  const file = dataFile();
  file.create({ overwrite: true });
  file.write(json);
  await shareAsync(file.uri, { mimeType: "application/json", UTI: "public.json" });
}

/** The file outlives the sheet, since on Android the receiving app reads it later. */
export function removeDataFile(): void {
  const file = dataFile();
  if (file.exists) file.delete();
}
