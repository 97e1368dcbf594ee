import {getAccountNoSuffix} from '../../domain/accountRules';
import {formatAmount} from '../../domain/money';
import {i18n} from '../../locales/i18n';
import {formatCheckDate, type CheckTemplate} from '../check/checkContent';
import type {PageElement} from '../page';
import {layOutText} from '../textLayout';
import type {SlipRow} from './slipFields';
import type {SlipContent} from './slipParts';
import {layOutRowDescription, layOutRowForm, layOutRowValue} from './slipRows';

const HEADING = {x: 54, y: 300, width: 504, size: 13, font: 'bold'} as const;
const SUBHEADING = {...HEADING, y: 316, size: 9, font: 'regular'} as const;
const FIRST_ROW: SlipRow = {
  x: 54,
  y: 328,
  width: 504,
  height: 18,
  captionWidth: 40,
  valueWidth: 90,
};

/** The owner's record, on the part of deposit-slip stock below the slip. It has the descriptions that the slip lacks. */
export function layOutSlipSummary(
  {fonts, account}: CheckTemplate,
  {date, cash, items, total}: SlipContent,
): PageElement[] {
  const lines = [
    ...(cash > 0
      ? [{caption: i18n.t('depositSlips.face.cash'), label: '', amount: cash}]
      : []),
    ...items.map((item, index) => ({...item, caption: String(index + 1)})),
    {caption: i18n.t('depositSlips.face.total'), label: '', amount: total},
  ];
  const subheading = i18n.t('depositSlips.face.summaryDetails', {
    date: formatCheckDate(date),
    suffix: getAccountNoSuffix(account),
  });
  return [
    ...layOutText(fonts, i18n.t('depositSlips.face.summary'), HEADING),
    ...layOutText(fonts, subheading, SUBHEADING),
    ...lines.flatMap(({caption, label, amount}, index) => {
      const row = {...FIRST_ROW, y: FIRST_ROW.y + index * FIRST_ROW.height};
      const font = index === lines.length - 1 ? 'bold' : 'regular';
      return [
        ...layOutRowForm(fonts, row, caption),
        ...layOutRowDescription(fonts, row, label),
        ...layOutRowValue(fonts, row, formatAmount(amount), font),
      ];
    }),
  ];
}
