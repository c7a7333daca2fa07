import type { AxiosRequestConfig } from "axios";

export type Send = <Reply>(
  method: string,
  url: string,
  request?: AxiosRequestConfig,
) => Promise<Reply>;

/** A path whose inserted ids can't add segments or a query to it. */
export const path = (parts: TemplateStringsArray, ...ids: string[]) =>
  String.raw(parts, ...ids.map(encodeURIComponent));
