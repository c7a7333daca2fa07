import type { ComponentType } from "react";
import { useUserId } from "@/stores/session";
import { SignInForm } from "./(account)/sign-in/page";

/** Signed out, the screen shows Sign-in in its own place, so its address and params are kept. */
export function needsAccount<Props extends object>(Page: ComponentType<Props>) {
  return function AccountGate(props: Props) {
    const userId = useUserId();
    return userId ? <Page key={userId} {...props} /> : <SignInForm standsIn />;
  };
}
