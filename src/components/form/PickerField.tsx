import {Picker} from '@react-native-picker/picker';
import {makeStyles} from '@rneui/themed';
import {useState} from 'react';
import {Platform} from 'react-native';
import {useColors} from '../../theme/theme';
import {fontSize, sizes, spacing} from '../../theme/tokens';
import {AppText} from '../AppText';
import {Icon} from '../Icon';
import {Touchable} from '../Touchable';
import {FieldRow, type FieldRowProps} from './FieldRow';
import {useFormField} from './useFormField';

interface Props<Value> extends Omit<FieldRowProps, 'trailing'> {
  name: string;
  options: readonly {value: Value; label: string}[];
}

/** The system picker: a drop-down on Android, and on iOS a wheel that opens under the row. */
export function PickerField<Value extends string | number>({
  name,
  options,
  ...rowProps
}: Props<Value>) {
  const styles = useStyles();
  const colors = useColors();
  const field = useFormField<Value>(name);
  const [isWheelOpen, setIsWheelOpen] = useState(false);
  const isWheel = Platform.OS === 'ios';

  const picker = (
    <Picker
      accessibilityLabel={rowProps.label}
      selectedValue={field.value}
      // The index is used because some platforms report a numeric value as a string.
      onValueChange={(_, index) =>
        field.setValue(options[index]?.value ?? field.value)
      }
      mode="dropdown"
      dropdownIconColor={colors.secondaryText}
      style={!isWheel && styles.dropdown}
      itemStyle={styles.wheelItem}>
      {options.map(({value, label}) => (
        <Picker.Item key={value} value={value} label={label} />
      ))}
    </Picker>
  );
  if (!isWheel) {
    return (
      <FieldRow {...rowProps} ref={field.viewRef}>
        {picker}
      </FieldRow>
    );
  }
  return (
    <>
      <Touchable
        feedback="highlight"
        aria-expanded={isWheelOpen}
        onPress={() => setIsWheelOpen(!isWheelOpen)}>
        <FieldRow
          {...rowProps}
          ref={field.viewRef}
          trailing={
            <Icon name="unfold-more" size="md" color="secondaryText" />
          }>
          <AppText style={styles.value}>
            {options.find(({value}) => value === field.value)?.label}
          </AppText>
        </FieldRow>
      </Touchable>
      {isWheelOpen && picker}
    </>
  );
}

const useStyles = makeStyles(({colors}) => ({
  dropdown: {
    minHeight: sizes.touchTarget,
    marginLeft: -spacing.xs,
    fontSize: fontSize.body,
    color: colors.text,
    backgroundColor: colors.card,
  },
  wheelItem: {fontSize: fontSize.heading, color: colors.text},
  value: {paddingVertical: spacing.xs},
}));
