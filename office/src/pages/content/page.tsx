import { NativeSelect, SimpleGrid, TextInput } from "@mantine/core";
import { useForm } from "@mantine/form";
import { languageFor, LANGUAGES } from "@repasse/domain";
import { contentChangeSchema, type Content } from "@repasse/domain/operator";
import { Detail } from "@/components/DataTable";
import { EditorPage } from "@/components/EditorPage";
import { Loaded } from "@/components/Loaded";
import { Panel } from "@/components/Panel";
import { call } from "@/lib/api";
import { language, LANGUAGE_NAMES } from "@/lib/language";
import { checkFields, refusedFields } from "@/lib/problems";
import { useFormSource } from "@/lib/reads";
import { useAction } from "@/lib/useAction";
import { useFilter } from "@/lib/useFilter";
import { words } from "@/lib/words";
import { FaqPanel, LegalPanel } from "./panels";
import { texts } from "./texts";
import { toChange, toValues } from "./values";

export function ContentPage() {
  const source = useFormSource<Content>("/content");
  return (
    <Loaded read={source}>
      {(stored) =>
        stored && <Editor key={source.dataUpdatedAt} stored={stored} reload={source.refetch} />
      }
    </Loaded>
  );
}

function Editor({ stored, reload }: { stored: Content; reload: () => Promise<unknown> }) {
  const [chosen, choose] = useFilter("language", language);
  const shown = languageFor(chosen);
  const form = useForm({
    initialValues: toValues(stored),
    validate: (values) => checkFields(contentChangeSchema, toChange(values, stored)),
  });
  const saving = useAction(
    () => call("PUT", "/content", toChange(form.values, stored)).then(reload),
    words.saved,
  );
  const save = form.onSubmit(() =>
    saving.mutate(undefined, { onError: (error) => form.setErrors(refusedFields(error)) }),
  );

  return (
    <EditorPage
      title={words.content}
      saveLabel={texts.save}
      isDirty={form.isDirty()}
      isSaving={saving.isPending}
      error={saving.error}
      fieldErrors={form.errors}
      onSave={() => save()}
      onDiscard={() => reload()}
    >
      <Panel title={texts.company} aside={<Detail>{texts.companyHint}</Detail>}>
        <SimpleGrid cols={{ base: 1, sm: 2 }}>
          <TextInput label={texts.companyName} {...form.getInputProps("operator.name")} />
          <TextInput label={texts.taxId} {...form.getInputProps("operator.taxId")} />
          <TextInput label={texts.address} {...form.getInputProps("operator.address")} />
          <TextInput label={words.email} type="email" {...form.getInputProps("operator.email")} />
        </SimpleGrid>
      </Panel>
      <NativeSelect
        label={texts.language}
        w={240}
        data={LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }))}
        value={shown}
        onChange={({ target }) => choose(target.value)}
      />
      <SimpleGrid cols={{ base: 1, lg: 2 }}>
        {form.values.pages.map(
          (page, index) =>
            page.language === shown && (
              <LegalPanel key={index} form={form} page={page} index={index} />
            ),
        )}
      </SimpleGrid>
      <FaqPanel form={form} language={shown} />
    </EditorPage>
  );
}
