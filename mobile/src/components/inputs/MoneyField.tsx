import { fonts } from '../../constants/theme';
import { useFormat } from '../../hooks/useFormat';
import { parseRupiah } from '../../utils/parseRupiah';
import { TextField, type TextFieldProps } from './TextField';

/** Groups digits on blur only: regrouping on each keystroke would turn a typed `50.000,00` into 5,000,000. */
export function MoneyField({ value = '', onChangeText, onBlur, style, ...fieldProps }: TextFieldProps) {
  const { formatInteger } = useFormat();
  return (
    <TextField
      prefix="Rp"
      inputMode="numeric"
      returnKeyType="done"
      placeholder="0"
      {...fieldProps}
      value={value}
      onChangeText={onChangeText}
      onBlur={(event) => {
        const amount = parseRupiah(value);
        if (amount !== null) onChangeText?.(formatInteger(amount));
        onBlur?.(event);
      }}
      style={[{ fontFamily: fonts.bold }, style]}
    />
  );
}
