import { Button } from "@/components/Button";
import { Notice } from "@/components/Notice";
import { Text } from "@/components/Text";
import { spacing } from "@/constants/theme";
import { salesTexts } from "@/i18n/sales";
import { showToast } from "@/stores/toast";
import type { Order } from "@repasse/domain";
import { setStringAsync } from "expo-clipboard";
import { StyleSheet, View } from "react-native";

/** Where the tickets go, and where they were to go before the buyer's correction. */
export function DeliveryEmail({ sale }: { sale: Order }) {
  const t = salesTexts();
  const { deliveryEmail: address, formerDeliveryEmail: former, deliveredTo } = sale;
  if (!address) return null;
  const copy = async () => showToast((await setStringAsync(address)) ? t.copied : t.notCopied);
  return (
    <View style={styles.block}>
      {former ? (
        <Notice tone="info" icon="edit-2" title={t.corrected}>
          {t.formerEmail(former)}
          {deliveredTo === former && ` ${t.sentToFormer}`}
        </Notice>
      ) : null}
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
