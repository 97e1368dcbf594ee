import {useTheme} from '@rneui/themed';
import {useTranslation} from 'react-i18next';
import {Calendar, type CalendarProps} from 'react-native-calendars';
import {fontSize} from '../theme/tokens';
import {Icon} from './Icon';

function renderArrow(direction: 'left' | 'right') {
  return <Icon name={`chevron-${direction}`} />;
}

/** react-native-calendars in the app's theme. */
export function MonthCalendar(props: CalendarProps) {
  const {t} = useTranslation();
  const {colors, mode} = useTheme().theme;
  return (
    <Calendar
      // The calendar reads its theme only when it mounts.
      key={mode}
      renderArrow={renderArrow}
      accessibilityLabel={t('common.calendar')}
      theme={{
        calendarBackground: colors.card,
        monthTextColor: colors.text,
        textSectionTitleColor: colors.secondaryText,
        dayTextColor: colors.text,
        textDisabledColor: colors.outline,
        todayTextColor: colors.accent,
        selectedDayBackgroundColor: colors.primary,
        selectedDayTextColor: colors.onPrimary,
        textMonthFontSize: fontSize.heading,
        textMonthFontWeight: '500',
        textDayFontWeight: '400',
      }}
      {...props}
    />
  );
}
