import { useTranslation } from 'react-i18next';

import { KeyValueRow } from '../../../components';
import { formatAccountNumber } from './formatAccountNumber';

type BankAccountRowsProps = { bankName?: string | null; accountNumber: string | null; accountHolder: string | null };

export function BankAccountRows({ bankName, accountNumber, accountHolder }: BankAccountRowsProps) {
  const { t } = useTranslation();
  return (
    <>
      {bankName ? <KeyValueRow label={t('wallet.transaction.bank')} value={bankName} /> : null}
      {accountNumber ? (
        <KeyValueRow label={t('wallet.transfer.accountNumber')} value={formatAccountNumber(accountNumber)} />
      ) : null}
      {accountHolder ? <KeyValueRow label={t('wallet.transfer.accountHolder')} value={accountHolder} /> : null}
    </>
  );
}
