import {makeStyles} from '@rneui/themed';
import {View} from 'react-native';
import {radius, spacing} from '../theme/tokens';
import {AppText} from './AppText';

/** `fraction` runs from 0 to 1. */
export function ProgressBar({
  label,
  fraction,
}: {
  label: string;
  fraction: number;
}) {
  const styles = useStyles();
  const percent = Math.round(Math.min(Math.max(fraction, 0), 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.container}>
      <AppText variant="label" color="secondaryText">
        {label}
      </AppText>
      <View style={styles.track}>
        <View style={[styles.fill, {width: `${percent}%`}]} />
      </View>
    </View>
  );
}

const useStyles = makeStyles(({colors}) => ({
  container: {gap: spacing.sm},
  track: {
    height: spacing.sm,
    borderRadius: radius.pill,
    backgroundColor: colors.divider,
    overflow: 'hidden',
  },
  fill: {flex: 1, backgroundColor: colors.accent},
}));
