import { useTranslation } from 'react-i18next';

import { Card, Column, CopyRow, KeyValueRow } from '../../../components';
import { useFormat } from '../../../hooks/useFormat';
import type { TransactionResponse } from '../../../services/api/generated';
import { formatAccountNumber } from '../../wallet/shared/formatAccountNumber';

export function PayeeCard({ withdrawal }: { withdrawal: TransactionResponse }) {
  const { t } = useTranslation();
  const { formatRupiah } = useFormat();
  const { bankName, accountNumber, accountHolder, amount } = withdrawal;
  return (
    <Card isDivided>
      <Column gap="sm">
        <KeyValueRow label={t('wallet.transaction.bank')} value={bankName} />
        {accountHolder ? <KeyValueRow label={t('wallet.transfer.accountHolder')} value={accountHolder} /> : null}
      </Column>
      {accountNumber ? (
        <CopyRow
          label={t('wallet.transfer.accountNumber')}
          value={formatAccountNumber(accountNumber)}
          copyValue={accountNumber}
        />
      ) : null}
      <CopyRow label={t('operator.transfer.amount')} value={formatRupiah(amount)} copyValue={String(amount)} />
    </Card>
  );
}
