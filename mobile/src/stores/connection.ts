import NetInfo from "@react-native-community/netinfo";
import { SECOND } from "@repasse/domain";
import { AppState } from "react-native";
import { create } from "zustand";

const useConnection = create(() => ({ offline: false, inForeground: true }));

export const useOffline = () => useConnection((connection) => connection.offline);
export const useInForeground = () => useConnection((connection) => connection.inForeground);
export const isOffline = () => useConnection.getState().offline;

export function setOffline(offline: boolean) {
  if (offline !== isOffline()) useConnection.setState({ offline });
}

const LONGEST_PAUSE = 8 * SECOND;

/**
 * Follows the device's network and the app's state. While offline it keeps calling `probe`, since
 * the server can come back with no change on the device; any reply ends the offline state.
 */
export function watchConnection(probe: () => Promise<unknown>) {
  useConnection.setState({ offline: false, inForeground: AppState.currentState !== "background" });

  let timer: ReturnType<typeof setTimeout> | undefined;
  const probeAfter = (pause: number) => {
    timer = setTimeout(() => {
      probe().catch(() => {});
      probeAfter(Math.min(pause * 2, LONGEST_PAUSE));
    }, pause);
  };
  const stopProbing = useConnection.subscribe(({ offline, inForeground }) => {
    clearTimeout(timer);
    if (offline && inForeground) probeAfter(SECOND);
  });

  // Left to itself, NetInfo would poll an outside host.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const stopNetwork = NetInfo.addEventListener(({ isConnected }) => {
    if (isConnected !== null) setOffline(!isConnected);
  });
  const appState = AppState.addEventListener("change", (state) =>
    useConnection.setState({ inForeground: state !== "background" }),
  );

  return () => {
    stopProbing();
    clearTimeout(timer);
    stopNetwork();
    appState.remove();
  };
}
