import { once } from "node:events";
import { createServer, type RequestListener } from "node:http";
import type { AddressInfo } from "node:net";
import { Refusal, SECOND } from "@repasse/domain";
import { StartupError } from "../base/startup-error";
import { errorBody } from "./errors";

const CLOSE_DEADLINE = 12 * SECOND;

const turnAway: RequestListener = (_, response) => {
  response
    .writeHead(503, { "content-type": "application/json", "retry-after": "1", connection: "close" })
    .end(JSON.stringify(errorBody(new Refusal("unavailable"))));
};

export type Listener = Awaited<ReturnType<typeof listen>>;

/** Takes the port before anything else is touched, and answers 503 until it is given a handler. */
export async function listen(host: string, port: number) {
  let handler = turnAway;
  const server = createServer(
    // Idle connections outlast a proxy's usual 60 s, so that the proxy is the one to close them.
    { keepAliveTimeout: 72 * SECOND, requestTimeout: 60 * SECOND },
    (request, response) => handler(request, response),
  );
  try {
    await once(server.listen({ host, port, backlog: 4096 }), "listening");
  } catch (error) {
    const { code } = error as NodeJS.ErrnoException;
    throw new StartupError(
      code === "EADDRINUSE"
        ? `Port ${port} is in use. Stop what is using it, or choose another port.`
        : `Can't listen on ${host}, port ${port} (${code}).`,
    );
  }

  const bound = server.address() as AddressInfo;
  const reachable = ["0.0.0.0", "::"].includes(bound.address) ? "127.0.0.1" : bound.address;
  return {
    /** Where this machine reaches the server. */
    origin: `http://${reachable.includes(":") ? `[${reachable}]` : reachable}:${bound.port}`,
    handleWith(ready: RequestListener) {
      handler = ready;
    },
    /** Lets the requests under way finish, and takes no more. */
    async close() {
      handler = turnAway;
      const closing = setInterval(() => server.closeIdleConnections(), 20);
      const deadline = setTimeout(() => server.closeAllConnections(), CLOSE_DEADLINE);
      await once(server.close(), "close");
      clearInterval(closing);
      clearTimeout(deadline);
    },
  };
}
