import {
  ERROR_CODES,
  IDEMPOTENCY_HEADER,
  MODE_HEADER,
  Refusal,
  SECOND,
  SERVER_TIME_HEADER,
  type ErrorBody,
  type FieldCodes,
} from "@repasse/domain";
import axios, { type AxiosRequestConfig, type AxiosResponse } from "axios";
import { Unreachable, type Api, type ApiHost } from "./api";

const TIMEOUT = 15 * SECOND;

/** A path whose inserted ids can't add segments or a query to it. */
const path = (parts: TemplateStringsArray, ...ids: string[]) =>
  String.raw(parts, ...ids.map(encodeURIComponent));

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

  return {
    signUp: (data) => send("POST", "/auth/signup", { data }),
    signIn: (data) => send("POST", "/auth/login", { data }),
    resetPassword: (data) => send("POST", "/auth/reset", { data }),
    signOut: () => send("POST", "/auth/logout"),

    getMe: () => send("GET", "/me"),
    editProfile: (data) => send("PATCH", "/me", { data }),
    previewDeletion: () => send("GET", "/me/deletion"),
    deleteAccount: () => send("DELETE", "/me"),
    getPayoutSettings: () => send("GET", "/payout-settings"),
    savePayoutSettings: (data) => send("PUT", "/payout-settings", { data }),

    listEvents: (params) => send("GET", "/events", { params }),
    getEvent: (id) => send("GET", path`/events/${id}`),
    listEventListings: (id, params) => send("GET", path`/events/${id}/listings`, { params }),
    getListing: (id) => send("GET", path`/listings/${id}`),
    listFaq: (language, query) => send("GET", "/faq", { params: { ...query, language } }),
    getSupport: () => send("GET", "/support"),

    listOwnListings: (params) => send("GET", "/listings", { params }),
    createListing: (data, key) =>
      send("POST", "/listings", { data, headers: { [IDEMPOTENCY_HEADER]: key } }),
    editListing: (id, data) => send("PATCH", path`/listings/${id}`, { data }),
    deleteListing: (id) => send("DELETE", path`/listings/${id}`),

    reserve: (data, key) =>
      send("POST", "/orders", { data, headers: { [IDEMPOTENCY_HEADER]: key } }),
    listOrders: (params) => send("GET", "/orders", { params }),
    getOrder: (id) => send("GET", path`/orders/${id}`),
    deliverOrder: (id, data) => send("POST", path`/orders/${id}/deliver`, { data }),
    confirmOrder: (id) => send("POST", path`/orders/${id}/confirm`),
    reportOrder: (id, data) => send("POST", path`/orders/${id}/report`, { data }),
    cancelOrder: (id) => send("POST", path`/orders/${id}/cancel`),
  };
}
