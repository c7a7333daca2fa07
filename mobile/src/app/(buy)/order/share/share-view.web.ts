import type { View } from "react-native";
import { IMAGE_PIXELS } from "./size";

/** Downloads a picture of the view. The library that draws it is fetched only now. */
export async function shareView(view: View): Promise<void> {
  const { captureRef } = await import("react-native-view-shot");
  const link = document.createElement("a");
  link.href = await captureRef(view, { ...IMAGE_PIXELS, result: "data-uri" });
  link.download = "repasse.png";
  link.click();
}
