import {makeStyles} from '@rneui/themed';
import {useRef, useState} from 'react';
import {Pressable, type TextInput, type TextInputProps} from 'react-native';
import MaskInput, {type Mask} from 'react-native-mask-input';
import {useColors} from '../../theme/theme';
import {fontSize, spacing} from '../../theme/tokens';
import {FieldRow, type FieldRowProps} from './FieldRow';
import {useFormField} from './useFormField';

export interface TextFieldProps
  extends FieldRowProps, Omit<TextInputProps, 'value' | 'onChangeText'> {
  name: string;
  mask?: Mask;
  /** Returns the text to store after an edit. */
  convertEdit?(previousText: string, text: string): string;
}

/** Accepts digits only. It has no length limit, because cutting a pasted number short would hide the mistake. */
export const DIGITS_MASK: Mask = (text = '') =>
  Array.from(text.replace(/\D/g, ''), () => /\d/);

export function TextField({
  name,
  label,
  icon,
  hint,
  trailing,
  mask,
  convertEdit,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const styles = useStyles();
  const colors = useColors();
  const inputRef = useRef<TextInput>(null);
  const field = useFormField<string>(name, inputRef);
  const [isFocused, setIsFocused] = useState(false);
  const singleLineProps: TextInputProps = {
    returnKeyType: 'next',
    submitBehavior: 'submit',
    onSubmitEditing: field.focusNextInput,
  };
  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      onPress={() => inputRef.current?.focus()}>
      <FieldRow
        ref={field.viewRef}
        label={label}
        icon={icon}
        hint={hint}
        trailing={trailing}
        error={field.error}
        isFocused={isFocused}
        isLabelResting={
          !isFocused && field.value === '' && !inputProps.placeholder
        }>
        <MaskInput
          ref={inputRef}
          aria-label={label}
          mask={mask}
          placeholder=""
          placeholderTextColor={colors.outline}
          {...(!inputProps.multiline && singleLineProps)}
          {...inputProps}
          value={field.value}
          onChangeText={text =>
            field.setValue(convertEdit?.(field.value, text) ?? text)
          }
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            field.markTouched();
            onBlur?.(event);
          }}
          style={styles.input}
        />
      </FieldRow>
    </Pressable>
  );
}

const useStyles = makeStyles(({colors}) => ({
  input: {
    fontSize: fontSize.body,
    color: colors.text,
    paddingHorizontal: 0,
    paddingVertical: spacing.xs,
    textAlignVertical: 'top',
  },
}));
