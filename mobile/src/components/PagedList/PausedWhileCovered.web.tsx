import { useIsFocused } from "@react-navigation/native";
import { Activity, type PropsWithChildren } from "react";

/**
 * In a browser, everything on a covered screen measures zero. FlashList would then draw all its
 * rows and ask for every page to fill the room.
 */
export const PausedWhileCovered = ({ children }: PropsWithChildren) => (
  <Activity mode={useIsFocused() ? "visible" : "hidden"}>{children}</Activity>
);
