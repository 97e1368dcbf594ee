import {makeStyles} from '@rneui/themed';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {SheetFeed} from '../../printing/pagination';
import {sizes, spacing} from '../../theme/tokens';
import {AppText} from '../AppText';
import {Touchable} from '../Touchable';

const SLOT_NAMES = ['top', 'middle', 'bottom'] as const;
const SHEET_WIDTH = 116;
const SLOT_RADIUS = 4;

interface Props {
  feed: SheetFeed;
  /** How many slots of the first sheet the job fills. */
  filledSlotCount: number;
  onChange(startSlotIndex: number): void;
}

/** A small sheet of three slots. Tapping one starts the job there. */
export function SlotPicker({
  feed: {startSlotIndex, isTorn},
  filledSlotCount,
  onChange,
}: Props) {
  const {t} = useTranslation();
  const styles = useStyles();
  return (
    <View
      role="radiogroup"
      aria-label={t('printing.paper.slots')}
      style={styles.sheet}>
      {SLOT_NAMES.map((name, index) => {
        const isUsed = index < startSlotIndex;
        const isStart = index === startSlotIndex;
        const isFilled = !isUsed && index < startSlotIndex + filledSlotCount;
        const restingColor = isFilled ? 'accent' : 'secondaryText';
        return (
          <Touchable
            key={name}
            role="radio"
            aria-label={t(`printing.paper.${name}`)}
            aria-checked={isStart}
            onPress={() => onChange(index)}
            style={[
              styles.slot,
              isUsed && !isTorn && styles.used,
              isFilled && styles.filled,
              isStart && styles.start,
            ]}>
            <AppText
              variant="caption"
              weight="medium"
              align="center"
              color={isStart ? 'onPrimary' : restingColor}>
              {t(
                isUsed
                  ? `printing.paper.${isTorn ? 'tornOff' : 'used'}`
                  : `printing.paper.${name}`,
              )}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles(({colors}) => ({
  sheet: {
    width: SHEET_WIDTH,
    padding: spacing.xs,
    gap: spacing.xs,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: SLOT_RADIUS + 2,
  },
  slot: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    borderRadius: SLOT_RADIUS,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.divider,
  },
  used: {
    backgroundColor: colors.inset,
    borderColor: colors.inset,
    borderStyle: 'solid',
  },
  filled: {
    backgroundColor: colors.accentTint,
    borderColor: colors.accentTint,
    borderStyle: 'solid',
  },
  start: {backgroundColor: colors.primary, borderColor: colors.primary},
}));
