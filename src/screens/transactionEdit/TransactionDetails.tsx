import {useTranslation} from 'react-i18next';
import {AmountText} from '../../components/AmountText';
import {AppButton} from '../../components/AppButton';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {CategoryIcon} from '../../components/CategoryIcon';
import {Columns} from '../../components/Columns';
import {FieldRow} from '../../components/form/FieldRow';
import {ListRow} from '../../components/ListRow';
import {Notice} from '../../components/Notice';
import {LiveCheck} from '../../components/printing/LiveCheck';
import {Screen} from '../../components/Screen';
import {Section} from '../../components/Section';
import {useScreenHeader} from '../../components/useScreenHeader';
import {formatAmountInWords} from '../../domain/amountInWords';
import {formatDate, getLocalDate} from '../../domain/dates';
import type {Account, Transaction} from '../../domain/records';
import {useAppNavigation} from '../../navigation/routes';
import {useCategoryLookup} from '../../store/useCategoryLookup';
import {TransactionActionsSection} from './TransactionActionsSection';
import {getTransactionTitle} from './transactionTitle';
import {useSaveFavorite} from './useSaveFavorite';

/** The read-only view of a printed or void transaction. */
export function TransactionDetails({
  transaction,
  account,
}: {
  transaction: Transaction;
  account: Account;
}) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const categories = useCategoryLookup();
  const saveAsFavorite = useSaveFavorite(transaction.accountId);
  const {id, kind, state, amount, printedAt, splits} = transaction;
  useScreenHeader({title: getTransactionTitle(transaction)});

  const details = [
    {
      icon: 'person-outline',
      label: t(`transactions.payees.${kind}`),
      text: transaction.payee,
    },
    {
      icon: 'event',
      label: t('transactions.date'),
      text: formatDate(transaction.date, 'ddd, MMM D, YYYY'),
    },
    {icon: 'notes', label: t('transactions.memo'), text: transaction.memo},
    {
      icon: 'mail-outline',
      label: t('transactions.payeeAddress'),
      text: transaction.payeeAddress.join('\n'),
    },
  ] as const;
  const footer = state === 'printed' && (
    <AppButton
      variant="secondary"
      icon="print"
      title={t('transactions.printAgain')}
      onPress={() => navigation.navigate('PrintChecks', {transactionIds: [id]})}
    />
  );
  return (
    <Screen isWide footer={footer}>
      <Columns
        left={
          <>
            {state === 'void' || printedAt === null ? (
              <Notice
                tone="danger"
                icon="block"
                message={t('transactions.voidNotice')}
              />
            ) : (
              <Notice
                icon="lock-outline"
                message={t('transactions.printedNotice', {
                  date: formatDate(getLocalDate(new Date(printedAt))),
                })}
              />
            )}
            <Card>
              <AmountText
                amount={amount}
                variant="display"
                align="center"
                color={state === 'void' ? 'secondaryText' : 'text'}
              />
              <AppText variant="label" color="secondaryText" align="center">
                {formatAmountInWords(amount)}
              </AppText>
            </Card>
            <Section>
              {details
                .filter(({text}) => text !== '')
                .map(({icon, label, text}) => (
                  <FieldRow key={label} icon={icon} label={label}>
                    <AppText>{text}</AppText>
                  </FieldRow>
                ))}
            </Section>
          </>
        }
        right={
          <>
            {state !== 'void' && (
              <LiveCheck account={account} check={transaction} />
            )}
            {splits.length > 0 && (
              <Section>
                {splits.map(split => (
                  <ListRow
                    key={split.id}
                    leading={
                      <CategoryIcon
                        category={categories.get(split.categoryId)}
                      />
                    }
                    title={
                      categories.get(split.categoryId)?.name ??
                      t('common.uncategorized')
                    }
                    trailing={<AmountText amount={split.amount} />}
                  />
                ))}
              </Section>
            )}
            <TransactionActionsSection
              transaction={transaction}
              onSaveFavorite={() => saveAsFavorite(transaction)}
              onRemoved={navigation.goBack}
            />
          </>
        }
      />
    </Screen>
  );
}
