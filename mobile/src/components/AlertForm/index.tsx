import type { EventDetail, TicketAlert } from "@repasse/domain";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { spacing } from "@/constants/theme";
import { alertTexts } from "@/i18n/notices";
import { api } from "@/lib/client";
import { useWrite } from "@/lib/forms/useWrite";
import { noticeQueries, showAlert } from "@/lib/reads/notice-queries";
import { queries } from "@/lib/reads/queries";
import { useCached, useRead } from "@/lib/reads/useRead";
import { useUserId } from "@/stores/session";
import { Button } from "../Button";
import { Card } from "../Card";
import { Notice } from "../Notice";
import { Text } from "../Text";
import { WriteNotice } from "../WriteButton";
import { Fields } from "./Fields";
import { alertTerms, summariseAlert } from "./summary";

/** Asks for an alert on this show, or shows the one that the user has. */
export function AlertForm({ event, dateId }: { event: EventDetail; dateId: string }) {
  const t = alertTexts();
  const me = useCached(queries.me())?.data;
  const alerts = useRead(useUserId() ? noticeQueries.alerts() : null).data?.items;
  const saved = alerts?.find(({ eventId }) => eventId === event.id);
  const [isEditing, setEditing] = useState(false);
  const remove = useWrite(() => api.removeAlert(event.id), {
    onDone: () => showAlert(event.id, null),
  });

  function onSaved(alert: TicketAlert) {
    showAlert(event.id, alert);
    setEditing(false);
  }

  return (
    <Card style={styles.card}>
      {saved && !isEditing ? (
        <>
          <Notice tone="success" icon="bell" title={t.isOn} alert>
            {summariseAlert(saved)}
          </Notice>
          <WriteNotice write={remove} />
          <View style={styles.actions}>
            <Button
              small
              variant="tint"
              label={t.change}
              style={styles.action}
              onPress={() => setEditing(true)}
            />
            <Button
              small
              variant="secondary"
              label={t.remove}
              style={styles.action}
              busy={remove.busy}
              disabled={remove.offline}
              onPress={() => void remove.run()}
            />
          </View>
        </>
      ) : (
        <Fields {...{ event, dateId, saved, onSaved }} />
      )}
      <Text variant="caption" color="muted" center>
        {alertTerms(me)}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  actions: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  action: { flexGrow: 1 },
});
