import { Inter_400Regular } from "@expo-google-fonts/inter/400Regular";
import { Inter_600SemiBold } from "@expo-google-fonts/inter/600SemiBold";
import { Inter_700Bold } from "@expo-google-fonts/inter/700Bold";
import Feather from "@expo/vector-icons/Feather";
import { useFonts } from "expo-font";

/** A phone reads its fonts from the app's own files, under the splash screen. */
export function useFontsReady() {
  const [loaded, error] = useFonts({
    InterRegular: Inter_400Regular,
    InterSemiBold: Inter_600SemiBold,
    InterBold: Inter_700Bold,
    ...Feather.font,
  });
  return loaded || error !== null;
}
