import type { TicketAlert } from "@repasse/domain";
import { peek, put } from "@/lib/cache/store";
import { api } from "@/lib/client";
import { pageOf, paged } from "./pages";
import { kept, single } from "./queries";

export const noticeQueries = {
  notices: () =>
    kept(
      paged(
        ["notices"],
        (all) => all.noticeSchema,
        (cursor) => api.listNotices({ cursor }),
      ),
    ),
  alerts: () =>
    single(
      ["alerts"],
      pageOf((all) => all.alertSchema),
      api.listAlerts,
    ),
};

/** Shows a saved or removed alert at once, ahead of the next read. */
export function showAlert(eventId: string, alert: TicketAlert | null) {
  const query = noticeQueries.alerts();
  const others = peek(query)?.items.filter((known) => known.eventId !== eventId) ?? [];
  put(query, { items: alert ? [alert, ...others] : others, nextCursor: null });
}
