import { SECOND, TRANSFER_STATES, type Instant } from "@repasse/domain";
import { ATTENTION_KINDS } from "@repasse/domain/operator";
import { sql } from "drizzle-orm";
import type { FastifyInstance } from "fastify";
import { Counter, Gauge, Histogram, Registry } from "prom-client";
import type { Context } from "../context";
import { only, query } from "../db/database";
import { isUnfinished, transferState } from "../ledger/state";
import { countAttention } from "./attention";
import { readHealth } from "./health";

export const METRICS_TYPE = Registry.PROMETHEUS_CONTENT_TYPE;

const requestTimes = new WeakMap<Context, Histogram>();

/** By route and never by address, which holds ids and secrets, and has no bound. */
export function measureRequests(app: FastifyInstance, context: Context) {
  const times = new Histogram({
    name: "repasse_request_duration_seconds",
    help: "Requests that this process answered.",
    labelNames: ["method", "route", "status"],
    buckets: [0.005, 0.025, 0.1, 0.25, 1, 5],
    registers: [],
  });
  requestTimes.set(context, times);
  app.addHook("onResponse", ({ method, routeOptions }, { statusCode, elapsedTime }, done) => {
    const route = routeOptions.url ?? "none";
    times.observe({ method, route, status: statusCode }, elapsedTime / SECOND);
    done();
  });
}

async function readFigures({ database: { db }, clock }: Context) {
  const totals = await query<Record<"holds" | "payments" | "refunds" | "payouts", number>>(
    db,
    sql`
      select (select count(*) from orders where status = 'reserved' and reserved_until > ${clock.now()})
          ::float8 as holds,
        coalesce(sum(payments), 0)::float8 as payments, coalesce(sum(refunds), 0)::float8 as refunds,
        coalesce(sum(payouts), 0)::float8 as payouts
      from daily_totals`,
  );
  const unsent = await query<{ state: string; transfers: number }>(
    db,
    sql`select ${transferState} as state, count(*)::int as transfers
      from transfers t where ${isUnfinished} group by 1`,
  );
  return { ...only(totals), unsent: new Map(unsent.map((row) => [row.state, row.transfers])) };
}

const UNSENT_STATES = TRANSFER_STATES.filter((state) => state !== "paid" && state !== "void");

/** All but the requests are read from the database, and so are the same on every process. */
export async function writeMetrics(context: Context): Promise<string> {
  const figures = await readFigures(context);
  const { bank, mail, audit, transfersPaused } = await readHealth(context);
  const { byKind } = await countAttention(context);
  const secondsSince = (moment: Instant | null) =>
    moment ? (context.clock.now().getTime() - new Date(moment).getTime()) / SECOND : 0;

  const registry = new Registry();
  const times = requestTimes.get(context);
  if (times) registry.registerMetric(times);
  const named = (name: string, help: string, ...labelNames: string[]) => ({
    name: `repasse_${name}`,
    help,
    labelNames,
    registers: [registry],
  });

  const gauges = [
    ["holds", "Unpaid holds.", figures.holds],
    [
      "bank_lag_seconds",
      "Time since the bank's list was read.",
      secondsSince(bank.reconciledUntil),
    ],
    ["bank_webhook", "1 if the bank has our webhook.", Number(bank.hasWebhook)],
    ["mail_queue", "Messages waiting to be sent.", mail.waiting],
    ["mail_oldest_seconds", "Age of the oldest waiting message.", secondsSince(mail.oldestAt)],
    ["audit_problems", "Problems that the last audit found.", audit?.problems ?? 0],
    ["transfers_paused", "1 while refunds and payouts are paused.", Number(transfersPaused)],
  ] as const;
  for (const [name, help, value] of gauges) new Gauge(named(name, help)).set(value);

  new Counter(named("payments_total", "Pix received.")).inc(figures.payments);
  const sent = new Counter(named("transfers_sent_total", "Refunds and payouts sent.", "kind"));
  sent.inc({ kind: "refund" }, figures.refunds);
  sent.inc({ kind: "payout" }, figures.payouts);
  const unsent = new Gauge(named("transfers_unsent", "Refunds and payouts still owed.", "state"));
  for (const state of UNSENT_STATES) unsent.set({ state }, figures.unsent.get(state) ?? 0);
  const waiting = new Gauge(named("waiting_items", "Items that wait for an operator.", "kind"));
  for (const kind of ATTENTION_KINDS) waiting.set({ kind }, byKind[kind] ?? 0);

  return registry.metrics();
}
