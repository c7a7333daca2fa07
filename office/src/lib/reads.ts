import type { Page } from "@repasse/domain";
import type { Operator } from "@repasse/domain/operator";
import {
  MutationCache,
  QueryCache,
  QueryClient,
  useInfiniteQuery,
  useQuery,
} from "@tanstack/react-query";
import { call, isRefusal, withQuery } from "./api";

const SIGNED_OUT = ["signed out"];

function noticeSignOut(error: unknown) {
  if (isRefusal(error, "unauthorized")) queryClient.setQueryData(SIGNED_OUT, true);
}

// Nothing is polled unless work is under way, since each call keeps the sign-in alive.
export const queryClient = new QueryClient({
  queryCache: new QueryCache({ onError: noticeSignOut }),
  mutationCache: new MutationCache({ onError: noticeSignOut }),
  defaultOptions: {
    queries: { retry: false, networkMode: "always", gcTime: 0 },
    mutations: { networkMode: "always" },
  },
});

/** Reads again all that is on the page, except what a form started from. */
export const refreshPage = () => queryClient.invalidateQueries({ queryKey: ["read"] });

export async function noteSignIn() {
  await queryClient.invalidateQueries({
    predicate: ({ queryKey, state }) => queryKey[0] === "read" || state.status === "error",
  });
  queryClient.setQueryData(SIGNED_OUT, false);
}

export const useIsSignedOut = () =>
  useQuery({ queryKey: SIGNED_OUT, queryFn: () => false, enabled: false }).data === true;

const POLL_INTERVAL = 1000;
/** Work that is stuck must not keep an unattended page signed in. */
const MAX_POLLS = 600;

export const useRead = <Reply>(path: string, pollsWhile?: (reply: Reply) => boolean) =>
  useQuery({
    queryKey: ["read", path],
    queryFn: () => call<Reply>("GET", path),
    refetchInterval: ({ state: { data, dataUpdateCount, errorUpdateCount } }) =>
      dataUpdateCount + errorUpdateCount < MAX_POLLS &&
      !!data &&
      !!pollsWhile?.(data) &&
      POLL_INTERVAL,
  });

/** What a form starts from. It is read once, so that nothing typed is replaced. */
export const useFormSource = <Reply>(path: string | null) =>
  useQuery({
    queryKey: ["form", path],
    queryFn: () => (path === null ? null : call<Reply>("GET", path)),
    staleTime: Infinity,
  });

export const usePagedRead = <Item>(path: string) =>
  useInfiniteQuery({
    queryKey: ["read", "pages", path],
    queryFn: ({ pageParam }) => call<Page<Item>>("GET", withQuery(path, { cursor: pageParam })),
    initialPageParam: null as string | null,
    getNextPageParam: ({ nextCursor }) => nextCursor,
    select: ({ pages }) => pages.flatMap(({ items }) => items),
  });
export type PagedRead<Item> = ReturnType<typeof usePagedRead<Item>>;

export const useOperator = () => useRead<Operator>("/me");
