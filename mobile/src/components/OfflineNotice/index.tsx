import { WriteNotice } from "@/components/WriteButton";
import { useOffline } from "@/stores/connection";

/** Says why the buttons beside it are disabled, where each leads to a write of its own. */
export function OfflineNotice() {
  return <WriteNotice write={{ offline: useOffline(), error: null }} />;
}
