import { useTranslation } from 'react-i18next';

import { Card, Column, CopyRow, Footnote, KeyValueRow, SectionLabel } from '../../../components';
import { PhotoThumbnail } from '../../../components/photos/PhotoThumbnail';
import { useFormat } from '../../../hooks/useFormat';
import type { TransactionResponse } from '../../../services/api/generated';
import { BankAccountRows } from '../../wallet/shared/BankAccountRows';
import { PayeeCard } from './PayeeCard';

const RECEIPT_HEIGHT = 220;

function Receipt({ url }: { url: string | null }) {
  const { t } = useTranslation();
  if (!url) return <Footnote icon="image-outline" message={t('operator.transfer.noReceipt')} />;
  return (
    <>
      <SectionLabel title={t('operator.transfer.receipt')} />
      <PhotoThumbnail url={url} label={t('operator.transfer.receipt')} width="100%" height={RECEIPT_HEIGHT} />
    </>
  );
}

export function TransferDetails({ transfer }: { transfer: TransactionResponse }) {
  const { t } = useTranslation();
  const { formatDayTime } = useFormat();
  const isBankTopup = transfer.type === 'topup' && transfer.method === 'bank_transfer';
  return (
    <>
      {transfer.type === 'withdrawal' && (
        <>
          <SectionLabel title={t('operator.transfer.payTo')} />
          <PayeeCard withdrawal={transfer} />
        </>
      )}
      <Card isDivided>
        <CopyRow label={t('wallet.transaction.reference')} value={transfer.reference} />
        <Column gap="sm">
          {isBankTopup && <BankAccountRows {...transfer} />}
          <KeyValueRow label={t('operator.transfer.requestedAt')} value={formatDayTime(transfer.createdAt)} />
          {transfer.expiresAt !== null && (
            <KeyValueRow label={t('operator.transfer.expiresAt')} value={formatDayTime(transfer.expiresAt)} />
          )}
        </Column>
      </Card>
      {isBankTopup && !transfer.isLateCredit && <Receipt url={transfer.receiptPhotoUrl} />}
    </>
  );
}
