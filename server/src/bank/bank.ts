/** Money sent back from a Pix that we received. */
export interface PixReturn {
  /** Ours if we asked for the return; the bank's own if it was forced or made by hand. May be absent. */
  id: string | null;
  /** Its own end-to-end id, as the bank's receipt shows it. */
  reference: string | null;
  amountCents: number;
  state: "processing" | "done" | "failed";
  /** The bank says that it took the money back itself, for fraud or for a fault (MED). */
  isForced: boolean;
}

export const sumOfFinished = (returns: PixReturn[]) =>
  returns.reduce((sum, { state, amountCents }) => sum + (state === "done" ? amountCents : 0), 0);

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

/** Why a refund or payout that the bank had accepted was not made. */
export interface Failure {
  blame: "operator" | "recipient" | "unknown";
  /** In our own words, so it is safe to log and to show. */
  reason: string;
}

/** What the bank says of a refund or payout that it has on record. */
export type TransferRecord =
  | {
      state: "done";
      reference: string | null;
      amountCents: number | null;
      /** How much of a payout its recipient's bank has since sent back. */
      returnedCents: number;
    }
  | { state: "processing" }
  /** No money moved, and the id is spent. */
  | ({ state: "failed" } & Failure);

export type SendResult =
  | TransferRecord
  /** Turned down for good: a bad key, or a Pix too old to refund. No money moved. */
  | { state: "refused" }
  /** A refund of more than is left of its Pix: money has gone back by some other way. */
  | { state: "exceeds" }
  /** Turned down for a reason that is the operator's: credentials, limits or balance. */
  | { state: "blocked"; reason: string };

/** No usable answer came. If the call was a write, the bank may or may not have acted. */
export class BankUnavailable extends Error {
  constructor(
    message: string,
    /** A send got the bank's own 500, so no request of ours is still on its way. */
    readonly wasAnswered = false,
  ) {
    super(message);
  }
}

/** The bank would not take our webhook, and has confirmed that it does not hold it. */
export class WebhookRefused extends BankUnavailable {}

/** For `catch`, where the caller can go on without the bank's answer. */
export function nullIfUnavailable(error: unknown): null {
  if (error instanceof BankUnavailable) return null;
  throw error;
}

export interface ListOptions {
  withReturns?: boolean;
  /** Hears of each record that is left out because only its txid could be read. */
  onUnreadable?: (txid: string) => void;
}

/** Every method throws `BankUnavailable` when the outcome is unknown. Null means "not found". */
export interface Bank {
  /** False when the operator makes payouts by hand. */
  readonly sendsPayouts: boolean;
  /** How many payouts the bank wants under way at a time, from all processes together. */
  readonly sendsAtOnce: number;

  /** Resolves to the charge even if it already existed or the first reply was lost. */
  createCharge(charge: {
    txid: string;
    amountCents: number;
    expiresInSeconds: number;
    description: string;
  }): Promise<Charge>;
  readCharge(txid: string): Promise<Charge | null>;
  /** Resolves to the charge as it stands once it is removed or paid. */
  removeCharge(txid: string): Promise<Charge | null>;

  readPix(endToEndId: string): Promise<ReceivedPix | null>;
  /** Every Pix that the account received in the window, a page at a time. One may repeat. */
  listPix(from: Date, to: Date, options?: ListOptions): AsyncIterable<ReceivedPix[]>;

  /** Where the bank sends its callbacks. */
  readWebhook(): Promise<string | null>;
  registerWebhook(url: string): Promise<void>;

  /** A reused id resolves to that refund's record, never to "refused". */
  sendRefund(refund: { id: string; endToEndId: string; amountCents: number }): Promise<SendResult>;
  readRefund(refund: { id: string; endToEndId: string }): Promise<TransferRecord | null>;

  sendPayout(payout: { id: string; pixKey: string; amountCents: number }): Promise<SendResult>;
  readPayout(id: string): Promise<TransferRecord | null>;

  close(): Promise<void>;
}
