import {makeStyles} from '@rneui/themed';
import {View} from 'react-native';
import {radius, sizes, spacing} from '../theme/tokens';
import {AppText} from './AppText';
import {Touchable} from './Touchable';

export interface SegmentedControlProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly {value: Value; label: string}[];
  value: Value;
  onChange(value: Value): void;
}

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selected]}>
            <AppText
              variant="label"
              weight="medium"
              align="center"
              color={isSelected ? 'onPrimary' : 'secondaryText'}>
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles(({colors}) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.card,
  },
  segment: {
    flexGrow: 1,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: radius.card - 1,
  },
  selected: {backgroundColor: colors.primary},
}));
