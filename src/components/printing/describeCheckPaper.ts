import type {Account} from '../../domain/records';
import {i18n} from '../../locales/i18n';

/** Returns, for example, "Blank check paper, business size, 3 per page". */
export function describeCheckPaper({
  format,
  size,
  perPage,
}: Pick<Account, 'format' | 'size' | 'perPage'>): string {
  return i18n.t('printing.paper.description', {
    stock: i18n.t(
      format === 'standard'
        ? 'printing.paper.blank'
        : 'printing.paper.preprinted',
    ),
    size: i18n.t(`printing.paper.${size}`),
    perPage,
  });
}
