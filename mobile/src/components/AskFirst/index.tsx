import { Button, type ButtonProps } from "@/components/Button";
import { Dialog } from "@/components/Dialog";
import type { Write } from "@/lib/forms/useWrite";
import { useState, type ReactNode } from "react";

interface Props extends Omit<ButtonProps, "onPress"> {
  /** A form is emptied when the question is dismissed. */
  write: Write & { reset?: () => void };
  question: { title: string; message: string; yes: string; no?: string };
  destructive?: boolean;
  /** The dialog's fields. */
  children?: ReactNode;
}

/** A button for a write that can't be undone. Its success is expected to take it off the screen. */
export function AskFirst({ write, question, destructive, children, ...button }: Props) {
  const [isAsking, setAsking] = useState(false);
  return (
    <>
      <Button {...button} disabled={write.offline} onPress={() => setAsking(true)} />
      <Dialog
        visible={isAsking}
        title={question.title}
        message={question.message}
        confirm={{ label: question.yes, variant: destructive ? "danger" : "primary", write }}
        cancelLabel={question.no}
        onClose={() => {
          write.reset?.();
          setAsking(false);
        }}
      >
        {children}
      </Dialog>
    </>
  );
}
