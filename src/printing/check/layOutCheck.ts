import {i18n} from '../../locales/i18n';
import {fitImage, markAsStock, printOrMarkAsStock} from '../elements';
import {
  findCheckMicrLine,
  getCheckMicrLine,
  layOutMicrLine,
  type MicrLine,
} from '../micrLine';
import type {PageElement, PrintItem} from '../page';
import {getStockGeometry} from '../stockGeometry';
import {layOutText} from '../textLayout';
import type {CheckTemplate, CheckValues} from './checkContent';
import {getCheckFields, type CheckFields} from './checkFields';
import {layOutCheckForm} from './checkForm';
import {layOutCheckValues} from './checkValues';
import {layOutStubForms, layOutStubNumbers, layOutStubValues} from './stubs';

export interface CheckContent extends CheckValues {
  checkNo: number;
}

export interface DraftCheckContent extends CheckValues {
  checkNo: number | null;
}

const COPY_MARK_SIZE = 28;
const NOT_NEGOTIABLE_SIZE = 8;

function layOutNumbers(
  template: CheckTemplate,
  fields: CheckFields,
  checkNo: number | null,
  micrLine: MicrLine | null,
): PageElement[] {
  if (checkNo === null) {
    return [];
  }
  return [
    ...layOutText(template.fonts, String(checkNo), fields.checkNo),
    ...(micrLine
      ? [layOutMicrLine(micrLine, getStockGeometry(template.account).itemSize)]
      : []),
    ...layOutStubNumbers(template, checkNo),
  ];
}

function layOutSignedCheck(
  template: CheckTemplate,
  check: DraftCheckContent,
  micrLine: MicrLine | null,
): PrintItem {
  const {fonts, account, images} = template;
  const fields = getCheckFields(account);
  const form = layOutCheckForm(template, fields);
  const isBlankStock = account.format === 'standard';
  return [
    ...printOrMarkAsStock(form.artwork, isBlankStock),
    ...form.logos,
    ...(images.signature
      ? [fitImage(images.signature, fields.signature, 'center')]
      : []),
    ...printOrMarkAsStock(form.rules, account.format !== 'preprintedLined'),
    ...layOutCheckValues(fonts, check, fields),
    ...printOrMarkAsStock(
      [
        ...layOutNumbers(template, fields, check.checkNo, micrLine),
        ...layOutStubForms(template),
      ],
      isBlankStock,
    ),
    ...layOutStubValues(template, check),
  ];
}

/** Like `layOutCheck`, but it omits a MICR line that cannot be set. For a check that is still being typed. */
export function layOutDraftCheck(
  template: CheckTemplate,
  check: DraftCheckContent,
): PrintItem {
  const {account} = template;
  // Pre-printed personal stock has the number last.
  const micrOrder =
    account.format === 'standard' ? account.micrOrder : 'serialLast';
  return layOutSignedCheck(
    template,
    check,
    check.checkNo === null
      ? null
      : findCheckMicrLine({...account, micrOrder}, check.checkNo),
  );
}

/** Throws if the MICR line cannot be set. Pre-printed stock has its own, so there it never throws. */
export function layOutCheck(
  template: CheckTemplate,
  check: CheckContent,
): PrintItem {
  return template.account.format === 'standard'
    ? layOutSignedCheck(
        template,
        check,
        getCheckMicrLine(template.account, check.checkNo),
      )
    : layOutDraftCheck(template, check);
}

/** The owner's record on plain paper: the whole check with no MICR line, and COPY where the signature would be. */
export function layOutCheckCopy(
  template: CheckTemplate,
  check: CheckContent,
): PrintItem {
  const {fonts, account} = template;
  const fields = getCheckFields({size: account.size, format: 'standard'});
  const form = layOutCheckForm(template, fields);
  const {x, y, width, height} = fields.signature;
  const markField = {x, width, font: 'bold', align: 'center'} as const;
  return [
    ...form.artwork,
    ...form.logos,
    ...form.rules,
    ...layOutText(fonts, i18n.t('printing.face.copy'), {
      ...markField,
      y: y + height - 17,
      size: COPY_MARK_SIZE,
    }),
    ...layOutText(fonts, i18n.t('printing.face.notNegotiable'), {
      ...markField,
      y: y + height - 3,
      size: NOT_NEGOTIABLE_SIZE,
    }),
    ...layOutCheckValues(fonts, check, fields),
    ...layOutNumbers(template, fields, check.checkNo, null),
    ...layOutStubForms(template),
    ...layOutStubValues(template, check),
  ];
}

/**
 * Returns a check to fill in by hand for each of `checkNos`. The number and MICR line print whatever the account's
 * format, and the empty form unless `hasPreprintedForm`. Throws if a MICR line cannot be set.
 */
export function layOutBlankChecks(
  template: CheckTemplate,
  checkNos: readonly number[],
  {hasPreprintedForm}: {hasPreprintedForm: boolean},
): PrintItem[] {
  const fields = getCheckFields({
    size: template.account.size,
    format: 'standard',
  });
  const {artwork, logos, rules} = layOutCheckForm(template, fields);
  const form = [...artwork, ...logos, ...rules, ...layOutStubForms(template)];
  const sharedElements = hasPreprintedForm ? markAsStock(form) : form;
  return checkNos.map(checkNo =>
    sharedElements.concat(
      layOutNumbers(
        template,
        fields,
        checkNo,
        getCheckMicrLine(template.account, checkNo),
      ),
    ),
  );
}
