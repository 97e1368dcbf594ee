import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {DateData} from 'react-native-calendars';
import {Card} from '../../components/Card';
import {FloatingButton} from '../../components/FloatingButton';
import {MonthCalendar} from '../../components/MonthCalendar';
import {Notice} from '../../components/Notice';
import {ErrorState} from '../../components/QueryView';
import {TransactionList} from '../../components/transactionList/TransactionList';
import {useToday} from '../../components/useToday';
import {getPeriod, getPeriodRange} from '../../domain/dateRanges';
import {useAppNavigation} from '../../navigation/routes';
import {useDailyFlowsQuery} from '../../store/ledgerToolsApi';
import {spacing} from '../../theme/tokens';
import {CalendarDay, CalendarStateContext} from './CalendarDay';
import {DayHeading} from './DayHeading';

/** A month with each day's money in and out, over the selected day's transactions. It fills a `ScreenFrame`. */
export function RegisterCalendar({accountId}: {accountId: string}) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const today = useToday();
  const [selectedDate, selectDate] = useState(today);
  const month = getPeriod(selectedDate, 'month');
  const query = useDailyFlowsQuery({accountId, month});
  const flows = query.currentData ?? [];

  function showMonth({dateString}: DateData) {
    const nextMonth = getPeriod(dateString, 'month');
    if (nextMonth !== month) {
      selectDate(
        today.startsWith(nextMonth)
          ? today
          : getPeriodRange(nextMonth).startDate,
      );
    }
  }

  if (query.error) {
    return <ErrorState message={query.error.message} onRetry={query.refetch} />;
  }
  const header = (
    <>
      <Card style={styles.card}>
        <CalendarStateContext value={{flows, today, selectedDate, selectDate}}>
          <MonthCalendar
            initialDate={selectedDate}
            hideExtraDays
            dayComponent={CalendarDay}
            onMonthChange={showMonth}
          />
        </CalendarStateContext>
      </Card>
      <DayHeading
        date={selectedDate}
        flow={flows.find(({date}) => date === selectedDate)}
        onChangeDate={selectDate}
      />
    </>
  );
  return (
    <>
      <TransactionList
        filter={{accountId, startDate: selectedDate, endDate: selectedDate}}
        header={header}
        hasDateHeadings={false}
        emptyState={
          <Notice
            tone="neutral"
            icon="event-available"
            message={t('calendar.noEntries')}
          />
        }
      />
      <FloatingButton
        label={t('register.add')}
        onPress={() =>
          navigation.navigate('TransactionEdit', {
            accountId,
            date: selectedDate,
          })
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  card: {
    paddingHorizontal: 0,
    paddingTop: 0,
    paddingBottom: spacing.sm,
    overflow: 'hidden',
  },
});
