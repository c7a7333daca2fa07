import { colors, LABEL_LINE_HEIGHT, type SectorLabel } from "@repasse/domain";

/** Sectors' names as the app writes them. `scale` is the screen's pixels for each unit of the map. */
export function Labels({ labels, scale }: { labels: SectorLabel[]; scale: number }) {
  return labels.map(
    ({ sector, spot, label }) =>
      label && (
        <text
          key={sector.id}
          aria-hidden
          transform={`translate(${spot.x} ${spot.y}) scale(${1 / scale}) rotate(${label.isTurned ? -90 : 0})`}
          textAnchor="middle"
          dominantBaseline="central"
          fontWeight={600}
          fill={colors.ink}
          pointerEvents="none"
        >
          {label.lines.map(({ text, fontSize }, index) => (
            <tspan
              key={index}
              x={0}
              y={(index - (label.lines.length - 1) / 2) * fontSize * LABEL_LINE_HEIGHT}
              fontSize={fontSize}
            >
              {text}
            </tspan>
          ))}
        </text>
      ),
  );
}
