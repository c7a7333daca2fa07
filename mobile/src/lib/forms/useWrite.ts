import { useRef, useState } from "react";
import { errorText } from "@/i18n/errors";
import { isOffline, useOffline } from "@/stores/connection";
import { invalidate } from "@/lib/cache/store";
import { isRefusal, SessionEnded } from "@/lib/api/failures";

export interface Write<Input = void> {
  run(input: Input): Promise<void>;
  busy: boolean;
  offline: boolean;
  /** The last failure, in the user's language. */
  error: string | null;
  clearError(): void;
}

export interface WriteOptions<Result> {
  onDone?(result: Result): void;
  /** Return true if the screen shows this failure in a way of its own. */
  onFail?(error: unknown): boolean | void;
}

/** One change on the server: never twice at once, never offline, and followed by fresh reads. */
export function useWrite<Result, Input = void>(
  send: (input: Input) => Promise<Result>,
  { onDone, onFail }: WriteOptions<Result> = {},
): Write<Input> {
  const offline = useOffline();
  const [busy, setBusy] = useState(false);
  const [error, setError] = useState<string | null>(null);
  // State is a frame late for the second tap of a double tap.
  const isRunning = useRef(false);

  async function run(input: Input) {
    if (isRunning.current || isOffline()) return;
    isRunning.current = true;
    setBusy(true);
    setError(null);
    try {
      const result = await send(input);
      invalidate();
      onDone?.(result);
    } catch (failure) {
      if (failure instanceof SessionEnded) return;
      // Most failures mean that the server holds something other than what the screen shows.
      if (!isRefusal(failure, "wrong_credentials", "too_many_requests")) invalidate();
      if (onFail?.(failure) !== true) setError(errorText(failure));
    } finally {
      isRunning.current = false;
      setBusy(false);
    }
  }

  return { run, busy, offline, error, clearError: () => setError(null) };
}
