import "./map.css";
import { Grid, NativeSelect, SimpleGrid, Stack, Text, TextInput } from "@mantine/core";
import { useForm } from "@mantine/form";
import { BOOKS_TIME_ZONE, catalogueVenueSchema, type VenueForm } from "@repasse/domain/operator";
import { useDeferredValue } from "react";
import { useNavigate, useParams } from "react-router";
import { EditorPage, JUST_SAVED } from "@/components/EditorPage";
import { ImageUpload } from "@/components/ImageUpload";
import { Loaded } from "@/components/Loaded";
import { Panel } from "@/components/Panel";
import { call } from "@/lib/api";
import { newCatalogueId } from "@/lib/ids";
import { checkFields, refusedFields } from "@/lib/problems";
import { useFormSource } from "@/lib/reads";
import { useAction } from "@/lib/useAction";
import { words } from "@/lib/words";
import { MapEditor } from "./MapEditor";
import { Preview } from "./Preview";
import { SectorList } from "./SectorList";
import type { Plan } from "./shapes";
import { texts } from "./texts";
import { usePlan } from "./usePlan";

const NO_PLAN: Plan = { mapImageUrl: "", mapWidth: 1, mapHeight: 1, sectors: [] };
const TIME_ZONES = Intl.supportedValuesOf("timeZone");

export function VenuePage() {
  const { id } = useParams();
  const source = useFormSource<VenueForm>(id ? `/venues/${id}` : null);
  return (
    <Loaded read={source}>
      {(stored) => <Editor key={source.dataUpdatedAt} stored={stored} reload={source.refetch} />}
    </Loaded>
  );
}

function Editor({ stored, reload }: { stored: VenueForm | null; reload: () => Promise<unknown> }) {
  const navigate = useNavigate();
  const editor = usePlan(stored ?? NO_PLAN);
  const { mapImageUrl, mapWidth, mapHeight, sectors } = editor.plan;
  const previewed = useDeferredValue(editor.plan);
  const { name = "", city = "", timeZone = BOOKS_TIME_ZONE } = stored ?? {};
  const form = useForm({ initialValues: { name, city, timeZone } });

  const saving = useAction(async (venue: { id: string }) => {
    await call("PUT", "/venues", { version: stored?.version ?? null, venue });
    await (stored ? reload() : navigate(`/venues/${venue.id}`, JUST_SAVED));
  }, words.saved);

  function save() {
    const id = stored?.id ?? newCatalogueId(form.values.name);
    const venue = { id, ...form.values, mapImageUrl, mapWidth, mapHeight, sectors };
    const problems = checkFields(catalogueVenueSchema, venue);
    if (problems.sectors && sectors.length === 0) problems.sectors = texts.needsSector;
    if (problems.mapImageUrl) problems.mapImageUrl = texts.needsMap;
    const unnamed = sectors.find((_, index) => problems[`sectors.${index}.name`]);
    if (unnamed) editor.select(unnamed.id);
    form.setErrors(problems);
    if (Object.keys(problems).length > 0) return;
    saving.mutate(venue, { onError: (error) => form.setErrors(refusedFields(error)) });
  }

  return (
    <EditorPage
      title={stored?.name ?? texts.add}
      parent={{ to: "/venues", name: words.venues }}
      saveLabel={texts.save}
      isDirty={form.isDirty() || editor.isDirty}
      isSaving={saving.isPending}
      error={saving.error}
      fieldErrors={form.errors}
      onSave={save}
      onDiscard={() => reload()}
    >
      <SimpleGrid cols={{ base: 1, sm: 3 }}>
        <TextInput label={words.name} {...form.getInputProps("name")} />
        <TextInput label={words.city} {...form.getInputProps("city")} />
        <NativeSelect
          label={texts.timeZone}
          data={[...new Set([timeZone, ...TIME_ZONES])]}
          {...form.getInputProps("timeZone")}
        />
      </SimpleGrid>
      <Grid>
        <Grid.Col span={{ base: 12, md: mapImageUrl ? 8 : 12 }}>
          <Panel title={texts.map}>
            {mapImageUrl ? <MapEditor editor={editor} /> : <Text>{texts.needsMap}</Text>}
            <ImageUpload
              label={mapImageUrl ? texts.replace : texts.upload}
              onStored={editor.setImage}
            />
          </Panel>
        </Grid.Col>
        {mapImageUrl && (
          <Grid.Col span={{ base: 12, md: 4 }}>
            <Stack>
              <SectorList editor={editor} ticketsOnOffer={stored?.ticketsOnOffer ?? {}} />
              <Preview plan={previewed} />
            </Stack>
          </Grid.Col>
        )}
      </Grid>
    </EditorPage>
  );
}
