import { hasPassed, SECOND, type Instant } from "@repasse/domain/core";
import { useEffect, useState, useSyncExternalStore } from "react";
import { create } from "zustand";
import { readStored, writeStored } from "@/lib/device/stored";

const STORAGE_KEY = "repasse.server";

/** How far the server's clock is ahead of the phone's, in milliseconds. */
const useClock = create(() => ({ offset: 0 }));

export async function restoreClock() {
  const offset = await readStored(STORAGE_KEY, (stored) => stored.offset);
  useClock.setState({ offset: typeof offset === "number" ? offset : 0 });
}

export function noteServerTime(serverTime: Date) {
  const offset = serverTime.getTime() - Date.now();
  // Less than a second is the network's jitter, and would make countdowns stutter.
  if (Math.abs(offset - useClock.getState().offset) < SECOND) return;
  useClock.setState({ offset });
  writeStored(STORAGE_KEY, { offset });
}

/** The server's time, whatever the phone's clock says. */
export const now = () => new Date(Date.now() + useClock.getState().offset);

const onEveryTick = (everyMs: number) => (tick: () => void) => {
  const timer = setInterval(tick, everyMs);
  const unsubscribe = useClock.subscribe(tick);
  return () => {
    clearInterval(timer);
    unsubscribe();
  };
};

export function useNow(everyMs: number): Date {
  const [moment, setMoment] = useState(now);
  useEffect(() => onEveryTick(everyMs)(() => setMoment(now())), [everyMs]);
  return moment;
}

const onEverySecond = onEveryTick(SECOND);

/** Redraws once, when the moment passes. */
export const useHasPassed = (moment: Instant | null | undefined) =>
  useSyncExternalStore(onEverySecond, () => (moment ? hasPassed(moment, now()) : false));
