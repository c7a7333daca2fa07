import * as SplashScreen from "expo-splash-screen";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";
import { LeaveDialog } from "@/components/LeaveDialog";
import { TapShield } from "@/components/TapShield";
import { Toast } from "@/components/Toast";
import type { CreateApi } from "@/lib/client";
import { useFontsReady } from "./fonts";
import { Routes } from "./routes";
import { useStartup } from "./useStartup";

void SplashScreen.preventAutoHideAsync();

export function App({ createApi }: { createApi: CreateApi }) {
  const isStarted = useStartup(createApi);
  const hasFonts = useFontsReady();
  if (!isStarted || !hasFonts) return null;
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <Routes onReady={SplashScreen.hide} />
      <Toast />
      <LeaveDialog />
      <TapShield />
    </SafeAreaProvider>
  );
}
