import {makeStyles} from '@rneui/themed';
import {useFormikContext} from 'formik';
import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {TextInput, View} from 'react-native';
import {formatAmountInWords} from '../../domain/amountInWords';
import {MAX_AMOUNT} from '../../domain/limits';
import {formatAmount, parseAmountCents} from '../../domain/money';
import {useColors} from '../../theme/theme';
import {fontSize, MAX_DISPLAY_FONT_SCALE, spacing} from '../../theme/tokens';
import {AppText} from '../AppText';
import {convertDecimalKey} from '../form/convertDecimalKey';
import {FieldError} from '../form/FieldError';
import {useFormField} from '../form/useFormField';
import type {PaymentValues} from './paymentValues';

const HERO_FONT_SIZE = 48;
const MAX_HERO_LENGTH = 9;

/** The field `amount`, with its words underneath. */
export function LargeAmountField({autoFocus = false}: {autoFocus?: boolean}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const {values} = useFormikContext<PaymentValues>();
  const inputRef = useRef<TextInput>(null);
  const field = useFormField<string>('amount', inputRef);
  const amount = parseAmountCents(field.value);
  const isValid = amount !== null && amount > 0 && amount <= MAX_AMOUNT;

  function finishEditing() {
    field.markTouched();
    if (isValid) {
      field.setValue(formatAmount(amount));
    }
  }

  return (
    <View ref={field.viewRef} collapsable={false} style={styles.container}>
      <AppText
        variant="caption"
        weight="medium"
        color="secondaryText"
        align="center">
        {t('transactions.amountInDollars')}
      </AppText>
      <TextInput
        ref={inputRef}
        aria-label={t('transactions.amount')}
        value={field.value}
        onChangeText={text =>
          field.setValue(convertDecimalKey(field.value, text))
        }
        onBlur={finishEditing}
        onSubmitEditing={field.focusNextInput}
        autoFocus={autoFocus}
        inputMode="decimal"
        placeholder="0.00"
        placeholderTextColor={colors.outline}
        maxFontSizeMultiplier={MAX_DISPLAY_FONT_SCALE}
        style={[
          styles.input,
          field.value.length > MAX_HERO_LENGTH && styles.longInput,
          values.kind === 'deposit' && styles.deposit,
        ]}
      />
      {field.error === undefined ? (
        <AppText variant="label" color="secondaryText" align="center">
          {isValid ? formatAmountInWords(amount) : ' '}
        </AppText>
      ) : (
        <FieldError error={field.error} align="center" />
      )}
    </View>
  );
}

const useStyles = makeStyles(({colors}) => ({
  container: {paddingTop: spacing.xs},
  input: {
    minHeight: HERO_FONT_SIZE + spacing.lg,
    padding: 0,
    fontSize: HERO_FONT_SIZE,
    fontWeight: '700',
    fontVariant: ['tabular-nums'],
    textAlign: 'center',
    color: colors.text,
  },
  longInput: {fontSize: fontSize.display},
  deposit: {color: colors.moneyIn},
}));
