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
  color,
  style,
  ...textProps
}: Props) {
  return (
    <AppText
      numberOfLines={1}
      adjustsFontSizeToFit
      {...textProps}
      color={color ?? getAmountColor(amount, isSigned)}
      style={[styles.digits, style]}>
      {isSigned ? formatSignedCurrency(amount) : formatCurrency(amount)}
    </AppText>
  );
}

const styles = StyleSheet.create({digits: {fontVariant: ['tabular-nums']}});
