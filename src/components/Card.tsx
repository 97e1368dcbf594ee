import {makeStyles} from '@rneui/themed';
import type {ReactNode} from 'react';
import {View, type StyleProp, type ViewStyle} from 'react-native';
import {radius, spacing} from '../theme/tokens';
import {AppText} from './AppText';

interface Props {
  title?: string;
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** A padded card for free-form content. For rows, use `Section`. */
export function Card({title, children, style}: Props) {
  const styles = useStyles();
  return (
    <View style={[styles.card, style]}>
      {title !== undefined && (
        <AppText variant="heading" role="heading">
          {title}
        </AppText>
      )}
      {children}
    </View>
  );
}

const useStyles = makeStyles(({colors}) => ({
  card: {
    backgroundColor: colors.card,
    borderRadius: radius.card,
    padding: spacing.lg,
    gap: spacing.md,
  },
}));
