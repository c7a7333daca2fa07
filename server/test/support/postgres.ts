import { randomBytes } from "node:crypto";
import pg from "pg";

export async function runSql(url, text, values?) {
  const client = new pg.Client(url);
  await client.connect();
  try {
    return (await client.query(text, values)).rows;
  } finally {
    await client.end();
  }
}

export const countLockWaits = async (url) =>
  (
    await runSql(
      url,
      "select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'",
    )
  ).length;

/** Locks every listing until the returned function is called. */
export async function lockListings(url) {
  const client = new pg.Client(url);
  await client.connect();
  await client.query("begin; select from listings for update");
  return () => client.end();
}

/** A new, empty database on the server that TEST_DATABASE_URL names. */
export async function createPostgresDatabase() {
  const serverUrl = process.env.TEST_DATABASE_URL;
  if (!serverUrl) throw new Error("Set TEST_DATABASE_URL to a PostgreSQL server for tests.");
  const name = `repasse_test_${randomBytes(6).toString("hex")}`;
  await runSql(serverUrl, `create database ${name}`);
  const url = Object.assign(new URL(serverUrl), { pathname: name }).href;
  return { url, drop: () => runSql(serverUrl, `drop database ${name} with (force)`) };
}
