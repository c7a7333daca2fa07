import Feather from "@expo/vector-icons/Feather";
import regular from "@fontsource/inter/files/inter-latin-400-normal.woff2";
import semibold from "@fontsource/inter/files/inter-latin-600-normal.woff2";
import bold from "@fontsource/inter/files/inter-latin-700-normal.woff2";
import { FontDisplay, useFonts } from "expo-font";

/** A browser draws at once, and swaps the fonts in as they arrive. */
export function useFontsReady() {
  useFonts({
    InterRegular: { uri: regular, display: FontDisplay.SWAP },
    InterSemiBold: { uri: semibold, display: FontDisplay.SWAP },
    InterBold: { uri: bold, display: FontDisplay.SWAP },
    ...Feather.font,
  });
  return true;
}
