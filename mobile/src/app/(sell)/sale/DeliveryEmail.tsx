import { Button } from "@/components/Button";
import { Text } from "@/components/Text";
import { spacing } from "@/constants/theme";
import { salesTexts } from "@/i18n/sales";
import { showToast } from "@/stores/toast";
import { setStringAsync } from "expo-clipboard";
import { StyleSheet, View } from "react-native";

export function DeliveryEmail({ address }: { address: string }) {
  const t = salesTexts();
  const copy = async () => showToast((await setStringAsync(address)) ? t.copied : t.notCopied);
  return (
    <View style={styles.block}>
      <View>
        <Text variant="caption" color="muted">
          {t.deliveryEmail}
        </Text>
        <Text variant="subheading" selectable>
          {address}
        </Text>
      </View>
      <Button small variant="tint" icon="copy" label={t.copy} onPress={copy} />
    </View>
  );
}

const styles = StyleSheet.create({ block: { gap: spacing.sm } });
