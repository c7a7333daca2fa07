import { Refusal, type Mode } from "@repasse/domain";
import { Unreachable, type Api, type ApiHost } from "../api";
import { accountCalls } from "./accounts";
import { alertCalls } from "./alerts";
import { browsingCalls } from "./browsing";
import type { Caller, Calls } from "./calls";
import { sweep } from "./lifecycle";
import { listingCalls } from "./listings";
import { noticeCalls } from "./notices";
import { orderCalls } from "./orders";
import type { Records } from "./records";

type CallName = keyof Api;

/** As JSON would: shares no object with the other side, and drops what is undefined. */
const overTheWire = <Value>(value: Value): Value =>
  value === undefined ? value : JSON.parse(JSON.stringify(value));

function callsFor(records: Records, token: string | null): Calls {
  const caller: Caller = {
    token,
    user() {
      const user = records.sessions.get(token ?? "");
      if (!user) throw new Refusal("unauthorized");
      return user;
    },
  };
  return {
    ...accountCalls(records, caller),
    ...browsingCalls(records),
    ...listingCalls(records, caller),
    ...orderCalls(records, caller),
    ...noticeCalls(records, caller),
    ...alertCalls(records, caller),
  };
}

/** One device's line to the in-memory backend, with switches for what can go wrong on it. */
export class MemoryClient {
  readonly api: Api;
  /** Every call made, oldest first. */
  readonly calls: CallName[] = [];
  offline = false;
  mode: Mode = "live";
  private readonly refusals = new Map<CallName, Refusal>();
  private readonly lostReplies = new Set<CallName>();
  private delay?: { only?: CallName; until: Promise<void> };

  constructor(
    private readonly records: Records,
    private readonly host: ApiHost,
  ) {
    const names = Object.keys(callsFor(records, null)) as CallName[];
    const calls = names.map((name) => [name, (...args: unknown[]) => this.send(name, args)]);
    this.api = Object.fromEntries(calls);
  }

  /** Holds back the replies to one call, or to all, until the returned function is called. */
  slow(only?: CallName): () => void {
    let release = () => {};
    this.delay = { only, until: new Promise((resolve) => (release = resolve)) };
    return release;
  }

  /** The next such call does nothing, and gets this 401, 409, 422 or other refusal. */
  refuse(name: CallName, refusal: Refusal): void {
    this.refusals.set(name, refusal);
  }

  /** The next such call is carried out, and times out. */
  loseReply(name: CallName): void {
    this.lostReplies.add(name);
  }

  private async send(name: CallName, args: unknown[]) {
    this.calls.push(name);
    if (this.offline) throw new Unreachable();
    const outcome = this.carryOut(name, args);
    const isLost = this.lostReplies.delete(name);
    await ((this.delay?.only ?? name) === name ? this.delay?.until : null);

    if (isLost) throw new Unreachable();
    this.host.onReply({ serverTime: this.records.now(), mode: this.mode });
    if (outcome instanceof Refusal) throw outcome;
    return outcome;
  }

  private carryOut(name: CallName, args: unknown[]) {
    const refusal = this.refusals.get(name);
    if (this.refusals.delete(name)) return refusal;
    sweep(this.records);
    const call = callsFor(this.records, this.host.token())[name];
    try {
      return overTheWire<unknown>(Reflect.apply(call, undefined, args.map(overTheWire)));
    } catch (error) {
      if (error instanceof Refusal) return error;
      throw error;
    }
  }
}
