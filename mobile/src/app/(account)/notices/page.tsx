import { Chip } from "@/components/Chip";
import { DemoMailLink } from "@/components/DemoMailLink";
import { PagedList } from "@/components/PagedList";
import { Screen } from "@/components/Screen";
import { ScreenTitle } from "@/components/ScreenTitle";
import { EmptyState } from "@/components/States";
import { WriteNotice } from "@/components/WriteButton";
import { noticeTexts } from "@/i18n/notices";
import { openSection } from "@/lib/navigation/screens";
import { NoticeRow } from "./NoticeRow";
import { useNotices } from "./useNotices";

export default function NoticesPage() {
  const t = noticeTexts();
  const { read, rows, hasUnread, markAll, open } = useNotices();
  const markAllChip = hasUnread && !markAll.offline && (
    <Chip icon="check" label={t.markAllRead} onPress={() => void markAll.run()} />
  );

  return (
    <Screen scroll={false} read={read}>
      <PagedList
        read={read}
        data={rows}
        gap={0}
        ListHeaderComponent={
          <>
            <ScreenTitle title={t.title} aside={markAllChip} />
            <WriteNotice write={{ offline: false, error: markAll.error }} />
            <DemoMailLink />
          </>
        }
        renderItem={({ item }) => <NoticeRow row={item} onOpen={open} />}
        empty={
          <EmptyState
            icon="bell"
            title={t.none}
            message={t.noneHint}
            action={{ label: t.findShow, onPress: () => openSection("Home") }}
          />
        }
      />
    </Screen>
  );
}
