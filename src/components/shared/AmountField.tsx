import type {Currency} from '../../services/generatedApi';
import TextField, {type TextFieldProps} from './TextField';

interface AmountFieldProps extends Omit<TextFieldProps, 'suffix'> {
  currency: Currency;
}

/** Holds the typed text unchanged; `createAmountSchema` validates it. */
function AmountField({currency, ...fieldProps}: AmountFieldProps) {
  return (
    <TextField
      inputMode="decimal"
      autoCorrect={false}
      suffix={currency}
      {...fieldProps}
    />
  );
}

export default AmountField;
