import NetInfo from "@react-native-community/netinfo";
import { SECOND } from "@repasse/domain/core";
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
const RECONNECTION_GAP = 3 * SECOND;

/**
 * Follows the device's network and the app's state. While offline it keeps calling `probe`, since
 * the server can come back with no change on the device; any reply ends the offline state.
 */
export function watchConnection(probe: () => Promise<unknown>, onReconnect: () => void) {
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

  // With one call failing and the others not, each reconnection would at once cause the next.
  let reconnection: ReturnType<typeof setTimeout> | undefined;
  let earliest = 0;
  const stopReconnecting = useConnection.subscribe(({ offline }, before) => {
    if (offline || !before.offline) return;
    clearTimeout(reconnection);
    reconnection = setTimeout(
      () => {
        earliest = performance.now() + RECONNECTION_GAP;
        onReconnect();
      },
      Math.max(0, earliest - performance.now()),
    );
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
    stopReconnecting();
    clearTimeout(reconnection);
    stopNetwork();
    appState.remove();
  };
}
