import {useTranslation} from 'react-i18next';
import {useDialogs} from '../../components/dialogs/useDialogs';
import {IconButton} from '../../components/IconButton';
import {showToast} from '../../components/Toast';
import {useAction} from '../../components/useAction';
import {formatDate} from '../../domain/dates';
import {formatCurrency} from '../../domain/money';
import type {Transaction} from '../../domain/records';
import {useAppNavigation} from '../../navigation/routes';
import {setPrintQueued} from '../../services/transactions';
import {CheckboxRow} from './CheckboxRow';

interface Props {
  check: Transaction;
  isSelected: boolean;
  onToggle(): void;
}

export function WaitingCheckRow({check, isSelected, onToggle}: Props) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const dialogs = useDialogs();
  const {id, accountId, payee, amount} = check;
  const checkNo = check.checkNo ?? '—';

  const [requeueCheck] = useAction(context =>
    setPrintQueued(context, id, true),
  );
  const [markHandwritten] = useAction(async context => {
    await setPrintQueued(context, id, false);
    showToast(t('printTab.waiting.handwrittenDone', {checkNo}), 'success', {
      label: t('common.undo'),
      onPress: requeueCheck,
    });
  });

  const showOptions = () =>
    dialogs.showMenu(t('printing.jobName_one', {first: checkNo}), [
      {
        icon: 'edit',
        title: t('printTab.waiting.edit'),
        onPress: () =>
          navigation.navigate('TransactionEdit', {
            accountId,
            transactionId: id,
          }),
      },
      {
        icon: 'draw',
        title: t('printTab.waiting.handwritten'),
        subtitle: t('printTab.waiting.handwrittenHint'),
        onPress: markHandwritten,
      },
    ]);

  return (
    <CheckboxRow
      label={t('printTab.waiting.checkLabel', {
        checkNo,
        payee,
        amount: formatCurrency(amount),
      })}
      title={payee}
      subtitle={t('printTab.waiting.checkDetails', {
        checkNo,
        date: formatDate(check.date, 'MMM D'),
      })}
      amount={amount}
      isChecked={isSelected}
      onToggle={onToggle}
      trailing={
        <IconButton
          icon="more-vert"
          color="secondaryText"
          label={t('printTab.waiting.options', {checkNo})}
          onPress={showOptions}
        />
      }
    />
  );
}
