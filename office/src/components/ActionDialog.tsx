import { Button, Group, Modal, Stack, Textarea, TextInput } from "@mantine/core";
import { useDisclosure } from "@mantine/hooks";
import { useState, type FormEvent, type ReactNode } from "react";
import { refusedFields } from "@/lib/problems";
import { useAction } from "@/lib/useAction";
import { words } from "@/lib/words";
import { Problem } from "./Callout";

interface Props {
  /** Names the button, the dialog and its confirmation. */
  label: string;
  isDangerous?: boolean;
  disabled?: boolean;
  /** The one thing asked for: a note, unless it is named otherwise, or null for nothing. */
  asks?: { label: string; isOneLine?: boolean } | null;
  run: (answer: string) => Promise<unknown>;
  /** What will happen. */
  children: ReactNode;
}

/** A button whose action is explained and confirmed before it is taken. */
export function ActionDialog(props: Props) {
  const [isOpen, { open, close }] = useDisclosure();
  const { label, isDangerous, disabled } = props;
  return (
    <>
      <Button
        variant="light"
        color={isDangerous ? "red" : undefined}
        disabled={disabled}
        onClick={open}
      >
        {label}
      </Button>
      <Modal opened={isOpen} onClose={close} title={label} closeOnClickOutside={false}>
        <Confirmation {...props} onClose={close} />
      </Modal>
    </>
  );
}

const NOTE: Props["asks"] = { label: words.note };

function Confirmation({
  label,
  isDangerous,
  asks = NOTE,
  run,
  children,
  onClose,
}: Props & { onClose: () => void }) {
  const [answer, setAnswer] = useState("");
  const action = useAction(() => run(answer), words.done);
  const [fieldError] = Object.values(refusedFields(action.error));
  const Field = asks?.isOneLine ? TextInput : Textarea;

  function confirm(event: FormEvent) {
    event.preventDefault();
    // React passes events up through a portal, so a form around the button would be sent too.
    event.stopPropagation();
    if (!action.isPending) action.mutate(undefined, { onSuccess: onClose });
  }

  return (
    <Stack component="form" onSubmit={confirm}>
      {children}
      {asks && (
        <Field
          data-autofocus
          label={asks.label}
          value={answer}
          error={fieldError}
          onChange={({ target }: { target: { value: string } }) => setAnswer(target.value)}
        />
      )}
      <Problem error={!(asks && fieldError) && action.error} />
      <Group justify="end">
        <Button variant="default" onClick={onClose}>
          {words.back}
        </Button>
        <Button
          type="submit"
          color={isDangerous ? "red" : undefined}
          loading={action.isPending}
          disabled={action.isSuccess}
        >
          {label}
        </Button>
      </Group>
    </Stack>
  );
}
