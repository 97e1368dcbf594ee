import {convertDecimalKey} from './convertDecimalKey';
import {TextField, type TextFieldProps} from './TextField';

/** Holds the text as typed; convert it with `parseAmountField`. */
export function AmountField(props: TextFieldProps) {
  return (
    <TextField
      inputMode="decimal"
      placeholder="0.00"
      convertEdit={convertDecimalKey}
      {...props}
    />
  );
}
