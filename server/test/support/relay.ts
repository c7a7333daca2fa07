import { once } from "node:events";
import { connect, createServer } from "node:net";
import { onTestFinished } from "vitest";

/** A way to the database that can be cut or frozen. */
export async function openRelay(url) {
  const target = new URL(url);
  const sockets = new Set();
  let isCut = false;
  let isFrozen = false;
  const relay = createServer((near) => {
    if (isCut) return near.destroy();
    if (isFrozen) return near.on("error", () => {});
    const far = connect(Number(target.port), target.hostname);
    for (const socket of [near, far]) sockets.add(socket.on("error", () => {}));
    near.pipe(far).pipe(near);
  }).listen(0, "127.0.0.1");
  await once(relay, "listening");
  onTestFinished(() => void relay.close());
  return {
    url: Object.assign(new URL(url), { hostname: "127.0.0.1", port: relay.address().port }).href,
    freeze() {
      isFrozen = true;
      for (const socket of sockets) socket.unpipe().pause();
    },
    setCut(cut) {
      isCut = cut;
      if (cut) for (const socket of sockets) socket.destroy();
    },
  };
}
