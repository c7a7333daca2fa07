import { useEffect, type ComponentType } from "react";
import { useEnding, useUserId } from "@/stores/session";
import { SignInForm } from "./(account)/sign-in/page";
import { rootNavigation, startOver } from "@/lib/navigation/screens";

const OPEN_SCREENS = ["Home", "Event", "Help"];

/** Signed out, the screen shows Sign-in in its own place, so its address and params are kept. */
export function needsAccount<Props extends object>(Page: ComponentType<Props>) {
  return function AccountGate(props: Props) {
    const userId = useUserId();
    return userId ? <Page key={userId} {...props} /> : <SignInForm resume />;
  };
}

/** Takes the user to the right screen when their session ends. */
export function useSessionEnding() {
  const ending = useEnding();
  useEffect(() => {
    if (!rootNavigation.isReady()) return;
    if (ending === "signed_out") startOver();
    // Any other screen is showing Sign-in already.
    const isOpen = OPEN_SCREENS.includes(rootNavigation.getCurrentRoute()?.name ?? "");
    if (ending === "expired" && isOpen) rootNavigation.navigate("SignIn");
  }, [ending]);
}
