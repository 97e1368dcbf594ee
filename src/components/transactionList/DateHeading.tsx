import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {formatDate, parseIsoDate} from '../../domain/dates';
import type {IsoDate} from '../../domain/records';
import {spacing} from '../../theme/tokens';
import {AppText} from '../AppText';
import {useToday} from '../useToday';

export function DateHeading({date}: {date: IsoDate}) {
  const {t} = useTranslation();
  const daysAgo = parseIsoDate(useToday()).diff(parseIsoDate(date), 'day');
  const relativeNames = [
    t('register.dates.today'),
    t('register.dates.yesterday'),
  ];
  return (
    <AppText
      variant="label"
      weight="medium"
      color="secondaryText"
      role="heading"
      style={styles.heading}>
      {relativeNames[daysAgo] ?? formatDate(date, 'ddd, MMM D, YYYY')}
    </AppText>
  );
}

const styles = StyleSheet.create({
  heading: {
    paddingTop: spacing.lg,
    paddingBottom: spacing.sm,
    paddingHorizontal: spacing.xs,
  },
});
