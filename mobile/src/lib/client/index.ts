import { noteServerTime } from "@/stores/clock";
import { setOffline } from "@/stores/connection";
import { noteMode } from "@/stores/mode";
import { currentToken, endSession } from "@/stores/session";
import { Unreachable, type Api, type ApiHost } from "@/lib/api/api";
import { isRefusal, SessionEnded } from "@/lib/api/failures";

export type CreateApi = (host: ApiHost) => Api;

let server: Api;

export function connect(createApi: CreateApi) {
  server = createApi({
    token: currentToken,
    onReply(reply) {
      noteServerTime(reply.serverTime);
      noteMode(reply.mode);
      setOffline(false);
    },
  });
}

async function watch<Reply>(call: () => Promise<Reply>): Promise<Reply> {
  const token = currentToken();
  const callerHasLeft = () => token !== null && token !== currentToken();
  const reply = await call().catch((error: unknown) => {
    if (error instanceof Unreachable) setOffline(true);
    if (callerHasLeft()) throw new SessionEnded();
    if (token !== null && isRefusal(error, "unauthorized")) endSession("expired");
    throw error;
  });
  if (callerHasLeft()) throw new SessionEnded();
  return reply;
}

/** The server, with each call's outcome also told to the connection and session stores. */
export const api = new Proxy({} as Api, {
  get:
    (_, name: keyof Api) =>
    (...parameters: unknown[]) =>
      watch(() => Reflect.apply(server[name], server, parameters)),
});
