import { shareImageFile } from "@/lib/device/share-image";
import { shareAsync } from "expo-sharing";
import { PixelRatio, Platform, type View } from "react-native";
import { captureRef } from "react-native-view-shot";
import { IMAGE_PIXELS } from "./size";

/** Hands a picture of the view to the system's share sheet. */
export async function shareView(view: View): Promise<void> {
  // view-shot takes the size in points on iOS, and in pixels on Android.
  const scale = Platform.OS === "ios" ? PixelRatio.get() : 1;
  const png = await captureRef(view, {
    width: IMAGE_PIXELS.width / scale,
    height: IMAGE_PIXELS.height / scale,
    result: "base64",
  });
  const file = shareImageFile();
  file.create({ overwrite: true });
  file.write(png, { encoding: "base64" });
  // The file outlives the sheet: on Android, the receiving app reads it later.
  await shareAsync(file.uri, { mimeType: "image/png", UTI: "public.png" });
}
