import type { FieldCode } from "@repasse/domain";
import { useRef } from "react";
import { isOutcomeUnknown, isRefusal } from "@/lib/api/failures";

interface Steps<Input, Result> {
  send(input: Input): Promise<Result>;
  /** How the server refuses this call if it has already carried it out. */
  refusedAs: FieldCode;
  /** Succeeds only if it was carried out. */
  check(input: Input): Promise<Result>;
}

/** Makes a call that works only once safe to send again after its reply was lost. */
export function useRepeatable<Input, Result>({ send, refusedAs, check }: Steps<Input, Result>) {
  const mayBeDone = useRef(false);
  return (input: Input): Promise<Result> =>
    send(input).catch((error: unknown) => {
      mayBeDone.current ||= isOutcomeUnknown(error);
      const codes = isRefusal(error, "invalid_fields") ? error.details.fieldCodes : undefined;
      if (!mayBeDone.current || !Object.values(codes ?? {}).includes(refusedAs)) throw error;
      return check(input).catch((failure: unknown) => {
        throw isOutcomeUnknown(failure) ? failure : error;
      });
    });
}
