import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet, MoneyField, TextField } from '../../components';
import type { ConfirmSheetProps } from '../../components/sheets/ConfirmSheet';
import { useFormat } from '../../hooks/useFormat';
import { getApiError } from '../../services/api/errors';
import { parseRupiah } from '../../utils/parseRupiah';

type CreditSheetProps = Omit<ConfirmSheetProps, 'onConfirm'> & {
  recipientName: string;
  /** When undefined, the sheet asks only for the note. */
  amountLabel: string | undefined;
  maxAmount: number;
  onConfirm: (credit: { amount: number; note: string }) => void;
};

function CreditForm({ recipientName, amountLabel, maxAmount, onConfirm, error, ...sheetProps }: CreditSheetProps) {
  const { t } = useTranslation();
  const { formatInteger, formatRupiah } = useFormat();
  const [amountText, setAmountText] = useState('');
  const [note, setNote] = useState('');
  const [submittedValues, setSubmittedValues] = useState<{ amount: number | null; note: string }>();

  const amount = amountText.trim() === '' ? 0 : parseRupiah(amountText);
  const fieldErrors = getApiError(error)?.fields ?? {};
  const amountError = amount === null ? t('common.field.invalidAmount') : fieldErrors.amount;

  function submitCredit(): void {
    setSubmittedValues({ amount, note });
    if (amount !== null) onConfirm({ amount, note });
  }

  return (
    <ConfirmSheet
      {...sheetProps}
      error={fieldErrors.amount || fieldErrors.note ? null : error}
      onConfirm={submitCredit}
      hasUnsavedInput={amountText !== '' || note !== ''}
      hasCancelButton={false}
    >
      {amountLabel !== undefined && (
        <MoneyField
          label={amountLabel}
          labelAction={{ label: t('operator.credit.useLimit'), onPress: () => setAmountText(formatInteger(maxAmount)) }}
          hint={t('operator.credit.limit', { amount: formatRupiah(maxAmount) })}
          value={amountText}
          onChangeText={setAmountText}
          error={submittedValues?.amount === amount ? amountError : undefined}
        />
      )}
      <TextField
        label={t('operator.credit.note', { name: recipientName })}
        placeholder={t('operator.credit.notePlaceholder')}
        value={note}
        onChangeText={setNote}
        error={submittedValues?.note === note ? fieldErrors.note : undefined}
        multiline
      />
    </ConfirmSheet>
  );
}

/** Asks for the amount and the note of a payout or refund. Unmounts while hidden, which clears both. */
export function CreditSheet(props: CreditSheetProps) {
  return props.isVisible ? <CreditForm {...props} /> : null;
}
