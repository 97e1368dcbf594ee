import {formatAmountInWords} from '../../domain/amountInWords';
import {formatAmount} from '../../domain/money';
import type {Cents} from '../../domain/records';
import {measureText, type PrintFonts} from '../fonts';
import type {TextElement} from '../page';
import {LINE_HEIGHT, getTextEnd, layOutLines, layOutText} from '../textLayout';
import {formatCheckDate, type CheckValues} from './checkContent';
import type {CheckFields} from './checkFields';

const FILLER = '*';
const FILLER_GAP = 3;

/** Asterisks before the figures and after the words leave no room to raise the amount. */
function layOutAmount(
  fonts: PrintFonts,
  amount: Cents,
  fields: CheckFields,
): TextElement[] {
  const figures = layOutText(
    fonts,
    `${FILLER}${FILLER}${formatAmount(amount)}`,
    fields.amount,
  );
  const words = layOutText(
    fonts,
    formatAmountInWords(amount),
    fields.amountInWords,
  );
  const filler = words.slice(-1).flatMap(lastLine => {
    const x = getTextEnd(fonts, lastLine) + FILLER_GAP;
    const freeWidth = fields.amountInWords.x + fields.amountInWords.width - x;
    const fillerCount = Math.floor(
      freeWidth / measureText(fonts.regular, FILLER, lastLine.size),
    );
    return fillerCount > 0
      ? {...lastLine, x, text: FILLER.repeat(fillerCount)}
      : [];
  });
  return [...figures, ...words, ...filler];
}

function layOutPayeeAddress(
  fonts: PrintFonts,
  {payee, payeeAddress}: CheckValues,
  {payeeAddress: field}: CheckFields,
): TextElement[] {
  if (payeeAddress.length === 0) {
    return [];
  }
  // The payee line has the whole name, so it may be cut here. The address may not.
  return [
    ...layOutText(fonts, payee, {...field, isTruncatable: true}),
    ...layOutLines(fonts, payeeAddress, {
      ...field,
      y: field.y + field.size * LINE_HEIGHT,
    }),
  ];
}

export function layOutCheckValues(
  fonts: PrintFonts,
  values: CheckValues,
  fields: CheckFields,
): TextElement[] {
  return [
    ...layOutText(fonts, formatCheckDate(values.date), fields.date),
    ...layOutText(fonts, values.payee, fields.payee),
    ...(values.amount === null
      ? []
      : layOutAmount(fonts, values.amount, fields)),
    ...layOutPayeeAddress(fonts, values, fields),
    ...layOutText(fonts, values.memo, fields.memo),
  ];
}
