import { Chip } from "@/components/Chip";
import { ticketTexts } from "@/i18n/ticket";
import { showToast } from "@/stores/toast";
import type { Show } from "@repasse/domain";
import { useEffect, useRef, useState } from "react";
import type { View } from "react-native";
import { Poster } from "./Poster";
import { shareView } from "./share-view";

const nextFrame = () => new Promise((resolve) => requestAnimationFrame(resolve));

export function ShareButton({ show }: { show: Show }) {
  const poster = useRef<View>(null);
  const [isSharing, setSharing] = useState(false);

  useEffect(() => {
    if (!isSharing) return;
    // The native views are mounted in the frame after React's commit.
    nextFrame()
      .then(nextFrame)
      .then(() => poster.current && shareView(poster.current))
      .catch(() => showToast(ticketTexts().shareFailed))
      .finally(() => setSharing(false));
  }, [isSharing]);

  return (
    <>
      <Chip icon="share-2" label={ticketTexts().share} onPress={() => setSharing(true)} />
      {isSharing && <Poster ref={poster} outing={show} />}
    </>
  );
}
