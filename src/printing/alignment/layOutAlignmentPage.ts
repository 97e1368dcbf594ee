import {i18n} from '../../locales/i18n';
import {createLine} from '../elements';
import type {PrintFonts} from '../fonts';
import {
  POINTS_PER_INCH,
  type PageElement,
  type Point,
  type PrintItem,
} from '../page';
import {layOutText} from '../textLayout';
import {
  MARK_EDGES,
  MARK_NAMES,
  NOMINAL_POSITIONS,
  type MarkName,
} from './alignmentMarks';
import {formatLength} from './lengths';

/** `test` prints with no correction and is measured; `proof` prints with the correction. */
export type AlignmentPageKind = 'test' | 'proof';

const {A: LEFT, B: RIGHT, C: TOP, D: BOTTOM} = NOMINAL_POSITIONS;
const MARK_STROKE_WIDTH = 0.75;
// The lines run past their corners, toward the edges from which they are measured.
const MARK_OVERSHOOT = 30;
const TICKS_PER_INCH = 16;
const TEXT = {x: 170, width: 290};
const CAPTION_WIDTH = 130;

const CAPTION_POSITIONS: Record<
  MarkName,
  Point & {align: 'left' | 'center' | 'right'}
> = {
  A: {x: LEFT + 34, y: 532, align: 'left'},
  B: {x: RIGHT - 10 - CAPTION_WIDTH, y: 532, align: 'right'},
  C: {x: 241, y: TOP + 54, align: 'center'},
  D: {x: 241, y: BOTTOM - 38, align: 'center'},
};

function layOutMarks(): PageElement[] {
  return [
    ...[LEFT, RIGHT].map(x =>
      createLine(
        {x, y: TOP - MARK_OVERSHOOT},
        {x, y: BOTTOM + MARK_OVERSHOOT},
        MARK_STROKE_WIDTH,
      ),
    ),
    ...[TOP, BOTTOM].map(y =>
      createLine(
        {x: LEFT - MARK_OVERSHOOT, y},
        {x: RIGHT + MARK_OVERSHOOT, y},
        MARK_STROKE_WIDTH,
      ),
    ),
  ];
}

function getTickLength(tickIndex: number): number {
  return (
    [16, 8, 4, 2].filter(interval => tickIndex % interval === 0).length * 3 + 4
  );
}

/** `getPoint` maps a distance along the ruler and a depth into the page to a position. The numbers count from the sheet's edge. */
function layOutRuler(
  fonts: PrintFonts,
  start: number,
  end: number,
  getPoint: (distance: number, depth: number) => Point,
): PageElement[] {
  const tickSpacing = POINTS_PER_INCH / TICKS_PER_INCH;
  return Array.from(
    {length: (end - start) / tickSpacing - 1},
    (_, index) => index + 1,
  ).flatMap(tickIndex => {
    const distance = start + tickIndex * tickSpacing;
    const tick = createLine(
      getPoint(distance, 0),
      getPoint(distance, getTickLength(tickIndex)),
    );
    if (tickIndex % TICKS_PER_INCH !== 0) {
      return [tick];
    }
    const {x, y} = getPoint(distance, 23);
    const field = {
      x: x - 10,
      y: y + 3,
      width: 20,
      size: 8,
      align: 'center',
    } as const;
    return [
      tick,
      ...layOutText(fonts, formatLength(distance, 'inches'), field),
    ];
  });
}

function layOutCaption(fonts: PrintFonts, mark: MarkName): PageElement[] {
  const field = {...CAPTION_POSITIONS[mark], width: CAPTION_WIDTH, size: 9};
  const distance = i18n.t('alignment.page.distance', {
    inches: formatLength(NOMINAL_POSITIONS[mark], 'inches'),
    millimeters: formatLength(NOMINAL_POSITIONS[mark], 'millimeters'),
  });
  return [
    ...layOutText(fonts, i18n.t('alignment.page.line', {mark}), {
      ...field,
      size: 20,
      font: 'bold',
    }),
    ...layOutText(fonts, distance, {...field, y: field.y + 15}),
    ...layOutText(
      fonts,
      i18n.t(`alignment.page.fromEdge.${MARK_EDGES[mark]}`),
      {...field, y: field.y + 27},
    ),
  ];
}

function layOutInstructions(
  fonts: PrintFonts,
  kind: AlignmentPageKind,
): PageElement[] {
  const paragraphs = i18n.t(`alignment.page.${kind}.paragraphs`, {
    returnObjects: true,
  });
  return [
    ...layOutText(fonts, i18n.t(`alignment.page.${kind}.title`), {
      ...TEXT,
      y: 260,
      size: 20,
      font: 'bold',
    }),
    ...paragraphs.flatMap((paragraph, index) =>
      layOutText(fonts, paragraph, {
        ...TEXT,
        y: 304 + index * 42,
        height: 30,
        size: 12,
      }),
    ),
  ];
}

export function layOutAlignmentPage(
  fonts: PrintFonts,
  kind: AlignmentPageKind,
): PrintItem {
  return [
    ...layOutMarks(),
    ...layOutRuler(fonts, LEFT, RIGHT, (x, depth) => ({x, y: TOP + depth})),
    ...layOutRuler(fonts, TOP, BOTTOM, (y, depth) => ({x: LEFT + depth, y})),
    ...MARK_NAMES.flatMap(mark => layOutCaption(fonts, mark)),
    ...layOutInstructions(fonts, kind),
  ];
}
