import { setStringAsync } from "expo-clipboard";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { Text } from "@/components/Text";
import { spacing } from "@/constants/theme";
import { accountTexts } from "@/i18n/account";
import { showToast } from "@/stores/toast";
import { SupportButton } from "./SupportButton";

/** Something to quote to support, under the words that say why. */
export function Reference({ value, children }: { value: string; children: ReactNode }) {
  const t = accountTexts();
  async function copy() {
    if (await setStringAsync(value)) showToast(t.copied);
  }
  return (
    <Card outlined style={styles.card}>
      {children}
      <Text variant="subheading" color="purple" center selectable>
        {value}
      </Text>
      <Button variant="tint" icon="copy" label={t.copyReference} onPress={copy} />
      <SupportButton />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.md } });
