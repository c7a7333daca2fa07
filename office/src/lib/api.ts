import { errorSchema, MODE_HEADER, SERVER_TIME_HEADER, type ErrorBody } from "@repasse/domain";
import { OFFICE_HEADER } from "@repasse/domain/operator";

/** The server turned a call down. Any other error means that no usable answer came. */
export class Refused extends Error {
  constructor(readonly body: ErrorBody) {
    super(body.message);
  }
}

export const isRefusal = (error: unknown, code: ErrorBody["code"]) =>
  error instanceof Refused && error.body.code === code;

const server = { clockOffset: 0, isDemo: false };
export const serverTimeOf = (browserTime: number) => new Date(browserTime + server.clockOffset);
export const serverNow = () => serverTimeOf(Date.now());
export const isDemo = () => server.isDemo;

type Method = "GET" | "POST" | "PUT" | "PATCH" | "DELETE";

async function send(method: Method, path: string, body?: unknown) {
  const isFile = body instanceof Blob;
  const reply = await fetch(`/api${path}`, {
    method,
    headers: {
      [OFFICE_HEADER]: "1",
      "content-type": isFile ? "application/octet-stream" : "application/json",
    },
    body: isFile ? body : JSON.stringify(body),
  });
  const serverTime = reply.headers.get(SERVER_TIME_HEADER);
  if (serverTime) {
    server.clockOffset = Date.parse(serverTime) - Date.now();
    server.isDemo = reply.headers.get(MODE_HEADER) === "demo";
  }
  if (!reply.ok) throw new Refused(errorSchema.parse(await reply.json()));
  return reply;
}

/** `path` stands under /api. */
export async function callApi<Reply = void>(method: Method, path: string, body?: unknown) {
  const reply = await send(method, path, body);
  return (reply.status === 204 ? undefined : await reply.json()) as Reply;
}

/** `path` stands under /api/operator. */
export const call = <Reply = void>(method: Method, path: string, body?: unknown) =>
  callApi<Reply>(method, `/operator${path}`, body);

export function withQuery(path: string, values: Record<string, string | null | undefined>) {
  const given = Object.entries(values).filter((entry): entry is [string, string] => !!entry[1]);
  return `${path}${path.includes("?") ? "&" : "?"}${new URLSearchParams(given)}`;
}

/** A plain link can't be used, since it would lack the office's header. */
export async function download(path: string, fileName: string) {
  const file = await (await send("GET", `/operator${path}`)).blob();
  const link = document.createElement("a");
  link.href = URL.createObjectURL(file);
  link.download = fileName;
  link.click();
  URL.revokeObjectURL(link.href);
}
