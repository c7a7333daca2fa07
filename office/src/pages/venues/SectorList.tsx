import { Box, Button, NavLink, TextInput } from "@mantine/core";
import { IconPlus, IconTrash } from "@tabler/icons-react";
import { Detail } from "@/components/DataTable";
import { Panel } from "@/components/Panel";
import { starterShape } from "./shapes";
import { texts } from "./texts";
import type { PlanEditor } from "./usePlan";

interface Props {
  editor: PlanEditor;
  ticketsOnOffer: Record<string, number>;
}

export function SectorList({ editor, ticketsOnOffer }: Props) {
  const { plan, selected } = editor;
  const tickets = new Map(Object.entries(ticketsOnOffer));
  const isInUse = selected && !!tickets.get(selected.id);
  return (
    <Panel
      title={texts.sectors}
      aside={
        <Button
          variant="light"
          leftSection={<IconPlus size={16} />}
          onClick={() => editor.add(starterShape(plan))}
        >
          {texts.addSector}
        </Button>
      }
    >
      <Box mah={240} style={{ overflowY: "auto" }}>
        {plan.sectors.map(({ id, name }) => (
          <NavLink
            key={id}
            component="button"
            label={name || `(${texts.sectorName})`}
            active={id === selected?.id}
            aria-pressed={id === selected?.id}
            rightSection={
              !!tickets.get(id) && <Detail>{texts.tickets(tickets.get(id) ?? 0)}</Detail>
            }
            onClick={() => editor.select(id)}
          />
        ))}
      </Box>
      {selected && (
        <>
          <TextInput
            label={texts.sectorName}
            maxLength={80}
            value={selected.name}
            onChange={({ target }) => editor.tryChange(selected.id, { name: target.value })}
            onBlur={editor.settle}
          />
          <Button
            variant="light"
            color="red"
            leftSection={<IconTrash size={16} />}
            disabled={isInUse}
            onClick={() => editor.remove(selected.id)}
          >
            {texts.deleteSector}
          </Button>
          {isInUse && <Detail>{texts.inUse}</Detail>}
        </>
      )}
    </Panel>
  );
}
