import type { ReactNode } from "react";
import type { Read } from "@/lib/reads/useRead";
import { isRefusal } from "@/lib/api/failures";
import { ErrorState, LoadingState } from "../States";

interface Props<Data> {
  read: Read<Data>;
  notFound?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Draws a read's data, or says why there is none. */
export function Loaded<Data>({ read, notFound, children }: Props<Data>) {
  if (read.data !== undefined) return children(read.data);
  if (!read.error) return <LoadingState />;
  if (notFound && isRefusal(read.error, "not_found")) return notFound;
  return <ErrorState error={read.error} onRetry={read.refresh} busy={read.refreshing} />;
}
