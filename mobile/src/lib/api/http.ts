import {
  ERROR_CODES,
  MODE_HEADER,
  Refusal,
  SECOND,
  SERVER_TIME_HEADER,
  type ErrorBody,
  type FieldCodes,
} from "@repasse/domain/core";
import axios, { type AxiosRequestConfig, type AxiosResponse } from "axios";
import { accountRequests } from "./accounts";
import { Unreachable, type Api, type ApiHost } from "./api";
import { marketRequests } from "./market";
import { noticeRequests } from "./notices";

const TIMEOUT = 15 * SECOND;

function refusalIn({ data, headers }: AxiosResponse<Partial<ErrorBody> | null>): Refusal {
  // A newer server may have codes that this version of the app can't word.
  const code = ERROR_CODES.find((known) => known === data?.code) ?? "internal_error";
  return new Refusal(code, {
    fieldCodes: data?.fieldCodes as FieldCodes | undefined,
    fields: data?.fields,
    blockers: data?.blockers,
    retryAfterSeconds: Number(headers["retry-after"]) || undefined,
  });
}

/** `baseUrl` is the server's public URL, or "" for the page's own origin. */
export function createHttpApi(baseUrl: string, host: ApiHost): Api {
  const http = axios.create({
    baseURL: `${baseUrl.replace(/\/+$/, "")}/api`,
    timeout: TIMEOUT,
    validateStatus: null,
  });

  async function send<Reply>(method: string, url: string, request: AxiosRequestConfig = {}) {
    const token = host.token();
    const headers = {
      // With no body, axios would claim a form, which the server refuses.
      "Content-Type": request.data === undefined ? false : "application/json",
      Authorization: token ? `Bearer ${token}` : false,
      ...request.headers,
    };
    const response = await http.request({ ...request, method, url, headers }).catch(() => null);

    // Only our server sends its time: anything else is a proxy's or a Wi-Fi portal's page.
    const serverTime = new Date(response?.headers[SERVER_TIME_HEADER]);
    if (!response || Number.isNaN(serverTime.getTime())) throw new Unreachable();
    host.onReply({ serverTime, mode: response.headers[MODE_HEADER] === "demo" ? "demo" : "live" });

    if (response.status >= 400) throw refusalIn(response);
    if (response.status === 204) return undefined as Reply;
    // Text in place of JSON is a reply cut short.
    if (typeof response.data !== "object") throw new Unreachable();
    return response.data as Reply;
  }

  return { ...accountRequests(send), ...marketRequests(send), ...noticeRequests(send) };
}
