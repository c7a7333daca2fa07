import type { ReactNode } from "react";
import { KeyboardAvoidingView, Modal, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { colors, radii, shadows, spacing } from "@/constants/theme";
import { commonTexts } from "@/i18n/common";
import type { Write } from "@/lib/forms/useWrite";
import { Button, type ButtonProps } from "../Button";
import { FormScrollView } from "../FormScrollView";
import { TapShield } from "../TapShield";
import { Text } from "../Text";
import { WriteButton } from "../WriteButton";

type Confirm = Omit<ButtonProps, "onPress"> & ({ write: Write } | { onPress: () => void });

interface Props {
  visible: boolean;
  title: string;
  message?: string;
  children?: ReactNode;
  confirm?: Confirm;
  cancelLabel?: string;
  /** Also called by Android's back button and the Escape key. */
  onClose: () => void;
}

export function Dialog({
  visible,
  title,
  message,
  children,
  confirm,
  cancelLabel,
  onClose,
}: Props) {
  const { top, bottom } = useSafeAreaInsets();
  const write = confirm && "write" in confirm ? confirm.write : undefined;
  function close() {
    if (write?.busy) return;
    write?.clearError();
    onClose();
  }

  if (!visible) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={close}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <FormScrollView
          contentContainerStyle={[styles.centre, { paddingTop: top, paddingBottom: bottom }]}
        >
          <View onAccessibilityEscape={close} style={styles.dialog}>
            <Text variant="heading" heading={2}>
              {title}
            </Text>
            {message ? <Text>{message}</Text> : null}
            {children}
            <View style={styles.buttons}>
              {confirm &&
                ("write" in confirm ? <WriteButton {...confirm} /> : <Button {...confirm} />)}
              <Button
                variant="secondary"
                label={cancelLabel ?? commonTexts().cancel}
                disabled={write?.busy}
                onPress={close}
              />
            </View>
          </View>
        </FormScrollView>
      </KeyboardAvoidingView>
      <TapShield />
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  centre: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: spacing.lg,
  },
  dialog: {
    width: "100%",
    maxWidth: 420,
    gap: spacing.md,
    marginVertical: spacing.lg,
    padding: spacing.xl,
    borderRadius: radii.float,
    backgroundColor: colors.white,
    ...shadows.float,
  },
  buttons: { gap: spacing.sm, marginTop: spacing.sm },
});
