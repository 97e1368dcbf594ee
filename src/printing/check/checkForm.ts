import {i18n} from '../../locales/i18n';
import {createOutline, createRule} from '../elements';
import type {PrintFonts} from '../fonts';
import type {PageElement, Point} from '../page';
import {layOutText} from '../textLayout';
import type {CheckTemplate} from './checkContent';
import type {CheckFields} from './checkFields';
import {layOutLetterheads} from './letterhead';

/** The distance from a baseline down to the rule under it. */
export const RULE_OFFSET = 3;
const LABEL_GAP = 4;
const LABEL_WIDTH = 50;
const BORDER_STROKE_WIDTH = 0.9;
const INNER_BORDER_STROKE_WIDTH = 0.25;
const INNER_BORDER_INSET = 1.75;

/** The parts of a check that do not depend on its values, grouped by which kinds of stock already have them. */
export interface CheckForm {
  logos: PageElement[];
  /** The border, names, addresses, labels and amount box. */
  artwork: PageElement[];
  rules: PageElement[];
}

function layOutBorder({border}: CheckFields): PageElement[] {
  const innerBorder = {
    x: border.x + INNER_BORDER_INSET,
    y: border.y + INNER_BORDER_INSET,
    width: border.width - 2 * INNER_BORDER_INSET,
    height: border.height - 2 * INNER_BORDER_INSET,
  };
  return [
    createOutline(border, BORDER_STROKE_WIDTH),
    createOutline(innerBorder, INNER_BORDER_STROKE_WIDTH),
  ];
}

function layOutLabels(fonts: PrintFonts, fields: CheckFields): PageElement[] {
  const {
    labelSize,
    date,
    payee,
    amount,
    amountBox,
    amountInWords,
    memo,
    signature,
  } = fields;
  const layOutLabelBefore = (text: string, {x, y}: Point, size = labelSize) =>
    layOutText(fonts, text, {
      x: x - LABEL_GAP - LABEL_WIDTH,
      y,
      width: LABEL_WIDTH,
      size,
      align: 'right',
    });
  return [
    ...layOutLabelBefore(i18n.t('printing.face.date'), date),
    ...layOutLabelBefore(i18n.t('printing.face.payToThe'), {
      x: payee.x,
      y: payee.y - labelSize * 1.2,
    }),
    ...layOutLabelBefore(i18n.t('printing.face.orderOf'), payee),
    ...layOutLabelBefore('$', {x: amountBox.x, y: amount.y}, amount.size + 2),
    ...layOutText(fonts, i18n.t('printing.face.dollars'), {
      x: amountInWords.x + amountInWords.width + LABEL_GAP,
      y: amountInWords.y,
      width: LABEL_WIDTH,
      size: labelSize,
    }),
    ...layOutLabelBefore(i18n.t('printing.face.memo'), memo),
    ...layOutLabelBefore(i18n.t('printing.face.signature'), {
      x: signature.x,
      y: signature.y + signature.height - RULE_OFFSET,
    }),
  ];
}

function layOutRules({
  date,
  payee,
  amountInWords,
  memo,
  signature,
}: CheckFields): PageElement[] {
  return [
    ...[date, payee, amountInWords, memo].map(field =>
      createRule({...field, y: field.y + RULE_OFFSET}),
    ),
    createRule({...signature, y: signature.y + signature.height}),
  ];
}

export function layOutCheckForm(
  template: CheckTemplate,
  fields: CheckFields,
): CheckForm {
  const {fonts, account} = template;
  const {logos, texts} = layOutLetterheads(template, fields);
  return {
    logos,
    artwork: [
      ...layOutBorder(fields),
      ...texts,
      ...layOutText(fonts, account.fractionalRouting, fields.fractionalRouting),
      ...layOutLabels(fonts, fields),
      createOutline(fields.amountBox),
    ],
    rules: layOutRules(fields),
  };
}
