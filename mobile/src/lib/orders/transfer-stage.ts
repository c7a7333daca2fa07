import type { IconName } from "@/components/Icon";
import type { Tone } from "@/constants/theme";
import type { TransferStatus, TransferWait } from "@repasse/domain";

export type TransferStage = Exclude<TransferStatus, "none"> | TransferWait;

/** Where a payout or a refund stands for the person who is owed it, or null if there is none. */
export function transferStage(status: TransferStatus, waitsFor: TransferWait | null) {
  if (status === "none") return null;
  // A failed transfer also waits for a key, but for a better one, not a first one.
  if (status === "paid" || (status === "failed" && waitsFor === "key")) return status;
  return waitsFor ?? status;
}

export const needsPixKey = (stage: TransferStage | null) => stage === "key" || stage === "failed";

export const TRANSFER_LOOKS: Record<TransferStage, { tone: Tone; icon: IconName }> = {
  pending: { tone: "warning", icon: "clock" },
  operator: { tone: "warning", icon: "clock" },
  key: { tone: "danger", icon: "key" },
  failed: { tone: "danger", icon: "alert-triangle" },
  paid: { tone: "success", icon: "check" },
};
