import type { FastifyInstance, FastifyReply } from "fastify";

interface Reads<Result> {
  running: Promise<Result>;
  next?: Promise<Result>;
}

/**
 * Lets callers with the same key share one read. Nobody joins a read that has begun, since it may
 * miss a write that they have seen: they wait for the next, so a result is never stale.
 */
export function createReadSharer<Result>() {
  const readsByKey = new Map<string, Reads<Result>>();

  function begin(key: string, read: () => Promise<Result>): Promise<Result> {
    const reads: Reads<Result> = {
      running: read().finally(() => {
        if (!reads.next) readsByKey.delete(key);
      }),
    };
    readsByKey.set(key, reads);
    return reads.running;
  }

  return (key: string, read: () => Promise<Result>): Promise<Result> => {
    const reads = readsByKey.get(key);
    if (!reads) return begin(key, read);
    const again = () => begin(key, read);
    return (reads.next ??= reads.running.then(again, again));
  };
}

const sharers = new WeakMap<FastifyInstance, ReturnType<typeof createReadSharer<Buffer>>>();

/** Answers a public read. The fans who ask for one URL at once share a query and its JSON. */
export async function sendShared<Body>(
  reply: FastifyReply,
  read: () => Promise<Body>,
): Promise<Body> {
  const share = sharers.get(reply.server) ?? createReadSharer<Buffer>();
  sharers.set(reply.server, share);
  const json = await share(reply.request.url, async () =>
    Buffer.from(JSON.stringify(await read())),
  );
  reply.type("application/json; charset=utf-8");
  // Fastify sends a Buffer as it is; the type is what holds `read` to the route's reply schema.
  return json as Body;
}
