import {useTranslation} from 'react-i18next';
import {SwitchField} from '../../components/form/SwitchField';
import {Icon} from '../../components/Icon';
import {ListRow} from '../../components/ListRow';
import {formatCurrency} from '../../domain/money';
import {useAppNavigation} from '../../navigation/routes';
import type {DepositSlipSummary} from '../../services/depositSlips';

/** Offers to record the slip, or leads to its deposit once it is recorded. */
export function RegisterDepositRow({summary}: {summary?: DepositSlipSummary}) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  if (!summary?.deposit) {
    return (
      <SwitchField
        name="shouldRecord"
        title={t('depositSlips.register.record')}
        subtitle={t('depositSlips.register.recordHint')}
      />
    );
  }
  const {id, accountId, amount} = summary.deposit;
  const isMatching = amount === summary.slip.total;
  return (
    <ListRow
      leading={
        isMatching ? (
          <Icon name="check-circle" color="moneyIn" />
        ) : (
          <Icon name="warning-amber" color="warning" />
        )
      }
      title={t('depositSlips.register.recorded')}
      subtitle={
        isMatching
          ? t('depositSlips.register.recordedHint')
          : t('depositSlips.register.differs', {amount: formatCurrency(amount)})
      }
      onPress={() =>
        navigation.navigate('TransactionEdit', {accountId, transactionId: id})
      }
    />
  );
}
