import { useEffect, useState } from "react";

const TYPING_PAUSE = 250;

/** The text as it was when the typing last paused. */
export function useSettled(typed: string): string {
  const [settled, setSettled] = useState(typed);
  useEffect(() => {
    const timer = setTimeout(setSettled, TYPING_PAUSE, typed);
    return () => clearTimeout(timer);
  }, [typed]);
  return settled;
}
