import type { LegalPageId } from "@repasse/domain";
import { View } from "react-native";
import { Divider } from "@/components/Divider";
import { Loaded } from "@/components/Loaded";
import { Screen } from "@/components/Screen";
import { Sheet } from "@/components/Sheet";
import { Text } from "@/components/Text";
import { accountTexts } from "@/i18n/account";
import { commonTexts } from "@/i18n/common";
import { currentLanguage } from "@/i18n/language";
import { legalQuery } from "@/lib/reads/account-queries";
import { useRead } from "@/lib/reads/useRead";
import { SupportButton } from "../SupportButton";

/** Blank lines part paragraphs, and a line that starts with "# " is a heading. */
function Paragraphs({ text }: { text: string }) {
  const blocks = text.split(/^(# .*)$|\n\s*\n/m).filter((block) => block?.trim());
  return blocks.map((block, index) =>
    block.startsWith("# ") ? (
      <Text key={index} variant="heading" heading={2}>
        {block.slice(2)}
      </Text>
    ) : (
      <Text key={index} selectable>
        {block.trim()}
      </Text>
    ),
  );
}

function LegalPage({ id, title }: { id: LegalPageId; title: string }) {
  const t = accountTexts();
  const legal = useRead(legalQuery(currentLanguage()));
  const operator = legal.data?.operator;
  return (
    <Screen dark title={title} read={legal}>
      <Sheet>
        <Loaded read={legal}>{(pages) => <Paragraphs text={pages[id]} />}</Loaded>
        {operator && (
          <>
            <Divider label={t.runBy} />
            <View>
              <Text variant="subheading" selectable>
                {operator.name}
              </Text>
              <Text color="muted" selectable>
                {[t.taxId(operator.taxId), operator.address, operator.email].join("\n")}
              </Text>
            </View>
          </>
        )}
        <SupportButton />
      </Sheet>
    </Screen>
  );
}

export const TermsPage = () => <LegalPage id="terms" title={commonTexts().screens.Terms} />;
export const PrivacyPage = () => <LegalPage id="privacy" title={commonTexts().screens.Privacy} />;
