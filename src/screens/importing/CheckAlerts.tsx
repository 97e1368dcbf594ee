import {useTranslation} from 'react-i18next';
import {Notice} from '../../components/Notice';
import {formatDate} from '../../domain/dates';
import {formatCurrency} from '../../domain/money';
import type {CheckAlert} from '../../importing/planImport';
import {getCountOptions, joinDetails} from './importTexts';

const MAX_DETAILED_COUNT = 3;
const MAX_LISTED_COUNT = 30;

export function getAlertValues({checkNo, entry, row}: CheckAlert) {
  return {
    checkNo,
    payee: entry.payee || `#${checkNo}`,
    writtenAmount: formatCurrency(entry.amount),
    paidAmount: formatCurrency(-row.amount),
    date: formatDate(row.date),
  };
}

/** The checks that the bank paid in a way that the register contradicts. */
export function CheckAlerts({alerts}: {alerts: readonly CheckAlert[]}) {
  const {t} = useTranslation();
  const otherAlerts = alerts.slice(MAX_DETAILED_COUNT);
  const otherNumbers = otherAlerts
    .slice(0, MAX_LISTED_COUNT)
    .map(({checkNo}) => `#${checkNo}`);
  return (
    <>
      {alerts.slice(0, MAX_DETAILED_COUNT).map((alert, index) => (
        <Notice
          key={index}
          tone="danger"
          icon="report"
          title={t(
            `importing.alerts.${alert.type}.title`,
            getAlertValues(alert),
          )}
          message={t(
            `importing.alerts.${alert.type}.message`,
            getAlertValues(alert),
          )}
        />
      ))}
      {otherAlerts.length > 0 && (
        <Notice
          tone="danger"
          icon="report"
          title={t(
            'importing.alerts.others',
            getCountOptions(otherAlerts.length),
          )}
          message={joinDetails([
            ...otherNumbers,
            otherAlerts.length > MAX_LISTED_COUNT && '…',
          ])}
        />
      )}
    </>
  );
}
