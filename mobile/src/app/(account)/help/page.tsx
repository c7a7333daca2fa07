import { recordId } from "@repasse/domain";
import { Fragment } from "react";
import { View } from "react-native";
import { Accordion } from "@/components/Accordion";
import { Button } from "@/components/Button";
import { Divider } from "@/components/Divider";
import { LegalLinks } from "@/components/LegalLinks";
import { Loaded } from "@/components/Loaded";
import { Screen } from "@/components/Screen";
import { Sheet } from "@/components/Sheet";
import { Text } from "@/components/Text";
import { accountTexts } from "@/i18n/account";
import { commonTexts } from "@/i18n/common";
import { currentLanguage } from "@/i18n/language";
import { queries } from "@/lib/reads/queries";
import { usePagedRead } from "@/lib/reads/usePagedRead";
import type { ScreenProps } from "@/lib/navigation/screens";
import { Reference } from "../Reference";
import { SupportButton } from "../SupportButton";

export default function HelpPage({ route }: ScreenProps<"Help">) {
  const t = accountTexts();
  // Checked, so that a link can't put words of its own on this screen.
  const orderId = recordId.safeParse(route.params?.orderId).data;
  const faq = usePagedRead(queries.faq(currentLanguage()));
  return (
    <Screen dark title={commonTexts().screens.Help} subtitle={t.faq} read={faq}>
      <Sheet>
        {orderId && (
          <Reference value={orderId}>
            <Text>{t.quoteOrder}</Text>
          </Reference>
        )}
        <Loaded read={faq}>
          {({ items }) => (
            <View>
              {items.length === 0 && <Text color="muted">{t.noFaq}</Text>}
              {items.map(({ id, question, answer }, index) => (
                <Fragment key={id}>
                  {index > 0 && <Divider />}
                  <Accordion title={question}>
                    <Text selectable>{answer}</Text>
                  </Accordion>
                </Fragment>
              ))}
            </View>
          )}
        </Loaded>
        {faq.hasMore && (
          <Button
            variant="tint"
            label={t.moreQuestions}
            busy={faq.loadingMore}
            onPress={faq.loadMore}
          />
        )}
        {!orderId && (
          <>
            <Divider label={t.stillStuck} />
            <SupportButton />
          </>
        )}
        <LegalLinks />
      </Sheet>
    </Screen>
  );
}
