import { ActivityIndicator, StyleSheet, View } from "react-native";
import { colors, spacing, type Tone } from "@/constants/theme";
import { commonTexts } from "@/i18n/common";
import { errorText } from "@/i18n/errors";
import { Unreachable } from "@/lib/api/api";
import { Button, type ButtonProps } from "../Button";
import { Card } from "../Card";
import type { IconName } from "../Icon";
import { IconBadge } from "../IconBadge";
import { Text } from "../Text";

export function LoadingState() {
  return (
    <View accessible role="progressbar" aria-label={commonTexts().loading} style={styles.loading}>
      <ActivityIndicator size="large" color={colors.blue} aria-hidden />
    </View>
  );
}

interface EmptyProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message?: string;
  action?: ButtonProps;
}

export function EmptyState({ icon, tone = "purple", title, message, action }: EmptyProps) {
  return (
    <Card padding={spacing.xl} style={styles.card}>
      <IconBadge icon={icon} tone={tone} size={56} />
      <Text variant="heading" center>
        {title}
      </Text>
      {message ? (
        <Text color="muted" center>
          {message}
        </Text>
      ) : null}
      {action && <Button {...action} style={styles.action} />}
    </Card>
  );
}

export function ErrorState(props: { error: unknown; onRetry: () => void; busy?: boolean }) {
  const t = commonTexts();
  return (
    <EmptyState
      icon={props.error instanceof Unreachable ? "wifi-off" : "alert-circle"}
      tone="warning"
      title={t.loadFailed}
      message={errorText(props.error)}
      action={{ label: t.retry, onPress: props.onRetry, busy: props.busy }}
    />
  );
}

const styles = StyleSheet.create({
  loading: { paddingVertical: 2 * spacing.xxl },
  card: { alignItems: "center", gap: spacing.md },
  action: { alignSelf: "stretch", marginTop: spacing.xs },
});
