import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ISO_DATE_FORMAT, parseIsoDate} from '../../domain/dates';
import type {IsoDate} from '../../domain/records';
import {AppButton} from '../AppButton';
import {ButtonRow} from '../ButtonRow';
import {MonthCalendar} from '../MonthCalendar';
import {useToday} from '../useToday';

export function DatePickerContent({
  selectedDate,
  onPick,
}: {
  selectedDate: IsoDate;
  onPick(date: IsoDate): void;
}) {
  const {t} = useTranslation();
  const today = useToday();
  const [visibleDate, setVisibleDate] = useState(selectedDate);
  const showYear = (offset: number) =>
    setVisibleDate(
      parseIsoDate(visibleDate).add(offset, 'year').format(ISO_DATE_FORMAT),
    );
  const visibleYear = parseIsoDate(visibleDate).year();
  return (
    <>
      <MonthCalendar
        initialDate={visibleDate}
        showSixWeeks
        enableSwipeMonths
        markedDates={{[selectedDate]: {selected: true}}}
        onMonthChange={month => setVisibleDate(month.dateString)}
        onDayPress={day => onPick(day.dateString)}
      />
      <ButtonRow>
        <AppButton
          variant="text"
          title={`‹ ${visibleYear - 1}`}
          onPress={() => showYear(-1)}
        />
        <AppButton
          variant="secondary"
          title={t('common.today')}
          onPress={() => onPick(today)}
        />
        <AppButton
          variant="text"
          title={`${visibleYear + 1} ›`}
          onPress={() => showYear(1)}
        />
      </ButtonRow>
    </>
  );
}
