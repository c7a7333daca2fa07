import { SECOND } from "@repasse/domain/core";
import { useEffect } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { colors, radii, shadows, sizes, spacing } from "@/constants/theme";
import { useAnnouncement } from "@/lib/device/useAnnouncement";
import { hideToast, useToast } from "@/stores/toast";
import { Text } from "../Text";

const SHOWN_FOR = 5 * SECOND;
const ABOVE_TOTAL_BAR = 100;

export function Toast() {
  const { toast } = useToast();
  const { bottom } = useSafeAreaInsets();
  useAnnouncement(toast?.text);
  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(hideToast, SHOWN_FOR);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <View role="status" style={[styles.place, { bottom: bottom + ABOVE_TOTAL_BAR }]}>
      {toast && (
        <View style={styles.toast}>
          <Text variant="label" color="white" center>
            {toast.text}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  place: {
    position: "absolute",
    left: spacing.xl,
    right: spacing.xl,
    alignItems: "center",
    pointerEvents: "none",
  },
  toast: {
    maxWidth: sizes.column,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.ink,
    ...shadows.float,
  },
});
