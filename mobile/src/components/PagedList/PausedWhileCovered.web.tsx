import { useIsFocused } from "@react-navigation/native";
import { Activity, useState, type PropsWithChildren } from "react";

/**
 * In a browser, everything on a covered screen measures zero. FlashList would then draw all its
 * rows and ask for every page to fill the room.
 */
export function PausedWhileCovered({ children }: PropsWithChildren) {
  const isFocused = useIsFocused();
  // New rows wait too: FlashList must lay out after each change, and can't while it is paused.
  const [shown, setShown] = useState(children);
  if (isFocused && shown !== children) setShown(children);
  return <Activity mode={isFocused ? "visible" : "hidden"}>{shown}</Activity>;
}
