import {makeStyles} from '@rneui/themed';
import {radius, sizes, spacing} from '../theme/tokens';
import {Icon} from './Icon';
import {Touchable} from './Touchable';

/** The bottom padding that keeps a list's last row clear of the button. */
export const FLOATING_BUTTON_CLEARANCE = sizes.floatingButton + 2 * spacing.lg;

/** The "+" button in the bottom right corner of its parent. */
export function FloatingButton({
  label,
  onPress,
}: {
  label: string;
  onPress(): void;
}) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      style={styles.button}>
      <Icon name="add" color="onPrimary" />
    </Touchable>
  );
}

const useStyles = makeStyles(({colors}) => ({
  button: {
    position: 'absolute',
    right: spacing.lg,
    bottom: spacing.lg,
    width: sizes.floatingButton,
    height: sizes.floatingButton,
    borderRadius: radius.sheet,
    backgroundColor: colors.primary,
    alignItems: 'center',
    justifyContent: 'center',
    boxShadow: `0 4px 12px ${colors.shadow}`,
  },
}));
