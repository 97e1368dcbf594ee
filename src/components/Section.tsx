import {Divider, makeStyles} from '@rneui/themed';
import {Children, type ReactNode} from 'react';
import {View} from 'react-native';
import {radius, spacing} from '../theme/tokens';
import {AppText} from './AppText';

interface Props {
  title?: string;
  footer?: string;
  /** Each child is one row. */
  children: ReactNode;
}

/** A card of rows with dividers between them, under an optional heading. */
export function Section({title, footer, children}: Props) {
  const styles = useStyles();
  const rows = Children.toArray(children);
  return (
    <View style={styles.section}>
      {title !== undefined && (
        <AppText
          variant="label"
          weight="medium"
          color="secondaryText"
          role="heading"
          style={styles.caption}>
          {title}
        </AppText>
      )}
      <View style={styles.card}>
        {Children.map(rows, (row, index) => (
          <>
            {index > 0 && <Divider width={1} style={styles.divider} />}
            {row}
          </>
        ))}
      </View>
      {footer !== undefined && (
        <AppText variant="caption" color="secondaryText" style={styles.caption}>
          {footer}
        </AppText>
      )}
    </View>
  );
}

const useStyles = makeStyles(({colors}) => ({
  section: {gap: spacing.sm},
  caption: {paddingHorizontal: spacing.xs},
  card: {
    backgroundColor: colors.card,
    borderRadius: radius.card,
    overflow: 'hidden',
  },
  divider: {marginLeft: spacing.lg},
}));
