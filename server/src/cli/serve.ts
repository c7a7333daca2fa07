import { createPixBank } from "../bank/pix-client";
import { readBankSettings } from "../bank/settings";
import { watchClock } from "../db/watched-clock";
import { pauseTransfers } from "../ledger/pause";
import { listen } from "../http/listener";
import { createLog } from "../app/log";
import { startServer } from "../app/server";
import { liveSettingsSchema, readSettings, settingsError } from "../base/settings";
import { closeOnSignal, connectToPostgres } from "./lifetime";

export async function serve(env: NodeJS.ProcessEnv, { paused }: { paused?: boolean }) {
  const own = readSettings(liveSettingsSchema, env);
  const banks = readBankSettings(env);
  if ("problems" in own || "problems" in banks) {
    throw settingsError([own, banks].flatMap((read) => ("problems" in read ? read.problems : [])));
  }
  const { settings } = own;
  const listener = await listen(settings.HOST, settings.PORT);
  const log = createLog(settings.LOG_LEVEL);
  const database = await connectToPostgres(settings.DATABASE_URL, settings.DATABASE_POOL_SIZE);
  const clock = await watchClock(database.db, log);
  if (paused) await pauseTransfers(database.db, clock.now());
  const server = await startServer(listener, {
    mode: "live",
    settings,
    log,
    clock,
    bank: createPixBank(banks.settings, clock),
    database,
  });
  closeOnSignal(server);
  log.info({ address: listener.origin }, "ready");
}
