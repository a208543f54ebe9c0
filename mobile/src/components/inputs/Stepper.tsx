import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { IconButton } from '../buttons/IconButton';
import { triggerHaptic } from '../feedback/haptics';
import { Row } from '../primitives/Flex';
import { Text } from '../primitives/Text';

type StepperProps = {
  label: string;
  value: number;
  onChange: (value: number) => void;
  min: number;
  max: number;
  formatValue?: (value: number) => string;
};

export function Stepper({ label, value, onChange, min, max, formatValue = String }: StepperProps) {
  const { t } = useTranslation();

  function changeValue(delta: number): void {
    // Rounding removes the floating-point error of a fractional `value`.
    const nextValue = Math.min(max, Math.max(min, Number((value + delta).toFixed(2))));
    triggerHaptic('selection');
    AccessibilityInfo.announceForAccessibility(formatValue(nextValue));
    onChange(nextValue);
  }

  return (
    <Row>
      <IconButton
        icon="remove"
        label={t('common.field.decrease', { label })}
        isDisabled={value <= min}
        onPress={() => changeValue(-1)}
      />
      <Text variant="heading" align="center" style={{ minWidth: 32 }}>
        {formatValue(value)}
      </Text>
      <IconButton
        icon="add"
        label={t('common.field.increase', { label })}
        isDisabled={value >= max}
        onPress={() => changeValue(1)}
      />
    </Row>
  );
}
