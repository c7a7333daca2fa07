import { File, Paths } from "expo-file-system";

/** One fixed place, so that an image from an earlier run can still be found and removed. */
export const shareImageFile = () => new File(Paths.cache, "repasse.png");

export function removeShareImage(): void {
  const file = shareImageFile();
  if (file.exists) file.delete();
}
