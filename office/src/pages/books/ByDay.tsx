import { Button, ColorSwatch, Group, Text } from "@mantine/core";
import { useDisclosure } from "@mantine/hooks";
import { colors, tones } from "@repasse/domain";
import type { Books } from "@repasse/domain/operator";
import { Fragment } from "react";
import { DataTable, type Column } from "@/components/DataTable";
import { Panel } from "@/components/Panel";
import { dotted, money } from "@/lib/format";
import { countDays, dayAfter, writtenDay } from "./period";
import { texts } from "./texts";

type Day = Books["days"][number];

const SERIES = [
  { key: "receivedCents", name: texts.received, color: colors.purple },
  { key: "refundedCents", name: texts.refunded, color: tones.teal.text },
] as const;

const FIGURES = [
  ...SERIES,
  { key: "paidOutCents", name: texts.paidOut },
  { key: "feeCents", name: texts.fees },
  { key: "lossCents", name: texts.losses },
] as const;

const COLUMNS: Column<Day>[] = [
  { name: texts.day, cell: ({ day }) => writtenDay(day) },
  ...FIGURES.map(({ key, name }) => ({
    name,
    isFigure: true,
    cell: (day: Day) => money(day[key]),
  })),
];

export function ByDay({ books }: { books: Books }) {
  const [isTable, { toggle }] = useDisclosure();
  const legend = SERIES.map(({ name, color }) => (
    <Fragment key={name}>
      <ColorSwatch color={color} size={10} withShadow={false} />
      <Text size="xs">{name}</Text>
    </Fragment>
  ));
  return (
    <Panel
      title={texts.byDay}
      aside={
        <Group gap="xs">
          {!isTable && legend}
          <Button variant="subtle" onClick={toggle}>
            {isTable ? texts.asChart : texts.asTable}
          </Button>
        </Group>
      }
    >
      {isTable || books.days.length === 0 ? (
        <DataTable
          label={texts.byDay}
          rows={books.days}
          columns={COLUMNS}
          keyOf={({ day }) => day}
          empty={texts.noMovement}
        />
      ) : (
        <Chart books={books} />
      )}
    </Panel>
  );
}

const PLOT = { left: 100, top: 10, width: 900, height: 200 };
const GRID_LINES = [0, 1, 2, 3, 4];

/** The smallest 1, 2 or 5 followed by zeros with which four steps reach the tallest bar. */
function gridStep(tallest: number) {
  const least = Math.max(tallest / 4, 100);
  const power = 10 ** Math.floor(Math.log10(least));
  return power * ([1, 2, 5].find((factor) => factor * power >= least) ?? 10);
}

function Chart({ books: { from, to, days } }: { books: Books }) {
  const step = gridStep(Math.max(...days.flatMap((day) => SERIES.map(({ key }) => day[key]))));
  const span = countDays(from, to);
  const slot = PLOT.width / span;
  const bar = Math.min(slot * 0.4, 32);
  const heightOf = (cents: number) => (Math.max(cents, 0) / (step * 4)) * PLOT.height;
  const middleOf = (day: string) => PLOT.left + (countDays(from, day) - 0.5) * slot;
  const floor = PLOT.top + PLOT.height;
  const isMonth = span <= 31;
  const gap = isMonth ? 1 : Math.ceil(span / 6);
  const labelled = Array.from({ length: Math.ceil(span / gap) }, (_, at) =>
    dayAfter(from, at * gap),
  );

  return (
    <svg
      role="img"
      aria-label={texts.byDay}
      viewBox="0 0 1010 235"
      fontSize={12}
      fill={colors.muted}
    >
      {GRID_LINES.map((line) => (
        <g key={line} transform={`translate(${PLOT.left} ${floor - heightOf(line * step)})`}>
          <line x2={PLOT.width} stroke={colors.divider} />
          <text x={-8} y={4} textAnchor="end">
            {money(line * step)}
          </text>
        </g>
      ))}
      {labelled.map((day) => (
        <text key={day} x={middleOf(day)} y={floor + 18} textAnchor="middle">
          {isMonth ? Number(day.slice(8)) : writtenDay(day)}
        </text>
      ))}
      {days.map((day) => (
        <g key={day.day} transform={`translate(${middleOf(day.day)} ${floor})`}>
          <title>
            {dotted(
              writtenDay(day.day),
              ...SERIES.map(({ key, name }) => `${name} ${money(day[key])}`),
            )}
          </title>
          {SERIES.map(({ key, color }, index) => (
            <rect
              key={key}
              x={(index - 1) * bar}
              y={-heightOf(day[key])}
              width={bar * 0.9}
              height={heightOf(day[key])}
              rx={2}
              fill={color}
            />
          ))}
        </g>
      ))}
    </svg>
  );
}
