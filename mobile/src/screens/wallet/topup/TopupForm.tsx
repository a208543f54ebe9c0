import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  Button,
  Card,
  Footer,
  Footnote,
  FormMoneyField,
  RadioRow,
  ScrollBody,
  SectionLabel,
  triggerHaptic,
} from '../../../components';
import { PROMINENT_AMOUNT_STYLE } from '../../../components/inputs/MoneyField';
import { useFormat } from '../../../hooks/useFormat';
import { useCreateTopup } from '../../../queries/wallet';
import { showFormErrors } from '../../../services/api/errors';
import type { TopupRequest, TransactionResponse, WalletConfigResponse } from '../../../services/api/generated';
import { parseRupiah } from '../../../utils/parseRupiah';
import { BankMonogram } from './BankMonogram';
import { QuickAmounts } from './QuickAmounts';

type TopupFormProps = {
  config: WalletConfigResponse;
  hasGateway: boolean;
  suggestedAmount?: number;
  suggestedMethod?: TopupRequest['method'];
  onCreated: (topup: TransactionResponse) => void;
};

export function TopupForm({ config, hasGateway, suggestedAmount, suggestedMethod, onCreated }: TopupFormProps) {
  const { t } = useTranslation();
  const { formatRupiah, formatInteger } = useFormat();
  const createTopup = useCreateTopup();
  const form = useForm({
    defaultValues: { amount: suggestedAmount ? formatInteger(Math.max(suggestedAmount, config.minTopupAmount)) : '' },
  });
  const amount = parseRupiah(useWatch({ control: form.control, name: 'amount' })) ?? 0;
  const firstBankCode = config.topupBanks[0]?.code;
  // An undefined bank code selects the gateway.
  const [chosenBankCode, setChosenBankCode] = useState(suggestedMethod === 'bank_transfer' ? firstBankCode : undefined);
  const bankCode = hasGateway ? chosenBankCode : (chosenBankCode ?? firstBankCode);

  function handleSuccess(topup: TransactionResponse): void {
    triggerHaptic('success');
    onCreated(topup);
  }

  const submitForm = form.handleSubmit(() =>
    createTopup.mutate(
      { amount, method: bankCode ? 'bank_transfer' : 'external', bankCode },
      { onSuccess: handleSuccess, onError: (error) => showFormErrors(error, form) },
    ),
  );

  return (
    <>
      <ScrollBody>
        <Card>
          <FormMoneyField
            control={form.control}
            name="amount"
            label={t('wallet.amount')}
            style={PROMINENT_AMOUNT_STYLE}
            rules={{ required: t('wallet.topup.amountRequired') }}
            hint={t('wallet.topup.limits', {
              minimum: formatRupiah(config.minTopupAmount),
              maximum: formatRupiah(config.maxTopupAmount),
            })}
          />
          <QuickAmounts
            value={amount}
            onChange={(value) => form.setValue('amount', formatInteger(value), { shouldValidate: true })}
          />
        </Card>
        {hasGateway && (
          <>
            <SectionLabel title={t('wallet.topup.instant')} />
            <Card>
              <RadioRow
                icon="qr-code-outline"
                title={t('wallet.methods.external')}
                subtitle={t('wallet.methods.externalHint')}
                isSelected={bankCode === undefined}
                onPress={() => setChosenBankCode(undefined)}
              />
            </Card>
          </>
        )}
        {config.topupBanks.length > 0 && (
          <>
            <SectionLabel title={t('wallet.methods.bank_transfer')} />
            <Card isDivided>
              {config.topupBanks.map((bank) => (
                <RadioRow
                  key={bank.code}
                  leading={<BankMonogram name={bank.name} />}
                  title={bank.name}
                  isSelected={bank.code === bankCode}
                  onPress={() => setChosenBankCode(bank.code)}
                />
              ))}
            </Card>
            <Footnote icon="time-outline" message={t('wallet.topup.transferFootnote')} />
          </>
        )}
      </ScrollBody>
      <Footer total={{ label: t('common.total'), amount }}>
        <Button
          label={t('common.continue')}
          onPress={submitForm}
          isPending={createTopup.isPending}
          requiresConnection
        />
      </Footer>
    </>
  );
}
