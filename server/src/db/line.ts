import { drizzle } from "drizzle-orm/node-postgres";
import pg from "pg";
import { DRIZZLE_OPTIONS, type Db, type Tx } from "./database";
import { DatabaseUnavailable } from "./errors";
import { HOT_COMMANDS, HOT_PLANNING, HOT_STATEMENTS, USUAL_PLANNING } from "./hot";

/** Longer than the statement's own limit, so it ends only a wait on a database that is frozen. */
const SILENCE_TIMEOUT = 10_000;
const MAX_NAMED_STATEMENTS = 600;
const MAX_NAMED_LENGTH = 16_000;

const statementNames = new Map<string, string>();

/** PostgreSQL parses a named statement once for each connection, and may keep its plan. */
function statementName(text: string): string | undefined {
  const hasRoom = statementNames.size < MAX_NAMED_STATEMENTS && text.length < MAX_NAMED_LENGTH;
  if (hasRoom && !statementNames.has(text)) statementNames.set(text, `s${statementNames.size}`);
  return statementNames.get(text);
}

/** A lock's or a statement's time ran out. The connection is still good. */
const TIMED_OUT = /^(55P03|57014)$/;
/** A lost connection, an idle transaction that was ended, no resources, or a server going down. */
const DISCONNECTED = /^(08|25P03|53|57)/;

type Run = (statement: pg.QueryConfig, values?: unknown[]) => Promise<unknown>;
export const drizzleOver = (query: Run): Db =>
  drizzle({ client: { query } as pg.Client, ...DRIZZLE_OPTIONS });

/** One of the pool's connections. It writes as seldom as it can, since writes are what cost. */
export class Line {
  /** PostgreSQL says goodbye before it hangs up, and in between the pool would lend it again. */
  isLost = false;
  isBulk = false;

  readonly tx = drizzleOver(async (statement, values) =>
    HOT_COMMANDS.has(statement.text) ? this.queue(statement, values) : this.run(statement, values),
  ) as Tx;

  /** Null after a rollback, which may have undone the last change of it. */
  private planning: string | null = USUAL_PLANNING;
  /** These go out with the next statement whose answer is needed. */
  private queued: pg.QueryConfig[] = [];

  constructor(private readonly client: pg.PoolClient) {}

  private choosePlanning(text: string) {
    const wanted = HOT_STATEMENTS.has(text) ? HOT_PLANNING : USUAL_PLANNING;
    if (this.planning !== wanted) this.queued.push({ text: wanted });
    this.planning = wanted;
  }

  private queue({ text, ...options }: pg.QueryConfig, values: unknown[] = []) {
    if (values.length > 0) this.choosePlanning(text);
    const name = values.length > 0 ? statementName(text) : undefined;
    this.queued.push({ ...options, text, name, values });
    return { rows: [] };
  }

  /** Statements that are started together, as by `Promise.all`, also share a write. */
  private async flush() {
    const { stream } = this.client.connection;
    stream.cork();
    process.nextTick(() => stream.uncork());
    const results = this.queued.splice(0).map((statement) => this.client.query(statement));
    return (await Promise.all(results)).at(-1);
  }

  async run(statement: pg.QueryConfig, values?: unknown[]) {
    // pg's own query_timeout would put a connection back in the pool with its transaction open.
    const hangUp = () => this.client.connection.stream.destroy();
    const timer = this.isBulk ? undefined : setTimeout(hangUp, SILENCE_TIMEOUT);
    try {
      this.queue(statement, values);
      return await this.flush();
    } catch (error) {
      const code = error instanceof pg.DatabaseError ? (error.code ?? "") : null;
      if (code !== null && TIMED_OUT.test(code)) throw new DatabaseUnavailable(error);
      if (code !== null && !DISCONNECTED.test(code)) throw error;
      this.isLost = true;
      throw new DatabaseUnavailable(error);
    } finally {
      clearTimeout(timer);
    }
  }

  // Not drizzle's own, which never releases the client when `begin` fails.
  async transaction<Result>(begin: string, work: (tx: Tx) => Promise<Result>) {
    try {
      this.queue({ text: begin });
      const result = await work(this.tx);
      await this.run({ text: "commit" });
      return result;
    } catch (error) {
      this.queued = [];
      // A rollback fails only on a dead connection, which the pool then drops.
      await this.run({ text: "rollback" }).catch(() => {});
      this.planning = null;
      throw error;
    }
  }
}
