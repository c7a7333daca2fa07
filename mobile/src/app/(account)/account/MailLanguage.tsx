import { LANGUAGES, type Language, type User } from "@repasse/domain";
import { StyleSheet, View } from "react-native";
import { Chip, ChipRow } from "@/components/Chip";
import { Text } from "@/components/Text";
import { spacing } from "@/constants/theme";
import { accountTexts } from "@/i18n/account";
import { commonTexts } from "@/i18n/common";
import { errorText } from "@/i18n/errors";
import { put } from "@/lib/cache/store";
import { api } from "@/lib/client";
import { useWrite } from "@/lib/forms/useWrite";
import { queries } from "@/lib/reads/queries";
import { showToast } from "@/stores/toast";

const NAMES: Record<Language, string> = { en: "English", "pt-BR": "Português" };

export function MailLanguage({ user }: { user: User }) {
  const t = accountTexts();
  const save = useWrite((language: Language) => api.editProfile({ language }), {
    onDone: (saved) => put(queries.me(), saved),
    onFail: (error) => showToast(errorText(error)),
  });
  return (
    <View style={styles.group}>
      <Text variant="label">{t.mailLanguage}</Text>
      <ChipRow label={t.mailLanguage} wrap>
        {LANGUAGES.map((language) => (
          <Chip
            key={language}
            label={NAMES[language]}
            selected={language === user.language}
            onPress={() =>
              save.offline ? showToast(commonTexts().offlineWrite) : save.run(language)
            }
          />
        ))}
      </ChipRow>
    </View>
  );
}

const styles = StyleSheet.create({ group: { gap: spacing.xs } });
