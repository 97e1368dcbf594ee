import {formatAmount, formatCurrency} from '../../domain/money';
import type {CheckSize} from '../../domain/records';
import {i18n} from '../../locales/i18n';
import {formatCheckDate, type CheckTemplate} from '../check/checkContent';
import {fitImage, markAsStock, printOrMarkAsStock} from '../elements';
import type {PrintFonts} from '../fonts';
import {getDepositMicrLine, layOutMicrLine} from '../micrLine';
import type {PageElement, PrintItem} from '../page';
import {layOutText} from '../textLayout';
import {SLIP_FIELDS, type SlipFields} from './slipFields';
import {layOutCutLines, layOutSlipForm} from './slipForm';
import {getSlipPaper, type SlipFormat} from './slipPaper';
import {splitDeposit, type SlipContent} from './slipParts';
import {layOutRowDescription, layOutRowValue} from './slipRows';
import {layOutSlipSummary} from './slipSummary';

function layOutSlipValues(
  fonts: PrintFonts,
  {date, cash, items, total}: SlipContent,
  fields: SlipFields,
): PageElement[] {
  return [
    ...layOutText(fonts, formatCheckDate(date), fields.date),
    ...layOutRowValue(fonts, fields.cash, cash > 0 ? formatAmount(cash) : ''),
    ...fields.checks.flatMap((row, index) => {
      const item = items[index];
      return item
        ? [
            ...layOutRowDescription(fonts, row, item.label),
            ...layOutRowValue(fonts, row, formatAmount(item.amount)),
          ]
        : [];
    }),
    ...layOutRowValue(fonts, fields.checkCount, String(items.length)),
    ...fields.totals.flatMap(row =>
      layOutRowValue(fonts, row, formatAmount(total), 'bold'),
    ),
  ];
}

/** Returns one item for each slip that the deposit needs. */
export function layOutDepositSlip(
  template: CheckTemplate,
  deposit: SlipContent,
  format: SlipFormat,
): PrintItem[] {
  const {fonts, account, images} = template;
  const fields = SLIP_FIELDS[format];
  const {geometry} = getSlipPaper(format);
  const isBlankPaper = format !== 'preprinted';
  const {logos, artwork} = layOutSlipForm(template, fields);
  const micrLine = layOutMicrLine(
    getDepositMicrLine(account),
    geometry.itemSize,
  );
  const sharedElements = [
    ...printOrMarkAsStock([...artwork, micrLine], isBlankPaper),
    ...logos,
    ...(images.signature ? [fitImage(images.signature, fields.signature)] : []),
  ];
  const parts = splitDeposit(deposit, fields.checks.length);
  return parts.map((part, index) => {
    const note = i18n.t('depositSlips.face.continuation', {
      slipNo: index + 1,
      slipCount: parts.length,
      grandTotal: formatCurrency(deposit.total),
    });
    return [
      ...sharedElements,
      ...layOutSlipValues(fonts, part, fields),
      ...(parts.length > 1 ? layOutText(fonts, note, fields.note) : []),
      ...(isBlankPaper
        ? layOutCutLines(geometry)
        : layOutSlipSummary(template, part)),
    ];
  });
}

/** Returns a slip to fill in by hand for each of `slipNos`: its number, its MICR line, and the form unless `hasPreprintedForm`. */
export function layOutBlankSlips(
  template: CheckTemplate,
  slipNos: readonly number[],
  {size, hasPreprintedForm}: {size: CheckSize; hasPreprintedForm: boolean},
): PrintItem[] {
  const fields = SLIP_FIELDS[size];
  const {geometry} = getSlipPaper(size);
  const {logos, artwork} = layOutSlipForm(template, fields);
  const form = [...artwork, ...logos, ...layOutCutLines(geometry)];
  const sharedElements = [
    ...(hasPreprintedForm ? markAsStock(form) : form),
    layOutMicrLine(getDepositMicrLine(template.account), geometry.itemSize),
  ];
  return slipNos.map(slipNo =>
    sharedElements.concat(
      layOutText(
        template.fonts,
        i18n.t('depositSlips.face.number', {slipNo}),
        fields.note,
      ),
    ),
  );
}
