import {StyleSheet} from 'react-native';
import {spacing} from '../../theme/tokens';
import {AppText} from '../AppText';
import {Icon} from '../Icon';
import {Touchable} from '../Touchable';
import {FieldRow, type FieldRowProps} from './FieldRow';
import {useFormField} from './useFormField';

interface Props<Value> extends Omit<FieldRowProps, 'trailing'> {
  name: string;
  formatValue(value: Value): string;
  /** Opens a dialog, and resolves with `undefined` to keep the value. */
  pickValue(value: Value): Promise<Value | undefined>;
}

/** A field whose value is chosen in a dialog. */
export function SelectField<Value>({
  name,
  formatValue,
  pickValue,
  ...rowProps
}: Props<Value>) {
  const field = useFormField<Value>(name);
  const text = formatValue(field.value);

  async function changeValue() {
    const value = await pickValue(field.value);
    if (value !== undefined) {
      field.setValue(value);
    }
  }

  return (
    <Touchable
      feedback="highlight"
      aria-label={`${rowProps.label}, ${text}`}
      accessibilityHint={field.error}
      onPress={changeValue}>
      <FieldRow
        {...rowProps}
        ref={field.viewRef}
        error={field.error}
        trailing={<Icon name="expand-more" size="md" color="secondaryText" />}>
        <AppText style={styles.value}>{text}</AppText>
      </FieldRow>
    </Touchable>
  );
}

const styles = StyleSheet.create({value: {paddingVertical: spacing.xs}});
