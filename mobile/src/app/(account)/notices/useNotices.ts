import { useNavigation } from "@react-navigation/native";
import { MINUTE, SECOND, targetOfNotice, type UserNotice } from "@repasse/domain";
import { useMemo } from "react";
import { amend } from "@/lib/cache/store";
import { api } from "@/lib/client";
import { useWrite } from "@/lib/forms/useWrite";
import { openSection } from "@/lib/navigation/screens";
import { noticeQueries } from "@/lib/reads/notice-queries";
import { queries } from "@/lib/reads/queries";
import { usePagedRead } from "@/lib/reads/usePagedRead";
import { useRead } from "@/lib/reads/useRead";
import { useNow } from "@/stores/clock";
import { dayOnPhone, toRows } from "./rows";

function showAsRead(noticeId: string) {
  amend(noticeQueries.notices(), (page) => ({
    ...page,
    items: page.items.map((item) => (item.id === noticeId ? { ...item, read: true } : item)),
  }));
  amend(queries.me(), (me) => ({ ...me, unreadNotices: Math.max(0, me.unreadNotices - 1) }));
}

export function useNotices() {
  const navigation = useNavigation();
  const read = usePagedRead(noticeQueries.notices(), { pollMs: 30 * SECOND });
  // Keeps the bell's count in step with the list.
  const me = useRead(queries.me(), { along: read.items[0]?.id }).data;
  const today = dayOnPhone(useNow(MINUTE));
  const rows = useMemo(() => toRows(read.items, today), [read.items, today]);
  const markAll = useWrite(() => api.markNoticesRead());

  function open(notice: UserNotice) {
    if (!notice.read) {
      showAsRead(notice.id);
      // If this fails, the notice is only unread again at the next read.
      api.markNoticesRead(notice.id).catch(() => {});
    }
    const target = targetOfNotice(notice);
    switch (target.screen) {
      case "ticket":
        return navigation.navigate("Order", { orderId: target.orderId });
      case "sale":
        return navigation.navigate("Sale", { orderId: target.orderId });
      case "event":
        return navigation.navigate("Event", {
          eventId: target.eventId,
          dateId: target.dateId ?? undefined,
        });
      case "listings":
        return openSection("MyListings");
      case "help":
        return navigation.navigate("Help");
    }
  }

  const hasUnread = Boolean(me?.unreadNotices) || read.items.some((notice) => !notice.read);
  return { read, rows, hasUnread, markAll, open };
}
