import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import limits from '../../constants/limits.generated.json';
import { FieldError } from '../inputs/FieldError';
import { RadioRow } from '../inputs/RadioRow';
import { TextField } from '../inputs/TextField';
import { Column } from '../primitives/Flex';
import { useIsLargeText } from '../primitives/FontScaleLimit';
import { ConfirmSheet, type ConfirmSheetProps } from './ConfirmSheet';

type ReasonSheetProps = Omit<ConfirmSheetProps, 'onConfirm'> & {
  /** Preset reasons. When empty, the sheet shows only the text field. */
  reasons?: readonly string[];
  fieldLabel?: string;
  onConfirm: (reason: string) => void;
};

function ReasonForm({ reasons = [], fieldLabel, onConfirm, children, ...sheetProps }: ReasonSheetProps) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const [selectedOption, setSelectedOption] = useState('');
  const [customReason, setCustomReason] = useState('');
  const [isSubmitted, setIsSubmitted] = useState(false);

  const customOption = t('common.reason.other');
  const isCustom = reasons.length === 0 || selectedOption === customOption;
  const reason = isCustom ? customReason.trim() : selectedOption;
  const hasError = isSubmitted && reason === '';

  function selectOption(option: string): void {
    setSelectedOption(option);
    setIsSubmitted(false);
  }

  function submitReason(): void {
    setIsSubmitted(true);
    if (reason !== '') onConfirm(reason);
  }

  return (
    <ConfirmSheet
      hasCancelButton={false}
      hasUnsavedInput={isCustom && reason !== ''}
      {...sheetProps}
      onConfirm={submitReason}
    >
      {children}
      {reasons.length > 0 && (
        <Column role="radiogroup" gap={isLargeText ? 'lg' : 'none'}>
          {[...reasons, customOption].map((option) => (
            <RadioRow
              key={option}
              title={option}
              isSelected={option === selectedOption}
              onPress={() => selectOption(option)}
            />
          ))}
          {hasError && !isCustom && <FieldError message={t('common.reason.choiceRequired')} />}
        </Column>
      )}
      {isCustom && (
        <TextField
          label={fieldLabel ?? t('common.reason.label')}
          value={customReason}
          onChangeText={setCustomReason}
          error={hasError ? t('common.reason.textRequired') : undefined}
          maxLength={limits.maxMediumTextLength}
          autoFocus={reasons.length > 0}
          multiline
        />
      )}
    </ConfirmSheet>
  );
}

/** Unmounts the form while hidden, so that a reason entered for one record is never submitted for another. */
export function ReasonSheet(props: ReasonSheetProps) {
  return props.isVisible ? <ReasonForm {...props} /> : null;
}
