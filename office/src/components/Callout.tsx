import { Paper, Stack, Text } from "@mantine/core";
import { tones, type Tone } from "@repasse/domain";
import type { ReactNode } from "react";
import { describeError } from "@/lib/problems";

export function Callout({ tone, children }: { tone: Tone; children: ReactNode }) {
  const role = tone === "danger" ? "alert" : undefined;
  return (
    <Paper p="sm" bg={tones[tone].ground} c={tones[tone].text} role={role}>
      <Stack gap={6}>{children}</Stack>
    </Paper>
  );
}

/** Draws nothing while there is no error. */
export function Problem({ error, children }: { error: unknown; children?: ReactNode }) {
  if (!error) return null;
  return (
    <Callout tone="danger">
      <Text>{describeError(error)}</Text>
      {children}
    </Callout>
  );
}
