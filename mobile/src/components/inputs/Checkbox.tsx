import { StyleSheet } from 'react-native';

import { sizes, spacing } from '../../constants/theme';
import { triggerHaptic } from '../feedback/haptics';
import { Icon } from '../primitives/Icon';
import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';

type CheckboxProps = {
  label: string;
  accessibilityLabel: string;
  value: boolean;
  onValueChange: (value: boolean) => void;
};

export function Checkbox({ label, accessibilityLabel, value, onValueChange }: CheckboxProps) {
  function toggleValue(): void {
    triggerHaptic('selection');
    onValueChange(!value);
  }

  return (
    <Touchable
      role="checkbox"
      aria-label={accessibilityLabel}
      aria-checked={value}
      onPress={toggleValue}
      style={styles.control}
    >
      <Icon name={value ? 'checkbox' : 'square-outline'} size={24} color={value ? 'link' : 'textMuted'} />
      <Text>{label}</Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  control: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, minHeight: sizes.touchTarget },
});
