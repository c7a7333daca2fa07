import { Group, Stack, Text } from "@mantine/core";
import type { ReactNode } from "react";

export type Fact = readonly [label: string, value: ReactNode];

/** Labelled values, less the empty ones. */
export function Facts({ facts }: { facts: Fact[] }) {
  return (
    <Stack component="dl" gap={6} m={0}>
      {facts
        .filter(([, value]) => value || value === 0)
        .map(([label, value], index) => (
          <Group key={index} justify="space-between" gap="0 12px">
            <Text component="dt" c="dimmed" flex="1 1 90px">
              {label}
            </Text>
            <Text component="dd" fw={600} ta="right" ml="auto" className="typed">
              {value}
            </Text>
          </Group>
        ))}
    </Stack>
  );
}
