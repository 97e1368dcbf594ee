import {i18n} from '../../locales/i18n';
import type {CheckTemplate} from '../check/checkContent';
import {RULE_OFFSET} from '../check/checkForm';
import {layOutLetterheads} from '../check/letterhead';
import {createLine, createOutline, createRule} from '../elements';
import type {PrintFonts} from '../fonts';
import {convertInches, type PageElement} from '../page';
import type {StockGeometry} from '../stockGeometry';
import {layOutText} from '../textLayout';
import type {SlipFields} from './slipFields';
import {layOutRowForm} from './slipRows';

const BORDER_STROKE_WIDTH = 0.9;
const SHEET_MARGIN = convertInches(0.25);
const CUT_LINE = {strokeWidth: 0.4, dashLength: 4, color: '#777777'};

function layOutLabels(
  fonts: PrintFonts,
  {title, date, signature, labelSize}: SlipFields,
): PageElement[] {
  const signatureY = signature.y + signature.height;
  const label = {x: signature.x, width: signature.width, size: labelSize};
  return [
    ...layOutText(fonts, i18n.t('depositSlips.face.title'), title),
    ...layOutText(fonts, i18n.t('printing.face.date'), {...label, y: date.y}),
    createRule({...date, y: date.y + RULE_OFFSET}),
    createRule({...signature, y: signatureY}),
    ...layOutText(fonts, i18n.t('depositSlips.face.depositedBy'), {
      ...label,
      y: signatureY + labelSize + 1.5,
    }),
  ];
}

function layOutTable(fonts: PrintFonts, fields: SlipFields): PageElement[] {
  return [
    ...layOutRowForm(fonts, fields.cash, i18n.t('depositSlips.face.cash')),
    ...fields.checks.flatMap((row, index) =>
      layOutRowForm(fonts, row, String(index + 1)),
    ),
    ...layOutRowForm(
      fonts,
      fields.checkCount,
      i18n.t('depositSlips.face.checkCount'),
    ),
    ...fields.totals.flatMap(row =>
      layOutRowForm(fonts, row, i18n.t('depositSlips.face.total')),
    ),
  ];
}

/** Returns the logos and the rest of the empty form apart, because pre-printed stock already has the rest. */
export function layOutSlipForm(
  template: CheckTemplate,
  fields: SlipFields,
): {logos: PageElement[]; artwork: PageElement[]} {
  const {fonts} = template;
  const {logos, texts} = layOutLetterheads(template, fields);
  return {
    logos,
    artwork: [
      createOutline(fields.border, BORDER_STROKE_WIDTH),
      ...texts,
      ...layOutLabels(fonts, fields),
      ...layOutTable(fonts, fields),
    ],
  };
}

/** Returns dashed lines just outside the slip's bottom edge, and its left edge unless that is the sheet's. */
export function layOutCutLines({
  itemSize,
  slots,
}: StockGeometry): PageElement[] {
  const hasLeftCut = slots.some(slot => slot.x > 0);
  const corner = {
    x: hasLeftCut ? -CUT_LINE.strokeWidth : SHEET_MARGIN,
    y: itemSize.height + CUT_LINE.strokeWidth,
  };
  const bottomLine = createLine(corner, {
    ...corner,
    x: itemSize.width - SHEET_MARGIN,
  });
  const leftLine = createLine({...corner, y: SHEET_MARGIN}, corner);
  return (hasLeftCut ? [bottomLine, leftLine] : [bottomLine]).map(line => ({
    ...line,
    ...CUT_LINE,
  }));
}
