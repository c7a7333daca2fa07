import { Button } from "@/components/Button";
import { Divider } from "@/components/Divider";
import { Fact } from "@/components/Fact";
import { Spread } from "@/components/Spread";
import { TransferNotice } from "@/components/TransferNotice";
import { spacing } from "@/constants/theme";
import { salesTexts } from "@/i18n/sales";
import { sellTexts } from "@/i18n/sell";
import { queries } from "@/lib/reads/queries";
import { useRead } from "@/lib/reads/useRead";
import { useNavigation } from "@react-navigation/native";
import { wantsPixKey, type StagedTransfer } from "@repasse/domain";
import { StyleSheet } from "react-native";
import { formatPixKey } from "../payout-settings/PixKeyField";
import { PixKeyNotice } from "../PixKeyNotice";
import { EarlyLimit } from "./EarlyLimit";

/** Where a payout stands and, until it has gone, the key that it will go to. */
export function Payout({ payout, timeZone }: { payout: StagedTransfer; timeZone: string }) {
  const t = salesTexts();
  const navigation = useNavigation();
  const settings = useRead(payout.stage === "paid" ? null : queries.payoutSettings()).data;
  const limitCents = settings?.earlyLimitCents ?? null;

  return (
    <>
      <TransferNotice transfer={payout} timeZone={timeZone} />
      {settings?.pixKey === null && !wantsPixKey(payout.stage) && <PixKeyNotice />}
      {settings?.pixKeyType && settings.pixKey ? (
        <Spread style={styles.key}>
          <Fact label={t.toKey(sellTexts().keyTypes[settings.pixKeyType])}>
            {formatPixKey(settings.pixKeyType, settings.pixKey)}
          </Fact>
          {!wantsPixKey(payout.stage) && (
            <Button
              small
              variant="tint"
              label={t.changeKey}
              accessibilityLabel={t.changeKeyLabel}
              onPress={() => navigation.navigate("PayoutSettings")}
            />
          )}
        </Spread>
      ) : null}
      {payout.stage === "show" && settings && limitCents !== null && (
        <>
          <Divider />
          <EarlyLimit
            limitCents={limitCents}
            paidCents={settings.earlyPaidCents}
            payoutCents={payout.amountCents}
          />
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({ key: { rowGap: spacing.sm } });
