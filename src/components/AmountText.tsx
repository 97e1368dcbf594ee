import {StyleSheet} from 'react-native';
import {formatCurrency, formatSignedCurrency} from '../domain/money';
import type {Cents} from '../domain/records';
import type {ColorName} from '../theme/palette';
import {AppText, type AppTextProps} from './AppText';

interface Props extends AppTextProps {
  amount: Cents;
  /** Shows money in or out: always a sign, and green or red. Otherwise only a negative amount is red. */
  isSigned?: boolean;
}

/** The number of characters in the display size that fit a card on the narrowest phone. */
const MAX_DISPLAY_LENGTH = 13;

function getAmountColor(amount: Cents, isSigned: boolean): ColorName {
  if (amount < 0) {
    return 'moneyOut';
  }
  return isSigned && amount > 0 ? 'moneyIn' : 'text';
}

/** An amount is never truncated: it shrinks to fit its line. */
export function AmountText({
  amount,
  isSigned = false,
  variant,
  color,
  style,
  ...textProps
}: Props) {
  const text = isSigned ? formatSignedCurrency(amount) : formatCurrency(amount);
  return (
    <AppText
      numberOfLines={1}
      adjustsFontSizeToFit
      {...textProps}
      variant={
        variant === 'display' && text.length > MAX_DISPLAY_LENGTH
          ? 'title'
          : variant
      }
      color={color ?? getAmountColor(amount, isSigned)}
      style={[styles.digits, style]}>
      {text}
    </AppText>
  );
}

const styles = StyleSheet.create({
  // With a fixed line height, iOS can shrink `adjustsFontSizeToFit` text to 4 pt over a rounding error.
  digits: {fontVariant: ['tabular-nums'], lineHeight: undefined},
});
