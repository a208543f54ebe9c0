import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import {
  Button,
  Card,
  ConfirmSheet,
  Footer,
  Footnote,
  FormMoneyField,
  ScrollBody,
  SectionLabel,
  triggerHaptic,
} from '../../../components';
import { DiscardSheet } from '../../../components/forms/DiscardSheet';
import { PROMINENT_AMOUNT_STYLE } from '../../../components/inputs/MoneyField';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import { useFormat } from '../../../hooks/useFormat';
import { useCurrentUser } from '../../../queries/session';
import { useCreateWithdrawal } from '../../../queries/wallet';
import { isRefusal, showFormErrors } from '../../../services/api/errors';
import type { Bank, TransactionResponse, WithdrawalRequest } from '../../../services/api/generated';
import { parseRupiah } from '../../../utils/parseRupiah';
import { BankAccountRows } from '../shared/BankAccountRows';
import { BankAccountFields, type WithdrawalValues } from './BankAccountFields';

type WithdrawalFormProps = {
  balance: number;
  banks: Bank[];
  /** Prefills the bank account. */
  lastWithdrawal: TransactionResponse | undefined;
  onCreated: (withdrawal: TransactionResponse) => void;
};

export function WithdrawalForm({ balance, banks, lastWithdrawal, onCreated }: WithdrawalFormProps) {
  const { t } = useTranslation();
  const { formatRupiah, formatInteger } = useFormat();
  const user = useCurrentUser();
  const createWithdrawal = useCreateWithdrawal();
  const isOutcomeUnknown = createWithdrawal.isError && !isRefusal(createWithdrawal.error);
  const [unconfirmedRequest, setUnconfirmedRequest] = useState<WithdrawalRequest>();
  const form = useForm<WithdrawalValues>({
    values: {
      amount: '',
      bankCode: lastWithdrawal?.bankCode ?? '',
      accountNumber: lastWithdrawal?.accountNumber ?? '',
      accountHolder: lastWithdrawal?.accountHolder ?? user.name,
    },
    resetOptions: { keepDirtyValues: true },
  });
  const guard = useDiscardGuard(Object.keys(form.formState.dirtyFields).length > 0);

  function validateAmount(text: string): string | true {
    const amount = parseRupiah(text);
    if (!amount) return t('wallet.withdrawal.amountRequired');
    // A request that timed out may have lowered `balance`, and its retry returns that same withdrawal.
    const isRetry = isOutcomeUnknown && amount === createWithdrawal.variables?.amount;
    return isRetry || amount <= balance || t('wallet.withdrawal.overBalance', { balance: formatRupiah(balance) });
  }

  const submitForm = form.handleSubmit((values) => {
    Keyboard.dismiss();
    setUnconfirmedRequest({ ...values, amount: parseRupiah(values.amount) ?? 0 });
  });

  function sendRequest(request: WithdrawalRequest): void {
    createWithdrawal.mutate(request, {
      onSuccess(withdrawal) {
        triggerHaptic('success');
        guard.allowLeave();
        onCreated(withdrawal);
      },
      onError: (error) => showFormErrors(error, form),
      onSettled: () => setUnconfirmedRequest(undefined),
    });
  }

  return (
    <>
      <ScrollBody>
        <Card>
          <FormMoneyField
            control={form.control}
            name="amount"
            rules={{ required: t('wallet.withdrawal.amountRequired'), validate: validateAmount }}
            style={PROMINENT_AMOUNT_STYLE}
            label={t('wallet.amount')}
            hint={t('wallet.available', { amount: formatRupiah(balance) })}
            labelAction={{
              label: t('wallet.withdrawal.all'),
              onPress: () =>
                form.setValue('amount', formatInteger(balance), { shouldDirty: true, shouldValidate: true }),
            }}
          />
        </Card>
        <SectionLabel title={t('wallet.withdrawal.sendTo')} />
        <BankAccountFields form={form} banks={banks} onSubmit={submitForm} />
        <Footnote icon="lock-closed-outline" message={t('wallet.withdrawal.footnote')} />
      </ScrollBody>
      <Footer>
        <Button
          label={t('common.continue')}
          onPress={submitForm}
          disabledReason={balance === 0 && !isOutcomeUnknown ? t('wallet.withdrawal.noBalance') : undefined}
          requiresConnection
        />
      </Footer>
      {unconfirmedRequest && (
        <ConfirmSheet
          isVisible
          onClose={() => setUnconfirmedRequest(undefined)}
          title={t('wallet.withdrawal.confirmTitle', { amount: formatRupiah(unconfirmedRequest.amount) })}
          message={t('wallet.withdrawal.confirmMessage')}
          confirmLabel={t('wallet.withdrawal.confirm')}
          onConfirm={() => sendRequest(unconfirmedRequest)}
          isPending={createWithdrawal.isPending}
        >
          <Card variant="muted" gap="sm">
            <BankAccountRows
              {...unconfirmedRequest}
              bankName={banks.find(({ code }) => code === unconfirmedRequest.bankCode)?.name}
            />
          </Card>
        </ConfirmSheet>
      )}
      <DiscardSheet guard={guard} />
    </>
  );
}
