import { setStringAsync } from "expo-clipboard";
import { eventTexts } from "@/i18n/browsing";
import { showToast } from "@/stores/toast";

/** Many desktop browsers have no share sheet, and none has one over plain http. */
export async function shareLink(message: string, url: string) {
  if (navigator.share) {
    return navigator.share({ text: message, url }).catch((error: Error) => {
      if (error.name !== "AbortError") throw error;
    });
  }
  if (!(await setStringAsync(url))) throw new Error("The browser refused to copy.");
  showToast(eventTexts().linkCopied);
}
