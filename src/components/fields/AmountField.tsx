import {
  getCurrencyDecimals,
  getCurrencySymbol,
  type Currency,
} from '@ayari/domain/money/currencies';
import { TextField, type TextFieldProps } from '../common/TextField';

interface AmountFieldProps extends Omit<TextFieldProps, 'onChange' | 'onChangeText' | 'prefix'> {
  currency: Currency;
  /** The text as typed. `createAmountTextSchema` parses it. */
  value: string;
  onChange: (text: string) => void;
}

export function AmountField({ currency, onChange, ...props }: AmountFieldProps) {
  return (
    <TextField
      prefix={getCurrencySymbol(currency)}
      inputMode={getCurrencyDecimals(currency) > 0 ? 'decimal' : 'numeric'}
      autoComplete="off"
      onChangeText={onChange}
      {...props}
    />
  );
}
