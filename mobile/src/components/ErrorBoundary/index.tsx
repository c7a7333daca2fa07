import type { ReactNode } from "react";
import { ErrorBoundary as Boundary, type FallbackProps } from "react-error-boundary";
import { ScrollView, StyleSheet, View } from "react-native";
import { colors, sizes, spacing } from "@/constants/theme";
import { commonTexts } from "@/i18n/common";
import { dropBrowsingData } from "@/lib/cache/store";
import { useAnnouncement } from "@/lib/device/useAnnouncement";
import { startOver } from "@/lib/navigation/screens";
import { isOffline } from "@/stores/connection";
import { Button } from "../Button";
import { EmptyState } from "../States";

// Not drawn in a Screen, since that may be what failed.
function Crash({ resetErrorBoundary }: FallbackProps) {
  const { crash, retry } = commonTexts();
  useAnnouncement(crash.title);
  return (
    <ScrollView style={styles.page} contentContainerStyle={styles.centre}>
      <View role="alert" style={styles.column}>
        <EmptyState
          icon="alert-triangle"
          tone="warning"
          title={crash.title}
          message={crash.message}
          action={{ label: retry, onPress: () => resetErrorBoundary() }}
        />
        <Button variant="secondary" icon="home" label={crash.home} onPress={() => startOver()} />
      </View>
    </ScrollView>
  );
}

/** Stored data that broke the screen would break it again before it could be fetched anew. */
const startAfresh = () => isOffline() || dropBrowsingData();

/** Keeps a screen that fails to draw from taking the app down with it. */
export const ErrorBoundary = ({ children }: { children: ReactNode }) => (
  <Boundary FallbackComponent={Crash} onReset={startAfresh}>
    {children}
  </Boundary>
);

const styles = StyleSheet.create({
  page: { backgroundColor: colors.note },
  centre: { flexGrow: 1, alignItems: "center", justifyContent: "center", padding: spacing.lg },
  column: { width: "100%", maxWidth: sizes.column, gap: spacing.md },
});
