import type { Tone } from "@/constants/theme";
import type { TransferStage } from "@repasse/domain";

export const TRANSFER_LOOKS = {
  paid: { tone: "success", icon: "check" },
  sending: { tone: "warning", icon: "clock" },
  held: { tone: "warning", icon: "pause" },
  by_hand: { tone: "warning", icon: "clock" },
  show: { tone: "warning", icon: "clock" },
  new_key: { tone: "warning", icon: "clock" },
  needs_key: { tone: "danger", icon: "key" },
  refused: { tone: "danger", icon: "alert-triangle" },
  failed: { tone: "danger", icon: "alert-triangle" },
  came_back: { tone: "danger", icon: "alert-triangle" },
} as const satisfies Record<TransferStage, { tone: Tone; icon: string }>;
