import { useEffect } from "react";
import { sendSignOuts } from "@/lib/client/sign-out";
import { rootNavigation, startOver } from "@/lib/navigation/screens";
import { useOffline } from "@/stores/connection";
import { useEnding } from "@/stores/session";

/** On these, nothing else would show that the user is no longer signed in. */
const OPEN_SCREENS = ["Home", "Event", "Help"];

/** Takes the user to the right screen when their session ends, and tells the server of it. */
export function useSessionEnding() {
  const ending = useEnding();
  useEffect(() => {
    if (!rootNavigation.isReady()) return;
    if (ending === "signed_out") startOver();
    const isOpen = OPEN_SCREENS.includes(rootNavigation.getCurrentRoute()?.name ?? "");
    if (ending === "expired" && isOpen) rootNavigation.navigate("SignIn");
  }, [ending]);

  const offline = useOffline();
  useEffect(() => {
    if (!offline) void sendSignOuts();
  }, [offline]);
}
