import { ActionIcon, Button, Fieldset, Group, Textarea, TextInput } from "@mantine/core";
import type { UseFormReturnType } from "@mantine/form";
import type { Language, Legal, LegalPage } from "@repasse/domain";
import { IconArrowUp, IconPlus, IconTrash } from "@tabler/icons-react";
import { useMutation } from "@tanstack/react-query";
import { Problem } from "@/components/Callout";
import { Panel } from "@/components/Panel";
import { callApi } from "@/lib/api";
import { newCatalogueId } from "@/lib/ids";
import { words } from "@/lib/words";
import { texts } from "./texts";
import type { ContentValues } from "./values";

type Form = UseFormReturnType<ContentValues>;

export function LegalPanel({ form, page, index }: { form: Form; page: LegalPage; index: number }) {
  const path = `pages.${index}.text` as const;
  const copying = useMutation({
    mutationFn: () => callApi<Legal>("GET", `/legal?language=${page.language}`),
    onSuccess: (legal) => form.setFieldValue(path, legal[page.id]),
  });
  return (
    <Panel title={texts[page.id]}>
      <Textarea
        label={texts.text}
        description={texts.pageHint}
        minRows={4}
        maxRows={20}
        {...form.getInputProps(path)}
      />
      {!page.text && (
        <Button
          variant="light"
          w="fit-content"
          loading={copying.isPending}
          onClick={() => copying.mutate()}
        >
          {texts.startFromShown}
        </Button>
      )}
      <Problem error={copying.error} />
    </Panel>
  );
}

export function FaqPanel({ form, language }: { form: Form; language: Language }) {
  const entries = form.values.faq
    .map((entry, index) => ({ ...entry, index }))
    .filter((entry) => entry.language === language);
  const add = () =>
    form.insertListItem("faq", {
      id: newCatalogueId(),
      language,
      question: "",
      answer: "",
      order: 0,
    });

  return (
    <Panel title={texts.faq}>
      {entries.map(({ id, index }, position) => (
        <Fieldset key={id} aria-label={`${texts.question} ${position + 1}`} p="sm">
          <Group align="end" gap="xs" mb="xs">
            <TextInput
              label={texts.question}
              flex={1}
              {...form.getInputProps(`faq.${index}.question`)}
            />
            <ActionIcon
              variant="default"
              size={36}
              aria-label={texts.moveUp}
              disabled={position === 0}
              onClick={() =>
                form.reorderListItem("faq", {
                  from: index,
                  to: entries[position - 1]?.index ?? index,
                })
              }
            >
              <IconArrowUp size={16} />
            </ActionIcon>
            <ActionIcon
              variant="light"
              color="red"
              size={36}
              aria-label={words.remove}
              onClick={() => form.removeListItem("faq", index)}
            >
              <IconTrash size={16} />
            </ActionIcon>
          </Group>
          <Textarea label={texts.answer} {...form.getInputProps(`faq.${index}.answer`)} />
        </Fieldset>
      ))}
      <Button variant="light" w="fit-content" leftSection={<IconPlus size={16} />} onClick={add}>
        {texts.addQuestion}
      </Button>
    </Panel>
  );
}
