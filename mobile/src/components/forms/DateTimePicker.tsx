import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { useAdapters } from '../../services/adapters/AdaptersContext';
import type { DateTimeInputProps } from '../../services/adapters/types';
import { Button } from '../buttons/Button';
import { Column } from '../primitives/Flex';
import { Sheet } from '../sheets/Sheet';

type DateTimePickerProps = Pick<DateTimeInputProps, 'mode' | 'value' | 'minimumDate' | 'maximumDate'> & {
  title: string;
  onConfirm: (value: string) => void;
  /** Called after a confirmation as well as a dismissal. */
  onClose: () => void;
};

/** Open while mounted: the system dialog on Android, and a spinner in a sheet on iOS. */
export function DateTimePicker({ title, value, onConfirm, onClose, ...inputOptions }: DateTimePickerProps) {
  const { t } = useTranslation();
  const { DateTimeInput } = useAdapters();
  const [draftValue, setDraftValue] = useState(value);
  const inputProps = { ...inputOptions, value: draftValue, accessibilityLabel: title, onDismiss: onClose };

  function confirmValue(confirmedValue: string): void {
    onClose();
    onConfirm(confirmedValue);
  }

  if (Platform.OS === 'android') return <DateTimeInput {...inputProps} onChange={confirmValue} />;
  return (
    <Sheet
      isVisible
      title={title}
      onClose={onClose}
      footer={<Button label={t('app.dateTimePicker.confirm')} onPress={() => confirmValue(draftValue)} />}
    >
      <Column align="center">
        <DateTimeInput {...inputProps} onChange={setDraftValue} />
      </Column>
    </Sheet>
  );
}
