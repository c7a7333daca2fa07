import { Button, Code, CopyButton, Group, Text } from "@mantine/core";
import { pickNames } from "@/lib/language";
import { Callout } from "./Callout";

const texts = pickNames({ copy: ["Copy", "Copiar"], copied: ["Copied", "Copiado"] });

/** A link or code that is shown once, with who may have it. */
export function Secret({ value, children }: { value: string; children: string }) {
  return (
    <Callout tone="note">
      <Text role="status">{children}</Text>
      <Group>
        <Code className="typed">{value}</Code>
        <CopyButton value={value}>
          {({ copied, copy }) => (
            <Button variant="default" onClick={copy}>
              {copied ? texts.copied : texts.copy}
            </Button>
          )}
        </CopyButton>
      </Group>
    </Callout>
  );
}
