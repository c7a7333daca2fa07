import AsyncStorage from "@react-native-async-storage/async-storage";
import { DAY } from "@repasse/domain";
import { getInitialURL } from "expo-linking";
import { z } from "zod";
import { readStored, withoutStorage, writeStored } from "@/lib/device/stored";
import { rootNavigation, type StackRoutes } from "@/lib/navigation/screens";
import { currentToken } from "@/stores/session";

// The system may kill the app while its user pays in their bank's app.

const STORAGE_KEY = "repasse.paying";
const payingSchema = z.object({
  orderId: z.string(),
  since: z.number(),
  /** Android starts a killed app with the link that had first opened it. */
  launchedBy: z.string().nullable(),
});

let launchedBy: string | null = null;

/** Where a start leads: to a new link, or else to the order that was being paid. */
export async function launchLink(): Promise<string | null> {
  const [link, paying] = await Promise.all([
    getInitialURL(),
    readStored(STORAGE_KEY, (stored) => payingSchema.parse(stored)),
  ]);
  launchedBy = link;
  if (!paying || !currentToken() || Date.now() - paying.since > DAY) return link;
  const isNewLink = link !== null && link !== paying.launchedBy;
  return isNewLink ? link : `repasse://orders/${paying.orderId}`;
}

/** Call it whenever the screen in front changes. */
export function notePayment() {
  const route = rootNavigation.getCurrentRoute();
  if (route?.name !== "Payment") {
    return void AsyncStorage.removeItem(STORAGE_KEY).catch(withoutStorage);
  }
  const { orderId } = route.params as StackRoutes["Payment"];
  writeStored(STORAGE_KEY, { orderId, since: Date.now(), launchedBy });
}
