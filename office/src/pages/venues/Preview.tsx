import { Paper } from "@mantine/core";
import { colors, labelSectors } from "@repasse/domain";
import { memo } from "react";
import { Detail } from "@/components/DataTable";
import { Panel } from "@/components/Panel";
import { dotted } from "@/lib/format";
import { Labels } from "./Labels";
import { svgPoints, type Plan } from "./shapes";
import { texts } from "./texts";

/** The map's width on a common phone. */
const PHONE_MAP_WIDTH = 340;

export const Preview = memo(function Preview({ plan }: { plan: Plan }) {
  const { mapImageUrl, mapWidth, mapHeight, sectors } = plan;
  const scale = PHONE_MAP_WIDTH / mapWidth;
  const labels = labelSectors(sectors, scale);
  return (
    <Panel title={texts.preview}>
      <Paper bg={colors.note} p={8} w="fit-content" maw="100%">
        <svg
          role="img"
          aria-label={texts.preview}
          viewBox={`0 0 ${mapWidth} ${mapHeight}`}
          width={PHONE_MAP_WIDTH}
          className="venue-map"
        >
          <image
            href={mapImageUrl}
            width={mapWidth}
            height={mapHeight}
            preserveAspectRatio="none"
          />
          {sectors.map(({ id, polygon }) => (
            <polygon
              key={id}
              points={svgPoints(polygon)}
              fill={colors.sectorOnOffer}
              stroke={colors.white}
            />
          ))}
          <Labels labels={labels} scale={scale} />
        </svg>
      </Paper>
      <Detail>
        {dotted(...labels.map(({ number, sector }) => !!number && `${number} ${sector.name}`))}
      </Detail>
    </Panel>
  );
});
