import {makeStyles} from '@rneui/themed';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {radius, spacing} from '../../../theme/tokens';
import type {FieldDifference} from './recordDifferences';

export function DifferenceTable({
  differences,
  losingHeading,
}: {
  differences: FieldDifference[];
  losingHeading: string;
}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const currentHeading = t('sync.review.current');
  return (
    <View style={styles.table}>
      <View aria-hidden style={styles.row}>
        {['', currentHeading, losingHeading].map(heading => (
          <AppText
            key={heading}
            variant="caption"
            color="secondaryText"
            style={styles.cell}>
            {heading}
          </AppText>
        ))}
      </View>
      {differences.map(({label, currentText, losingText}) => (
        <View
          key={label}
          accessible
          aria-label={`${label}. ${currentHeading}: ${currentText}. ${losingHeading}: ${losingText}.`}
          style={styles.row}>
          <AppText variant="label" color="secondaryText" style={styles.cell}>
            {label}
          </AppText>
          <AppText variant="label" weight="medium" style={styles.cell}>
            {currentText}
          </AppText>
          <AppText variant="label" style={styles.cell}>
            {losingText}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const useStyles = makeStyles(({colors}) => ({
  table: {
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radius.control,
    backgroundColor: colors.inset,
  },
  row: {flexDirection: 'row', gap: spacing.sm},
  cell: {flex: 1},
}));
