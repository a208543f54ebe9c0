import { useState } from 'react';

import { Text, Touchable } from '../../../components';
import { DateTimePicker } from '../../../components/forms/DateTimePicker';
import { radii, sizes, spacing } from '../../../constants/theme';
import { useFormat } from '../../../hooks/useFormat';
import { createStyles } from '../../../hooks/useTheme';

type TimeFieldProps = { label: string; pickerTitle: string; value: string; onChange: (time: string) => void };

export function TimeField({ label, pickerTitle, value, onChange }: TimeFieldProps) {
  const styles = useStyles();
  const time = useFormat().formatTimeOfDay(value);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <>
      <Touchable aria-label={`${pickerTitle} ${time}`} onPress={() => setIsPickerOpen(true)} style={styles.field}>
        <Text variant="caption" color="textMuted">
          {label}
        </Text>
        <Text variant="strong">{time}</Text>
      </Touchable>
      {isPickerOpen && (
        <DateTimePicker
          mode="time"
          title={pickerTitle}
          value={value}
          onConfirm={onChange}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  field: {
    flex: 1,
    minHeight: sizes.field,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.field,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.background,
  },
}));
