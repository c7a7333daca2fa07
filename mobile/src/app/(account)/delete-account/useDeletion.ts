import {
  BLOCKER_CODES,
  blockerSchema,
  cleanCode,
  outstandingSchema,
  SECOND,
} from "@repasse/domain";
import { useRef, useState, type RefObject } from "react";
import { startOver } from "@/lib/navigation/screens";
import { deletionTexts } from "@/i18n/deletion";
import { queries } from "@/lib/reads/queries";
import { put } from "@/lib/cache/store";
import { useRead } from "@/lib/reads/useRead";
import { api } from "@/lib/client";
import { isOutcomeUnknown, isRefusal, SessionEnded } from "@/lib/api/failures";
import { useWrite } from "@/lib/forms/useWrite";
import { endSession } from "@/stores/session";

const isSignedOut = (error: unknown) =>
  error instanceof SessionEnded || isRefusal(error, "unauthorized");

/** Resolves to whether the account is known to be gone, and rejects if it is known to remain. */
async function requestDeletion(mayBeUnderWay: RefObject<boolean>): Promise<boolean> {
  try {
    await api.deleteAccount();
    return true;
  } catch (error) {
    // The sign-in had expired, unless an earlier try has deleted the account since.
    if (isSignedOut(error) && mayBeUnderWay.current) return false;
    if (!isOutcomeUnknown(error)) throw error;
    mayBeUnderWay.current = true;
    return api.getMe().then(() => Promise.reject(error), isSignedOut);
  }
}

export function useDeletion() {
  const preview = useRead(queries.deletion(), { pollMs: 15 * SECOND });
  const [typed, setTyped] = useState("");
  const isTyped = cleanCode(typed).replaceAll(" ", "").toUpperCase() === deletionTexts().word;

  const mayBeUnderWay = useRef(false);
  const write = useWrite(() => requestDeletion(mayBeUnderWay), {
    onDone(isConfirmed) {
      endSession("deleted");
      startOver(preview.data && { ...outstandingSchema.parse(preview.data), isConfirmed });
    },
    onFail(error) {
      const blockers = isRefusal(error, ...BLOCKER_CODES)
        ? error.details.blockers?.map((blocker) => blockerSchema.parse(blocker))
        : undefined;
      if (!blockers?.length || !preview.data) return false;
      put(queries.deletion(), { ...preview.data, blockers });
      setTyped("");
      return true;
    },
  });

  // What is owed must have been shown as it stands now, not as it was last time.
  return { preview, typed, setTyped, isTyped, canDelete: isTyped && preview.fresh, write };
}
