import { Badge } from "@mantine/core";
import { tones, type Tone } from "@repasse/domain";
import type { ReactNode } from "react";

export const Chip = ({ tone, children }: { tone: Tone; children: ReactNode }) => (
  <Badge
    c={tones[tone].text}
    bg={tones[tone].ground}
    tt="none"
    fw={600}
    fz="xs"
    lts={0}
    h={24}
    miw="max-content"
  >
    {children}
  </Badge>
);
