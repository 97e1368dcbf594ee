import {useTranslation} from 'react-i18next';
import {Notice} from '../../components/Notice';
import {formatCurrency} from '../../domain/money';
import {MAX_MICR_AMOUNT} from '../../printing/micrLine';
import type {CheckWarning} from '../../services/printing/checkWarnings';
import {getCheckNoParameters} from './checkNoParameters';

export function CheckWarningNotice({warning}: {warning: CheckWarning}) {
  const {t} = useTranslation();
  return warning.type === 'overdraft' ? (
    <Notice
      tone="warning"
      title={t('printing.warnings.overdraftTitle')}
      message={t('printing.warnings.overdraft', {
        shortfall: formatCurrency(-warning.balance),
      })}
    />
  ) : (
    <Notice
      tone="warning"
      message={t(`printing.warnings.${warning.type}`, {
        ...getCheckNoParameters(warning.checkNos),
        limit: formatCurrency(MAX_MICR_AMOUNT),
      })}
    />
  );
}
