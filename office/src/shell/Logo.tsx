import { Group, Text } from "@mantine/core";
import { IconRepeat } from "@tabler/icons-react";
import { words } from "@/lib/words";

export function Logo({ onDark }: { onDark?: boolean }) {
  return (
    <Group gap={6} wrap="nowrap">
      <span className="logo-mark">
        <IconRepeat size={16} />
      </span>
      <Text fw={700} fz={19} c={onDark ? "white" : "var(--purple)"}>
        repasse
      </Text>
      <Text fz={11}>{words.office}</Text>
    </Group>
  );
}
