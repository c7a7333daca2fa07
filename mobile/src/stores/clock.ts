import AsyncStorage from "@react-native-async-storage/async-storage";
import { hasPassed, SECOND, type Instant, type Mode } from "@repasse/domain";
import { useEffect, useState, useSyncExternalStore } from "react";
import { z } from "zod";
import { create } from "zustand";
import { parseStored, withoutStorage } from "@/lib/device/stored";

const STORAGE_KEY = "repasse.server";
const serverSchema = z.object({ offset: z.number(), isDemo: z.boolean() });
const UNHEARD: { offset: number; isDemo?: boolean } = { offset: 0 };

/** What every reply says of the server: how far ahead its clock is, and if its money is real. */
const useServer = create(() => UNHEARD);

export async function restoreClock() {
  const stored = await AsyncStorage.getItem(STORAGE_KEY).catch(withoutStorage);
  useServer.setState(parseStored(serverSchema, stored) ?? UNHEARD, true);
}

export function noteReply({ serverTime, mode }: { serverTime: Date; mode: Mode }) {
  const heard = { offset: serverTime.getTime() - Date.now(), isDemo: mode === "demo" };
  const known = useServer.getState();
  // Less than a second is the network's jitter, and would make countdowns stutter.
  if (Math.abs(heard.offset - known.offset) < SECOND && heard.isDemo === known.isDemo) return;
  useServer.setState(heard);
  AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(heard)).catch(withoutStorage);
}

/** Undefined until the server has first answered. */
export const useIsDemo = () => useServer((server) => server.isDemo);

/** The server's time, whatever the phone's clock says. */
export const now = () => new Date(Date.now() + useServer.getState().offset);

const onEveryTick = (everyMs: number) => (tick: () => void) => {
  const timer = setInterval(tick, everyMs);
  const unsubscribe = useServer.subscribe(tick);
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
