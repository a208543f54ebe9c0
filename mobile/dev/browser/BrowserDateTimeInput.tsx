import type { DateTimeInputProps } from '../../src/services/adapters/types';

export function BrowserDateTimeInput(props: DateTimeInputProps) {
  const { mode, value, minimumDate, maximumDate, accessibilityLabel, onChange } = props;
  return (
    <input
      type={mode}
      aria-label={accessibilityLabel}
      defaultValue={value}
      min={minimumDate}
      max={maximumDate}
      required
      onChange={({ target }) => target.validity.valid && onChange(target.value)}
      style={{ font: '18px PlusJakartaSans_700Bold', padding: 14, borderRadius: 12, border: '1px solid GrayText' }}
    />
  );
}
