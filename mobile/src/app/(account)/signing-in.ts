import AsyncStorage from "@react-native-async-storage/async-storage";
import { CommonActions, StackActions } from "@react-navigation/native";
import { HOUR, type Session } from "@repasse/domain";
import { z } from "zod";
import { put } from "@/lib/cache/store";
import { readStored, withoutStorage, writeStored } from "@/lib/device/stored";
import { rootNavigation } from "@/lib/navigation/screens";
import { queries } from "@/lib/reads/queries";
import { beginSession } from "@/stores/session";

const SIGN_IN_SCREENS = ["SignIn", "SignUp", "ForgotPassword", "ResetPassword"];

const stackedRoutes = () => rootNavigation.getRootState()?.routes ?? [];

/** The stack without the sign-in screens on top of it. Its last screen is what the user came for. */
function routesUnderSignIn() {
  const routes = [...stackedRoutes()];
  while (SIGN_IN_SCREENS.includes(routes.at(-1)?.name ?? "")) routes.pop();
  return routes;
}

export function enter(session: Session) {
  beginSession(session);
  put(queries.me(), session.user);
}

/** Signs in, and goes back to the screen from which the user set out to do so. */
export function enterAndReturn(session: Session) {
  enter(session);
  const depth = stackedRoutes().length - routesUnderSignIn().length;
  if (depth > 0) rootNavigation.dispatch(StackActions.pop(depth));
}

// A mailed link opens the app afresh, often in another tab, so the way back has to be stored.
const DESTINATION_KEY = "repasse.destination";
const destinationSchema = z.object({
  name: z.string(),
  params: z.looseObject({}).optional(),
  since: z.number(),
});

export function rememberDestination() {
  const { name, params, state } = routesUnderSignIn().at(-1) ?? {};
  const section = state?.routes[state.index ?? 0]?.name;
  const place = { name, params: section ? { screen: section } : params };
  writeStored(DESTINATION_KEY, { ...place, since: Date.now() });
}

/** Like `enterAndReturn`, also for a user who left for their mailbox on the way. */
export async function enterAfterReset(session: Session) {
  enterAndReturn(session);
  const destination = await readStored(DESTINATION_KEY, (stored) =>
    destinationSchema.parse(stored),
  );
  await AsyncStorage.removeItem(DESTINATION_KEY).catch(withoutStorage);
  const isRecent = destination && Date.now() - destination.since < HOUR;
  if (isRecent && rootNavigation.getCurrentRoute()?.name === "Home") {
    rootNavigation.dispatch(CommonActions.navigate(destination.name, destination.params));
  }
}
