import {
  ActionIcon,
  Button,
  Group,
  Image,
  Select,
  Stack,
  Textarea,
  TextInput,
} from "@mantine/core";
import type { UseFormReturnType } from "@mantine/form";
import { useDebouncedState } from "@mantine/hooks";
import type { ShowForm, VenueRow } from "@repasse/domain/operator";
import { IconPlus, IconTrash } from "@tabler/icons-react";
import { useState, type ReactNode } from "react";
import { Problem } from "@/components/Callout";
import { Detail } from "@/components/DataTable";
import { ImageUpload } from "@/components/ImageUpload";
import { Panel } from "@/components/Panel";
import { withQuery } from "@/lib/api";
import { dotted } from "@/lib/format";
import { usePagedRead } from "@/lib/reads";
import { words } from "@/lib/words";
import { texts } from "./texts";
import { newDate, type ShowValues } from "./values";

interface Props {
  form: UseFormReturnType<ShowValues>;
}

const TYPING_PAUSE = 200;
const toOption = ({ id, name, city }: Pick<VenueRow, "id" | "name" | "city">) => ({
  value: id,
  label: dotted(name, city),
});

function VenueField({ form, stored }: Props & { stored: ShowForm | null }) {
  const [chosen, setChosen] = useState(stored && toOption({ ...stored.venue, id: stored.venueId }));
  const [typed, setTyped] = useDebouncedState("", TYPING_PAUSE);
  const venues = usePagedRead<VenueRow>(
    withQuery("/venues", { q: typed === chosen?.label ? "" : typed }),
  );
  const others = (venues.data ?? []).map(toOption).filter(({ value }) => value !== chosen?.value);
  return (
    <>
      <Select
        label={words.venue}
        searchable
        allowDeselect={false}
        comboboxProps={{ withinPortal: false }}
        data={chosen ? [chosen, ...others] : others}
        // The server has filtered them, ignoring accents.
        filter={({ options }) => options}
        nothingFoundMessage={venues.data ? texts.noVenue : words.loading}
        onSearchChange={setTyped}
        value={form.values.venueId}
        error={form.errors.venueId}
        onChange={(id, option) => {
          setChosen(option);
          form.setFieldValue("venueId", id);
        }}
      />
      <Problem error={venues.error} />
    </>
  );
}

export function AboutFields({ form, stored }: Props & { stored: ShowForm | null }) {
  const { imageUrl } = form.values;
  return (
    <Panel title={texts.about}>
      <Group align="start" gap="lg">
        <Stack gap="sm" flex="2 1 320px">
          <TextInput label={words.name} {...form.getInputProps("name")} />
          <VenueField form={form} stored={stored} />
          <Textarea
            label={texts.note}
            description={texts.noteHint}
            {...form.getInputProps("note")}
          />
        </Stack>
        <Stack gap="xs" flex="1 1 240px" align="start">
          {imageUrl && <Image src={imageUrl} alt={texts.cover} h={120} radius="md" />}
          <ImageUpload
            label={texts.uploadCover}
            onStored={({ url }) => form.setFieldValue("imageUrl", url)}
          />
          {imageUrl && (
            <Button variant="subtle" onClick={() => form.setFieldValue("imageUrl", null)}>
              {words.remove}
            </Button>
          )}
        </Stack>
      </Group>
    </Panel>
  );
}

interface RowsProps extends Props {
  list: "dates" | "types";
  rowName: string;
  addLabel: string;
  newRow: () => ShowValues["dates" | "types"][number];
  children: (index: number) => ReactNode;
}

/** A list of fields that has at least one row. */
function Rows({ form, list, rowName, addLabel, newRow, children }: RowsProps) {
  const rows = form.values[list];
  return (
    <>
      {rows.map((_, index) => (
        <Group
          key={index}
          role="group"
          aria-label={`${rowName} ${index + 1}`}
          align="start"
          gap="xs"
        >
          {children(index)}
          <ActionIcon
            variant="light"
            color="red"
            size={36}
            mt={22}
            aria-label={words.remove}
            disabled={rows.length === 1}
            onClick={() => form.removeListItem(list, index)}
          >
            <IconTrash size={16} />
          </ActionIcon>
        </Group>
      ))}
      <Button
        variant="light"
        w="fit-content"
        leftSection={<IconPlus size={16} />}
        onClick={() => form.insertListItem(list, newRow())}
      >
        {addLabel}
      </Button>
    </>
  );
}

const TIME_FIELD = { type: "datetime-local", max: "2999-12-31T23:59", flex: "1 1 200px" };

export const DateFields = ({ form }: Props) => (
  <Panel title={texts.dates} aside={<Detail>{texts.datesHint}</Detail>}>
    <Rows form={form} list="dates" rowName={texts.date} addLabel={texts.addDate} newRow={newDate}>
      {(index) => (
        <>
          <TextInput
            {...TIME_FIELD}
            label={texts.startsAt}
            {...form.getInputProps(`dates.${index}.startsAt`)}
          />
          <TextInput
            {...TIME_FIELD}
            label={texts.endsAt}
            {...form.getInputProps(`dates.${index}.endsAt`)}
          />
          <TextInput
            label={texts.label}
            flex="1 1 200px"
            {...form.getInputProps(`dates.${index}.label`)}
          />
        </>
      )}
    </Rows>
  </Panel>
);

export const TypeFields = ({ form }: Props) => (
  <Panel title={texts.types}>
    <Rows
      form={form}
      list="types"
      rowName={texts.type}
      addLabel={texts.addType}
      newRow={() => ({ name: "", note: "" })}
    >
      {(index) => (
        <>
          <TextInput
            label={texts.type}
            flex="1 1 200px"
            {...form.getInputProps(`types.${index}.name`)}
            error={form.errors[`ticketTypes.${index}`]}
          />
          <TextInput
            label={texts.typeNote}
            flex="2 1 300px"
            {...form.getInputProps(`types.${index}.note`)}
            error={form.errors[`typeNotes.${form.values.types[index]?.name}`]}
          />
        </>
      )}
    </Rows>
  </Panel>
);
