import { useEffect, useEffectEvent, useState } from "react";
import { Platform } from "react-native";
import { currentLanguage, followDeviceLanguage } from "@/i18n/language";
import { invalidate, restoreCache } from "@/lib/cache/store";
import { api, connect, type CreateApi } from "@/lib/client";
import { restoreClock } from "@/stores/clock";
import { watchConnection } from "@/stores/connection";
import { useLeaving } from "@/stores/leaving";
import { restoreMode } from "@/stores/mode";
import { restoreSession } from "@/stores/session";
import { hideToast } from "@/stores/toast";
import { takeFirstReads } from "./first-reads";
import { prepareStoredData } from "./lazy-page";

/** Sets every store from the device. True once the screens can be drawn, with or without a server. */
export function useStartup(createApi: CreateApi): boolean {
  const [isReady, setIsReady] = useState(false);

  const start = useEffectEvent(async () => {
    followDeviceLanguage();
    if (Platform.OS === "web") document.documentElement.lang = currentLanguage();
    connect(createApi);
    // Android can rebuild the screens and keep the modules, with what they last held.
    hideToast();
    useLeaving.setState({ leave: null });
    await Promise.all([restoreClock(), restoreMode(), restoreSession().then(restoreCache)]);
    await Promise.all([prepareStoredData(), takeFirstReads()]);
  });

  useEffect(() => {
    void start().then(() => setIsReady(true));
    return watchConnection(api.getSupport, invalidate);
  }, []);

  return isReady;
}
