import {useTranslation} from 'react-i18next';
import {TRANSACTION_KINDS} from '../../domain/records';
import {SegmentedField} from '../form/SegmentedField';

export function KindField() {
  const {t} = useTranslation();
  const options = TRANSACTION_KINDS.map(value => ({
    value,
    label: t(`transactions.kinds.${value}`),
  }));
  return (
    <SegmentedField
      name="kind"
      label={t('transactions.kind')}
      options={options}
    />
  );
}
