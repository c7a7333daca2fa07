import { Anchor, Button, Group, Modal, Stack, Text } from "@mantine/core";
import { useForm } from "@mantine/form";
import type { DateMove, ImportPreview, ShowForm } from "@repasse/domain/operator";
import { useState } from "react";
import { useNavigate, useParams } from "react-router";
import { Callout } from "@/components/Callout";
import { EditorPage, JUST_SAVED } from "@/components/EditorPage";
import { Facts } from "@/components/Facts";
import { Loaded } from "@/components/Loaded";
import { call } from "@/lib/api";
import { dotted, money, written } from "@/lib/format";
import { refusedFields } from "@/lib/problems";
import { useFormSource } from "@/lib/reads";
import { announce, useAction } from "@/lib/useAction";
import { words } from "@/lib/words";
import { ClosingPanel } from "./ClosingPanel";
import { AboutFields, DateFields, TypeFields } from "./fields";
import { texts } from "./texts";
import { findProblems, toShow, toValues } from "./values";

export function ShowPage() {
  const { id } = useParams();
  const source = useFormSource<ShowForm>(id ? `/shows/${id}` : null);
  return (
    <Loaded read={source}>
      {(stored) => <Editor key={source.dataUpdatedAt} stored={stored} reload={source.refetch} />}
    </Loaded>
  );
}

function Editor({ stored, reload }: { stored: ShowForm | null; reload: () => Promise<unknown> }) {
  const navigate = useNavigate();
  const form = useForm({
    initialValues: toValues(stored),
    validate: (values) => findProblems(values, stored),
  });
  const [moves, setMoves] = useState<DateMove[]>([]);

  const saving = useAction(async ({ isConfirmed }: { isConfirmed: boolean }) => {
    const show = toShow(form.values, stored);
    if (stored && !isConfirmed) {
      const preview = await call<ImportPreview>("POST", "/catalogue/preview", { events: [show] });
      if (preview.moves.length > 0) return setMoves(preview.moves);
    }
    await call("PUT", "/shows", { version: stored?.version ?? null, show });
    announce(words.saved);
    await (stored ? reload() : navigate(`/shows/${show.id}`, JUST_SAVED));
  });
  function save(isConfirmed: boolean) {
    setMoves([]);
    if (form.validate().hasErrors) return;
    saving.mutate({ isConfirmed }, { onError: (error) => form.setErrors(refusedFields(error)) });
  }

  return (
    <EditorPage
      title={stored?.name ?? texts.add}
      parent={{ to: "/shows", name: words.shows }}
      buttons={
        stored && (
          <Anchor href={`/e/${stored.id}`} target="_blank" fw={600} mr="xs">
            {texts.seeAsFan}
          </Anchor>
        )
      }
      saveLabel={texts.save}
      isDirty={form.isDirty()}
      isSaving={saving.isPending}
      error={saving.error}
      fieldErrors={form.errors}
      onSave={() => save(false)}
      onDiscard={() => reload()}
    >
      <AboutFields form={form} stored={stored} />
      <DateFields form={form} />
      <TypeFields form={form} />
      {stored && <ClosingPanel eventId={stored.id} isEditing={form.isDirty()} />}
      <Modal opened={moves.length > 0} onClose={() => setMoves([])} title={texts.moving}>
        <Stack>
          {moves.map((move) => (
            <Move key={move.dateId} move={move} timeZone={stored?.venue.timeZone} />
          ))}
          <Group justify="end">
            <Button variant="default" onClick={() => setMoves([])}>
              {words.back}
            </Button>
            <Button onClick={() => save(true)}>{texts.confirmMove}</Button>
          </Group>
        </Stack>
      </Modal>
    </EditorPage>
  );
}

function Move({ move, timeZone }: { move: DateMove; timeZone?: string }) {
  const times = [move.formerStartsAt, move.startsAt].map(
    (time) => written(time, timeZone).fullDayTime,
  );
  return (
    <Callout tone="note">
      <Text fw={600}>
        {dotted([...new Set(times)].join(" → "), move.changesVenue && texts.newVenue)}
      </Text>
      <Facts
        facts={[
          [texts.told, move.orders],
          [texts.mayCancel, dotted(String(move.mayCancel), money(move.mayCancelCents))],
        ]}
      />
    </Callout>
  );
}
