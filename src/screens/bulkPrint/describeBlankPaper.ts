import {describeCheckPaper} from '../../components/printing/describeCheckPaper';
import type {Account} from '../../domain/records';
import type {BlankJobFields} from '../../domain/schemas/blankJobSchema';
import {i18n} from '../../locales/i18n';
import {getSlipPaper} from '../../printing/depositSlip/slipPaper';

export type BlankPaperOptions = Pick<
  BlankJobFields,
  'kind' | 'slipSize' | 'hasPreprintedForm'
>;

export function describeBlankPaper(
  account: Account,
  {kind, slipSize, hasPreprintedForm}: BlankPaperOptions,
): string {
  if (hasPreprintedForm) {
    return i18n.t('printing.paper.description', {
      stock: i18n.t('bulkPrint.formPaper'),
      size: i18n.t(
        `printing.paper.${kind === 'checks' ? account.size : slipSize}`,
      ),
      perPage:
        kind === 'checks'
          ? account.perPage
          : getSlipPaper(slipSize).geometry.slots.length,
    });
  }
  return kind === 'checks'
    ? describeCheckPaper({...account, format: 'standard'})
    : i18n.t(`depositSlips.papers.${slipSize}`);
}
