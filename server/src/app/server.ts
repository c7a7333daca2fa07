import type { FastifyInstance } from "fastify";
import type { Context } from "../context";
import { claimInstallation } from "../db/installation";
import { buildApp } from "./http-app";
import type { Listener } from "../http/listener";
import { createMailer } from "../mail/smtp";
import { storeStarterFaq } from "../pages/starter-faq";
import { beginReconciling } from "../payments/reconcile";
import { createWorker, type Worker } from "./worker";

interface Extras {
  mediaFolders?: string[];
  /** Adds routes or data before the server takes requests. */
  prepare?: (parts: { app: FastifyInstance; context: Context; worker: Worker }) => Promise<void>;
}

/** Puts the parts together and serves on `listener`. Closing the server closes them all. */
export async function startServer(
  listener: Listener,
  parts: Omit<Context, "callbackSecret" | "mailer">,
  extras: Extras = {},
) {
  const { database, bank, clock, mode, settings } = parts;
  const { callbackSecret } = await claimInstallation(database.db, mode);
  await storeStarterFaq(database);
  await beginReconciling(database.db, clock.now());
  const context: Context = { ...parts, callbackSecret, mailer: createMailer(settings) };
  const worker = createWorker(context);

  let isReady = false;
  const mediaFolders = [settings.MEDIA_DIR ?? [], extras.mediaFolders ?? []].flat();
  const app = await buildApp(context, { mediaFolders, isReady: () => isReady });
  await extras.prepare?.({ app, context, worker });
  await app.ready();
  listener.handleWith(app.routing);
  await worker.start();
  isReady = true;

  return {
    context,
    async close() {
      // The worker goes first, since in the demo its bank is behind this very listener.
      await worker.stop();
      await listener.close();
      await context.mailer?.close();
      await app.close();
      await bank.close();
      clock.stop();
      await database.close();
    },
  };
}
