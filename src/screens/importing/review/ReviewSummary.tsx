import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AmountText} from '../../../components/AmountText';
import {AppText} from '../../../components/AppText';
import {useDialogs} from '../../../components/dialogs/useDialogs';
import {ListRow} from '../../../components/ListRow';
import {Section} from '../../../components/Section';
import {formatDate} from '../../../domain/dates';
import type {Cents} from '../../../domain/records';
import type {DateOrder, DateReading} from '../../../importing/fileModel';
import {spacing} from '../../../theme/tokens';
import {describeFileRows, getFileAccountName} from '../importTexts';
import type {ImportFlow, ReviewState} from '../useImportFlow';

const DATE_ORDERS: DateOrder[] = ['monthFirst', 'dayFirst'];

function Balances({balance, netAmount}: {balance: Cents; netAmount: Cents}) {
  const {t} = useTranslation();

  return (
    <View style={styles.balances}>
      <View accessible style={styles.balance}>
        <AppText variant="caption" color="secondaryText">
          {t('importing.review.balanceNow')}
        </AppText>
        <AmountText variant="heading" amount={balance} />
      </View>
      <View accessible style={styles.balance}>
        <AppText variant="caption" color="secondaryText" align="right">
          {t('importing.review.balanceAfter')}
        </AppText>
        <AmountText
          variant="heading"
          weight="bold"
          align="right"
          amount={balance + netAmount}
        />
      </View>
    </View>
  );
}

function DateOrderRow({
  reading,
  onChange,
}: {
  reading: DateReading;
  onChange(order: DateOrder): void;
}) {
  const {t} = useTranslation();
  const dialogs = useDialogs();
  const {text, date} = reading.example;

  async function chooseOrder() {
    const order = await dialogs.chooseValue(
      t('importing.dates.title'),
      DATE_ORDERS.map(value => ({
        value,
        title: t(`importing.dates.${value}`),
        subtitle: t(`importing.dates.${value}Hint`),
      })),
      reading.order,
    );
    if (order && order !== reading.order) {
      onChange(order);
    }
  }

  return (
    <ListRow
      icon="event"
      title={t(`importing.dates.${reading.order}`)}
      subtitle={
        date
          ? t('importing.dates.example', {text, date: formatDate(date)})
          : t('importing.dates.invalidExample', {text})
      }
      onPress={chooseOrder}
    />
  );
}

interface Props {
  state: ReviewState;
  flow: ImportFlow;
  balance: Cents;
  netAmount: Cents;
  onEditColumns(): void;
}

/** The file, its effect on the balance, and the choices in how it was read. */
export function ReviewSummary({
  state,
  flow,
  balance,
  netAmount,
  onEditColumns,
}: Props) {
  const {t} = useTranslation();
  const {source, file, fileAccount} = state;
  const rowsText = useMemo(() => describeFileRows(fileAccount), [fileAccount]);
  return (
    <Section>
      <ListRow icon="description" title={source.fileName} subtitle={rowsText} />
      {file.accounts.length > 1 && (
        <ListRow
          icon="account-balance"
          title={t('importing.accounts.chosen')}
          value={getFileAccountName(fileAccount)}
          onPress={() => flow.showState({step: 'accountChoice', source, file})}
        />
      )}
      {file.dateReading && (
        <DateOrderRow
          reading={file.dateReading}
          onChange={dateOrder => flow.changeSettings(state, {dateOrder})}
        />
      )}
      {file.csvLayout && (
        <ListRow
          icon="view-column"
          title={t('importing.columns.change')}
          onPress={onEditColumns}
        />
      )}
      <Balances balance={balance} netAmount={netAmount} />
    </Section>
  );
}

const styles = StyleSheet.create({
  balances: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  balance: {flexGrow: 1, maxWidth: '100%'},
});
