import { Group, Stack, Title } from "@mantine/core";
import { useDocumentTitle } from "@mantine/hooks";
import type { ReactNode } from "react";
import { TextLink } from "./TextLink";

interface Props {
  title: string;
  parent?: { to: string; name: string };
  /** Beside the title. */
  badges?: ReactNode;
  buttons?: ReactNode;
  children: ReactNode;
}

export function Page({ title, parent, badges, buttons, children }: Props) {
  useDocumentTitle(`${title} · Repasse`);
  return (
    <Stack maw={1400}>
      <Group justify="space-between" align="end">
        <div>
          {parent && <TextLink to={parent.to}>{parent.name}</TextLink>}
          <Group gap="sm">
            <Title order={1} className="typed">
              {title}
            </Title>
            {badges}
          </Group>
        </div>
        <Group gap="xs">{buttons}</Group>
      </Group>
      {children}
    </Stack>
  );
}
