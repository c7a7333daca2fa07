import { useNavigation } from "@react-navigation/native";
import type { TicketAlert } from "@repasse/domain";
import { StyleSheet, View } from "react-native";
import { alertTerms, summariseAlert } from "@/components/AlertForm/summary";
import { Card } from "@/components/Card";
import { IconBadge } from "@/components/IconBadge";
import { IconButton } from "@/components/IconButton";
import { Loaded } from "@/components/Loaded";
import { Screen } from "@/components/Screen";
import { EmptyState } from "@/components/States";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import { WriteNotice } from "@/components/WriteButton";
import { colors, spacing } from "@/constants/theme";
import { alertTexts, noticeTexts } from "@/i18n/notices";
import { api } from "@/lib/client";
import { useWrite } from "@/lib/forms/useWrite";
import { openSection } from "@/lib/navigation/screens";
import { noticeQueries, showAlert } from "@/lib/reads/notice-queries";
import { useMe } from "@/lib/reads/useMe";
import { useRead } from "@/lib/reads/useRead";
import { showToast } from "@/stores/toast";

function AlertRow({ alert }: { alert: TicketAlert }) {
  const t = alertTexts();
  const navigation = useNavigation();
  const { eventId, dateId, eventName } = alert;
  const remove = useWrite(() => api.removeAlert(eventId), {
    onDone() {
      showAlert(eventId, null);
      showToast(t.removed);
    },
  });
  const isLocked = remove.offline || remove.busy;

  return (
    <Card padding={spacing.md} style={styles.card}>
      <View style={styles.row}>
        <Touchable
          style={[styles.row, styles.fill]}
          onPress={() => navigation.navigate("Event", { eventId, dateId: dateId ?? undefined })}
        >
          <IconBadge icon="bell" tone="purple" size={44} />
          <View style={styles.fill}>
            <Text variant="label">{eventName}</Text>
            <Text color="muted">{summariseAlert(alert)}</Text>
          </View>
        </Touchable>
        <IconButton
          icon="trash-2"
          size={20}
          label={t.removeFor(eventName)}
          color={isLocked ? colors.inputBorder : colors.purple}
          disabled={isLocked}
          onPress={() => void remove.run()}
        />
      </View>
      <WriteNotice write={{ offline: false, error: remove.error }} />
    </Card>
  );
}

export default function AlertsPage() {
  const t = alertTexts();
  const read = useRead(noticeQueries.alerts());
  const me = useMe().data;
  const findShow = { label: noticeTexts().findShow, onPress: () => openSection("Home") };

  return (
    <Screen title={t.title} subtitle={me && alertTerms(me)} read={read}>
      <Loaded read={read}>
        {({ items }) =>
          items.length === 0 ? (
            <EmptyState icon="bell" title={t.none} message={t.noneHint} action={findShow} />
          ) : (
            items.map((alert) => <AlertRow key={alert.eventId} alert={alert} />)
          )
        }
      </Loaded>
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  fill: { flex: 1 },
});
