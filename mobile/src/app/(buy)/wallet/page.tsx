import { openSection } from "@/lib/navigation/screens";
import { PagedList } from "@/components/PagedList";
import { Screen } from "@/components/Screen";
import { ScreenTitle } from "@/components/ScreenTitle";
import { EmptyState } from "@/components/States";
import { Text } from "@/components/Text";
import { spacing } from "@/constants/theme";
import { commonTexts } from "@/i18n/common";
import { walletTexts } from "@/i18n/wallet";
import { StyleSheet } from "react-native";
import { OrderCard } from "./OrderCard";
import type { WalletRow } from "./rows";
import { useWallet } from "./useWallet";

function renderRow({ item, index }: { item: WalletRow; index: number }) {
  return item.kind === "heading" ? (
    <Text variant="subheading" heading={2} style={[styles.heading, index > 0 && styles.later]}>
      {walletTexts().groups[item.id]}
    </Text>
  ) : (
    <OrderCard order={item.order} featured={item.kind === "featured"} />
  );
}

export default function WalletPage() {
  const t = walletTexts();
  const { read, rows } = useWallet();
  return (
    <Screen scroll={false} read={read}>
      <PagedList
        read={read}
        data={rows}
        renderItem={renderRow}
        getItemType={(row) => row.kind}
        ListHeaderComponent={<ScreenTitle title={commonTexts().screens.Wallet} />}
        empty={
          <EmptyState
            icon="wallet"
            title={t.emptyTitle}
            message={t.emptyMessage}
            action={{ label: t.findShow, onPress: () => openSection("Home") }}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { marginBottom: -spacing.xs },
  later: { marginTop: spacing.xs },
});
