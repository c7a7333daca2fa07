import { Center, Paper, Stack, TextInput, Title, type TextInputProps } from "@mantine/core";
import { useDocumentTitle } from "@mantine/hooks";
import type { ReactNode } from "react";
import { Logo } from "@/shell/Logo";
import { entranceTexts as texts } from "./texts";

/** The white sheet on dark, for whoever is not signed in. */
export function Entrance({ title, children }: { title: string; children: ReactNode }) {
  useDocumentTitle(`${title} · Repasse`);
  return (
    <Center component="main" mih="100vh" bg="var(--ink)" p="md">
      <Paper radius="lg" p="xl" w={420} maw="100%">
        <Stack>
          <Logo />
          <Title order={1}>{title}</Title>
          {children}
        </Stack>
      </Paper>
    </Center>
  );
}

export const CodeField = (props: TextInputProps) => (
  <TextInput
    label={texts.code}
    description={texts.codeHelp}
    inputMode="numeric"
    autoComplete="one-time-code"
    {...props}
  />
);
