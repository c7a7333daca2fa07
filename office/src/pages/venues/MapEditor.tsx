import { ActionIcon, Box, Button, Group } from "@mantine/core";
import { useElementSize, useHotkeys } from "@mantine/hooks";
import { colors, labelSectors } from "@repasse/domain";
import {
  IconArrowBackUp,
  IconArrowForwardUp,
  IconPointer,
  IconPolygon,
  IconZoomIn,
  IconZoomOut,
} from "@tabler/icons-react";
import { useState } from "react";
import { Detail } from "@/components/DataTable";
import { DrawingLayer } from "./DrawingLayer";
import { Labels } from "./Labels";
import { Corners, SectorShape } from "./SectorShape";
import { texts } from "./texts";
import type { PlanEditor } from "./usePlan";

const MAX_ZOOM = 4;

export function MapEditor({ editor }: { editor: PlanEditor }) {
  const { plan, selected, undo, redo } = editor;
  const [isDrawing, setIsDrawing] = useState(plan.sectors.length === 0);
  const [zoom, setZoom] = useState(1);
  const { ref, width } = useElementSize();
  const scale = width / plan.mapWidth;
  useHotkeys([
    ["mod+Z", () => undo?.()],
    ["mod+shift+Z", () => redo?.()],
  ]);
  // A sector that has just been added or chosen is there to be adjusted.
  const [lastSelectedId, setLastSelectedId] = useState(selected?.id);
  if (selected?.id !== lastSelectedId) {
    setLastSelectedId(selected?.id);
    setIsDrawing(false);
  }

  const tools = [
    [texts.move, IconPointer, false],
    [texts.draw, IconPolygon, true],
  ] as const;
  const buttons = [
    [texts.undo, IconArrowBackUp, undo],
    [texts.redo, IconArrowForwardUp, redo],
    [texts.zoomOut, IconZoomOut, zoom > 1 ? () => setZoom(zoom / 2) : undefined],
    [texts.zoomIn, IconZoomIn, zoom < MAX_ZOOM ? () => setZoom(zoom * 2) : undefined],
  ] as const;

  return (
    <>
      <Group gap="xs">
        <Group gap={4} mr="auto" role="group" aria-label={texts.tool}>
          {tools.map(([name, Icon, draws]) => (
            <Button
              key={name}
              variant={draws === isDrawing ? "filled" : "default"}
              aria-pressed={draws === isDrawing}
              leftSection={<Icon size={16} />}
              onClick={() => setIsDrawing(draws)}
            >
              {name}
            </Button>
          ))}
        </Group>
        {buttons.map(([name, Icon, act]) => (
          <ActionIcon
            key={name}
            variant="default"
            size={36}
            aria-label={name}
            title={name}
            disabled={!act}
            onClick={act}
          >
            <Icon size={18} />
          </ActionIcon>
        ))}
      </Group>
      <Box bg={colors.strip} p="sm" mah="75vh" style={{ overflow: "auto" }} tabIndex={0}>
        <div ref={ref} style={{ width: `${zoom * 100}%` }}>
          {scale > 0 && (
            <svg
              role="group"
              aria-label={texts.map}
              viewBox={`0 0 ${plan.mapWidth} ${plan.mapHeight}`}
              className="venue-map"
            >
              <image
                href={plan.mapImageUrl}
                width={plan.mapWidth}
                height={plan.mapHeight}
                preserveAspectRatio="none"
              />
              {plan.sectors.map((sector) => (
                <SectorShape key={sector.id} sector={sector} editor={editor} scale={scale} />
              ))}
              <Labels labels={labelSectors(plan.sectors, scale)} scale={scale} />
              {selected && !isDrawing && (
                <Corners sector={selected} editor={editor} scale={scale} />
              )}
              {isDrawing && <DrawingLayer plan={plan} scale={scale} onDrawn={editor.add} />}
            </svg>
          )}
        </div>
      </Box>
      <Detail>{isDrawing ? texts.drawHelp : texts.moveHelp}</Detail>
    </>
  );
}
