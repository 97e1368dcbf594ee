import {sumAmounts} from '../../domain/money';
import type {Cents} from '../../domain/records';

const MAX_INTERVAL_COUNT = 4;
const MIN_TICK_STEP = 100;

/** Returns evenly spaced ticks from 0 to at least `maxAmount`. The step is 1, 2 or 5 times a power of ten. */
export function getAxisTicks(maxAmount: Cents): Cents[] {
  const roughStep = Math.max(maxAmount / MAX_INTERVAL_COUNT, MIN_TICK_STEP);
  const magnitude = 10 ** Math.floor(Math.log10(roughStep));
  const step =
    magnitude *
    ([1, 2, 5].find(factor => factor * magnitude >= roughStep) ?? 10);
  return Array.from(
    {length: Math.max(Math.ceil(maxAmount / step), 1) + 1},
    (_, index) => index * step,
  );
}

export const DONUT_SIZE = 220;
export const DONUT_THICKNESS = 30;

const OUTER_RADIUS = DONUT_SIZE / 2;
const INNER_RADIUS = OUTER_RADIUS - DONUT_THICKNESS;

/** Angles are fractions of a turn, clockwise from the top. */
export interface Arc {
  startAngle: number;
  endAngle: number;
}

export function layOutArcs<Slice extends {amount: Cents}>(
  slices: readonly Slice[],
): (Slice & Arc)[] {
  const total = sumAmounts(slices);
  let precedingAmount = 0;
  return slices.map(slice => {
    const startAngle = precedingAmount / total;
    precedingAmount += slice.amount;
    return {...slice, startAngle, endAngle: precedingAmount / total};
  });
}

function formatPoint(radius: number, angle: number): string {
  const x = OUTER_RADIUS + radius * Math.sin(angle * 2 * Math.PI);
  const y = OUTER_RADIUS - radius * Math.cos(angle * 2 * Math.PI);
  return `${x.toFixed(2)} ${y.toFixed(2)}`;
}

/** Returns the SVG path of a slice. Each edge is two arcs, because one SVG arc cannot be a full circle. */
export function buildSlicePath({startAngle, endAngle}: Arc): string {
  const middleAngle = (startAngle + endAngle) / 2;
  const drawArc = (radius: number, sweepFlag: 0 | 1, angle: number) =>
    `A ${radius} ${radius} 0 0 ${sweepFlag} ${formatPoint(radius, angle)}`;
  return [
    `M ${formatPoint(OUTER_RADIUS, startAngle)}`,
    drawArc(OUTER_RADIUS, 1, middleAngle),
    drawArc(OUTER_RADIUS, 1, endAngle),
    `L ${formatPoint(INNER_RADIUS, endAngle)}`,
    drawArc(INNER_RADIUS, 0, middleAngle),
    drawArc(INNER_RADIUS, 0, startAngle),
    'Z',
  ].join(' ');
}

const TOUCH_MARGIN = 8;

/** Returns the arc under a touch at (`x`, `y`) from the donut's top left corner. */
export function findArcAt<Slice extends Arc>(
  arcs: readonly Slice[],
  x: number,
  y: number,
): Slice | undefined {
  const right = x - OUTER_RADIUS;
  const up = OUTER_RADIUS - y;
  const distance = Math.hypot(right, up);
  if (
    distance < INNER_RADIUS - TOUCH_MARGIN ||
    distance > OUTER_RADIUS + TOUCH_MARGIN
  ) {
    return undefined;
  }
  const angle = (Math.atan2(right, up) / (2 * Math.PI) + 1) % 1;
  return arcs.find(arc => angle < arc.endAngle);
}
