import { useController, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Card, ChipGroup, FormTextField } from '../../../components';
import { FieldError } from '../../../components/inputs/FieldError';
import type { Bank, WithdrawalRequest } from '../../../services/api/generated';

export type WithdrawalValues = Record<keyof WithdrawalRequest, string>;

type BankAccountFieldsProps = { form: UseFormReturn<WithdrawalValues>; banks: Bank[]; onSubmit: () => void };

export function BankAccountFields({ form, banks, onSubmit }: BankAccountFieldsProps) {
  const { t } = useTranslation();
  const { control } = form;
  const bank = useController({ control, name: 'bankCode', rules: { required: t('wallet.withdrawal.bankRequired') } });
  return (
    <Card>
      <ChipGroup
        label={t('wallet.transaction.bank')}
        options={banks.map(({ code, name }) => ({ value: code, label: name }))}
        value={bank.field.value}
        onChange={bank.field.onChange}
        isWrapping
      />
      {bank.fieldState.error?.message ? <FieldError message={bank.fieldState.error.message} /> : null}
      <FormTextField
        control={control}
        name="accountNumber"
        rules={{ required: t('wallet.withdrawal.numberRequired') }}
        label={t('wallet.transfer.accountNumber')}
        inputMode="numeric"
        autoComplete="off"
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('accountHolder')}
      />
      <FormTextField
        control={control}
        name="accountHolder"
        rules={{ required: t('wallet.withdrawal.holderRequired') }}
        label={t('wallet.transfer.accountHolder')}
        hint={t('wallet.withdrawal.holderHint')}
        autoCapitalize="words"
        autoComplete="name"
        returnKeyType="done"
        onSubmitEditing={onSubmit}
      />
    </Card>
  );
}
