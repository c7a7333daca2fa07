/** Money sent back from a Pix that we received. */
export interface PixReturn {
  /** Ours if we asked for the return; the bank's own if it was forced or made by hand. */
  id: string;
  /** Its own end-to-end id, as the bank's receipt shows it. */
  reference: string | null;
  amountCents: number;
  state: "processing" | "done" | "failed";
}

export interface ReceivedPix {
  endToEndId: string;
  txid: string | null;
  amountCents: number;
  settledAt: Date;
  returns: PixReturn[];
}

/** A charge's status is left out on purpose: only its Pix records say whether it was paid. */
export interface Charge {
  pixCode: string | null;
  pix: ReceivedPix[];
}

/** What the bank says of a refund or payout that it has on record. */
export type TransferRecord =
  | { state: "done"; reference: string | null }
  | { state: "processing" }
  /** No money moved, and the id is spent. `blockedBy` is set when the cause is the operator's. */
  | { state: "failed"; blockedBy?: string };

export type SendResult =
  | TransferRecord
  /** Turned down for good: a bad key, or a Pix too old to refund. No money moved. */
  | { state: "refused" }
  /** Turned down for a reason that is the operator's: credentials, limits or balance. */
  | { state: "blocked"; reason: string };

/** No usable answer came. If the call was a write, the bank may or may not have acted. */
export class BankUnavailable extends Error {}

/** For `catch`, where the caller can go on without the bank's answer. */
export function nullIfUnavailable(error: unknown): null {
  if (error instanceof BankUnavailable) return null;
  throw error;
}

/** Every method throws `BankUnavailable` when the outcome is unknown. Null means "not found". */
export interface Bank {
  /** False when the operator makes payouts by hand. */
  readonly sendsPayouts: boolean;

  /** Resolves to the charge even if it already existed or the first reply was lost. */
  createCharge(charge: {
    txid: string;
    amountCents: number;
    expiresInSeconds: number;
    description: string;
  }): Promise<Charge>;
  readCharge(txid: string): Promise<Charge | null>;
  /** Resolves once the charge can't be removed any further: removed, paid or unknown. */
  removeCharge(txid: string): Promise<void>;

  readPix(endToEndId: string): Promise<ReceivedPix | null>;
  /** Every Pix that the account received in the window, a page at a time. One may repeat. */
  listPix(from: Date, to: Date, filter?: { withReturns?: boolean }): AsyncIterable<ReceivedPix[]>;
  registerWebhook(url: string): Promise<void>;

  /** A reused id resolves to that refund's record, never to "refused". */
  sendRefund(refund: { id: string; endToEndId: string; amountCents: number }): Promise<SendResult>;
  readRefund(refund: { id: string; endToEndId: string }): Promise<TransferRecord | null>;

  sendPayout(payout: { id: string; pixKey: string; amountCents: number }): Promise<SendResult>;
  readPayout(id: string): Promise<TransferRecord | null>;

  close(): Promise<void>;
}
