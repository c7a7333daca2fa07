import { useUserId } from "@/stores/session";
import { queries } from "./queries";
import { useRead } from "./useRead";

/** The signed-in user. Signed out, it makes no request. */
export const useMe = () => useRead(useUserId() ? queries.me() : null);
