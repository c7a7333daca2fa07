import { StyleSheet, View } from "react-native";
import { spacing } from "@/constants/theme";
import { commonTexts } from "@/i18n/common";
import type { Write } from "@/lib/forms/useWrite";
import { Button, type ButtonProps } from "../Button";
import { Notice } from "../Notice";

/** Why a write failed, or why it can't be made now. */
export function WriteNotice({ write }: { write: Pick<Write, "offline" | "error"> }) {
  if (write.offline) {
    return (
      <Notice tone="warning" icon="wifi-off" alert>
        {commonTexts().offlineWrite}
      </Notice>
    );
  }
  return write.error ? (
    <Notice tone="danger" icon="alert-circle" alert>
      {write.error}
    </Notice>
  ) : null;
}

export function WriteButton({ write, ...button }: { write: Write } & Omit<ButtonProps, "onPress">) {
  return (
    <View style={styles.group}>
      <WriteNotice write={write} />
      <Button
        {...button}
        busy={write.busy}
        disabled={write.offline || button.disabled}
        onPress={() => void write.run()}
      />
    </View>
  );
}

const styles = StyleSheet.create({ group: { gap: spacing.md } });
