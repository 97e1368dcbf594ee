import {makeStyles} from '@rneui/themed';
import {useEffect, useRef, type ReactNode} from 'react';
import Swipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';
import {sizes} from '../../theme/tokens';
import {AppText} from '../AppText';
import {Icon, type IconName} from '../Icon';
import type {LabeledAction} from '../Notice';
import {Touchable} from '../Touchable';

interface Props {
  /** The row closes when this changes, because the list recycles rows. */
  itemId: string;
  action: (LabeledAction & {icon: IconName}) | null;
  children: ReactNode;
}

/** Reveals a destructive shortcut when the row is swiped left. Screen readers use the item's own screen instead. */
export function SwipeAction({itemId, action, children}: Props) {
  const styles = useStyles();
  const swipeableRef = useRef<SwipeableMethods>(null);
  useEffect(() => swipeableRef.current?.reset(), [itemId]);

  const renderAction = () =>
    action && (
      <Touchable
        aria-hidden
        tabIndex={-1}
        onPress={() => {
          swipeableRef.current?.close();
          action.onPress();
        }}
        style={styles.action}>
        <Icon name={action.icon} color="moneyOut" />
        <AppText variant="caption" weight="medium" color="moneyOut">
          {action.label}
        </AppText>
      </Touchable>
    );
  return (
    <Swipeable
      ref={swipeableRef}
      enabled={action !== null}
      overshootRight={false}
      renderRightActions={renderAction}>
      {children}
    </Swipeable>
  );
}

const useStyles = makeStyles(({colors}) => ({
  action: {
    width: sizes.heroBadge,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.moneyOutTint,
  },
}));
