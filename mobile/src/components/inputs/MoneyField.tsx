import { fonts, typography } from '../../constants/theme';
import { useFormat } from '../../hooks/useFormat';
import { parseRupiah } from '../../utils/parseRupiah';
import { TextField, type TextFieldProps } from './TextField';

/** For the amount that is a form's main input. */
export const PROMINENT_AMOUNT_STYLE = { fontFamily: fonts.extraBold, fontSize: typography.title.fontSize };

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
