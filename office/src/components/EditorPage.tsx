import { Button, Group, Modal, Text } from "@mantine/core";
import { useWindowEvent } from "@mantine/hooks";
import type { ComponentProps } from "react";
import { useBlocker } from "react-router";
import { pickNames } from "@/lib/language";
import { Callout, Problem } from "./Callout";
import { Chip } from "./Chip";
import { Page } from "./Page";

const texts = pickNames({
  unsaved: ["Unsaved changes", "Alterações não salvas"],
  discard: ["Discard", "Descartar"],
  leave: ["Leave without saving?", "Sair sem salvar?"],
  stay: ["Keep editing", "Continuar editando"],
  fix: ["Nothing was saved. Fix these first:", "Nada foi salvo. Corrija antes:"],
});

/** Goes with the move to a record that has just been created, which loses nothing. */
export const JUST_SAVED = { replace: true, state: "saved" };

interface Props extends ComponentProps<typeof Page> {
  saveLabel: string;
  isDirty: boolean;
  isSaving: boolean;
  error: unknown;
  /** What is wrong, by field. It is listed at the top too, since a field may be out of sight. */
  fieldErrors: Record<string, unknown>;
  onSave: () => void;
  /** Reads the record again. */
  onDiscard: () => void;
}

/** A page that is one form: it says what is unsaved, and asks before that is lost. */
export function EditorPage(props: Props) {
  const { saveLabel, isDirty, isSaving, error, fieldErrors, onSave, onDiscard, ...page } = props;
  const blocker = useBlocker(
    ({ currentLocation, nextLocation, historyAction }) =>
      isDirty &&
      nextLocation.pathname !== currentLocation.pathname &&
      !(historyAction === "REPLACE" && nextLocation.state === JUST_SAVED.state),
  );
  useWindowEvent("beforeunload", (event) => isDirty && event.preventDefault());
  const messages = [...new Set(Object.values(fieldErrors).filter(Boolean).map(String))];

  return (
    <Page
      {...page}
      badges={
        <>
          {page.badges}
          {isDirty && <Chip tone="warning">{texts.unsaved}</Chip>}
        </>
      }
      buttons={
        <>
          {page.buttons}
          <Button variant="default" disabled={!isDirty} onClick={onDiscard}>
            {texts.discard}
          </Button>
          <Button loading={isSaving} onClick={onSave}>
            {saveLabel}
          </Button>
        </>
      }
    >
      {messages.length > 0 ? (
        <Callout tone="danger">
          <Text fw={600}>{texts.fix}</Text>
          {messages.map((message) => (
            <Text key={message}>{message}</Text>
          ))}
        </Callout>
      ) : (
        <Problem error={error} />
      )}
      {page.children}
      <Modal
        opened={blocker.state === "blocked"}
        onClose={() => blocker.reset?.()}
        title={texts.leave}
      >
        <Group justify="end">
          <Button variant="default" onClick={() => blocker.reset?.()}>
            {texts.stay}
          </Button>
          <Button color="red" onClick={() => blocker.proceed?.()}>
            {texts.discard}
          </Button>
        </Group>
      </Modal>
    </Page>
  );
}
