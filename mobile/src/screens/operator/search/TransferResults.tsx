import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Card, Column, ErrorNotice, ListRow, SectionLabel, Text } from '../../../components';
import { useFormat } from '../../../hooks/useFormat';
import { getPageItems } from '../../../queries/cursorQuery';
import type { useTransferSearch } from '../../../queries/operatorOrders';
import type { TransactionResponse } from '../../../services/api/generated';
import { joinDetails } from '../../../utils/joinDetails';
import { ICON_BY_TYPE, TONE_BY_STATE } from '../../wallet/history/transactionStyle';
import { useTransactionText } from '../../wallet/history/useTransactionText';
import { NextPageButton } from '../NextPageButton';

function TransferRow({ transfer }: { transfer: TransactionResponse }) {
  const navigation = useNavigation();
  const { formatDayTime, formatRupiah } = useFormat();
  const text = useTransactionText(transfer);
  return (
    <ListRow
      icon={ICON_BY_TYPE[transfer.type]}
      title={joinDetails(text.title, text.source)}
      subtitle={formatDayTime(transfer.createdAt)}
      onPress={() => navigation.navigate('Transfer', { transferId: transfer.id })}
      trailing={
        <Column align="flex-end">
          <Text variant="bodyStrong">{formatRupiah(transfer.amount)}</Text>
          <Text variant="captionStrong" color={TONE_BY_STATE[transfer.state]}>
            {text.state}
          </Text>
        </Column>
      }
    />
  );
}

export function TransferResults({ query }: { query: ReturnType<typeof useTransferSearch> }) {
  const { t } = useTranslation();
  const transfers = getPageItems(query.data);
  if (transfers.length === 0) return <ErrorNotice error={query.error} />;

  return (
    <>
      <SectionLabel title={t('operator.search.transfers')} />
      <Card isDivided>
        {transfers.map((transfer) => (
          <TransferRow key={transfer.id} transfer={transfer} />
        ))}
        {query.hasNextPage && <NextPageButton label={t('operator.search.moreTransfers')} query={query} />}
      </Card>
    </>
  );
}
