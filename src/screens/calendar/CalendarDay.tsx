import {makeStyles} from '@rneui/themed';
import {createContext, useContext} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {DateData} from 'react-native-calendars';
import {AppText} from '../../components/AppText';
import {Touchable} from '../../components/Touchable';
import {formatCompactAmount} from '../../domain/compactAmounts';
import {formatDate} from '../../domain/dates';
import {formatCurrency} from '../../domain/money';
import type {IsoDate} from '../../domain/records';
import type {DailyFlow} from '../../services/reports';
import {radius, sizes} from '../../theme/tokens';

interface CalendarState {
  flows: readonly DailyFlow[];
  today: IsoDate;
  selectedDate: IsoDate;
  selectDate(date: IsoDate): void;
}

/** The calendar creates its day components itself, so their data arrives by context. */
export const CalendarStateContext = createContext<CalendarState | null>(null);

const AMOUNT_LINES = [
  {direction: 'income', sign: '+', color: 'moneyIn'},
  {direction: 'expense', sign: '−', color: 'moneyOut'},
] as const;

/** Its text keeps its size, because seven days must fit a row; the day's heading has the exact amounts in scaled text. */
export function CalendarDay({date: day}: {date?: DateData}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const state = useContext(CalendarStateContext);
  if (!day || !state) {
    return null;
  }
  const date = day.dateString;
  const flow = state.flows.find(candidate => candidate.date === date);
  const isSelected = date === state.selectedDate;
  const isToday = date === state.today;
  const dateLabel = formatDate(date, 'dddd, MMMM D');
  const restingColor = isToday ? 'accent' : 'text';
  return (
    <Touchable
      aria-label={
        flow
          ? t('calendar.daySummary', {
              date: dateLabel,
              income: formatCurrency(flow.income),
              expense: formatCurrency(flow.expense),
            })
          : dateLabel
      }
      aria-selected={isSelected}
      onPress={() => state.selectDate(date)}
      style={styles.day}>
      <View
        style={[
          styles.number,
          isToday && styles.today,
          isSelected && styles.selected,
        ]}>
        <AppText
          variant="label"
          weight={isSelected || isToday ? 'bold' : 'regular'}
          color={isSelected ? 'onPrimary' : restingColor}
          allowFontScaling={false}>
          {day.day}
        </AppText>
      </View>
      {flow &&
        AMOUNT_LINES.filter(({direction}) => flow[direction] > 0).map(
          ({direction, sign, color}) => (
            <AppText
              key={direction}
              variant="caption"
              color={color}
              allowFontScaling={false}
              style={styles.amount}>
              {sign + formatCompactAmount(flow[direction])}
            </AppText>
          ),
        )}
    </Touchable>
  );
}

const NUMBER_DIAMETER = 26;
const AMOUNT_LINE_HEIGHT = 14;

const useStyles = makeStyles(({colors}) => ({
  day: {
    alignSelf: 'stretch',
    alignItems: 'center',
    // A second amount extends into the margin that the calendar leaves between weeks.
    height: sizes.touchTarget,
  },
  number: {
    width: NUMBER_DIAMETER,
    height: NUMBER_DIAMETER,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  today: {backgroundColor: colors.accentTint},
  selected: {backgroundColor: colors.primary},
  amount: {lineHeight: AMOUNT_LINE_HEIGHT},
}));
