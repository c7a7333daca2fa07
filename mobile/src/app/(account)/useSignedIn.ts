import { StackActions, useNavigation } from "@react-navigation/native";
import type { Session } from "@repasse/domain";
import { queries } from "@/lib/reads/queries";
import { put } from "@/lib/cache/store";
import { beginSession } from "@/stores/session";
import { openSection } from "@/lib/navigation/screens";

export function enter(session: Session) {
  beginSession(session);
  put(queries.me(), session.user);
}

/** For a screen of its own that signs the user in: goes on to what is waiting, or else Home. */
export function useSignedIn(resume: boolean | undefined) {
  const navigation = useNavigation();
  return (session: Session) => {
    enter(session);
    if (resume) navigation.dispatch(StackActions.pop());
    else openSection("Home");
  };
}
