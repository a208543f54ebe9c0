import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ListRow, type IconName } from '../../components';
import { useFormat } from '../../hooks/useFormat';
import type { DeletionBlocker, DeletionBlockerKind } from '../../services/api/generated';

export function DeletionBlockerRow({ blocker: { kind, id, orderCode, amount } }: { blocker: DeletionBlocker }) {
  const { t } = useTranslation();
  const { formatRupiah } = useFormat();
  const { navigate } = useNavigation();
  const openOrder = () => navigate('OrderDetail', { orderId: id });
  const openTransaction = () => navigate('TransactionDetail', { transactionId: id });
  const linkByKind: Record<DeletionBlockerKind, { icon: IconName; onPress: () => void }> = {
    active_order: { icon: 'receipt', onPress: openOrder },
    open_complaint: { icon: 'flag', onPress: () => navigate('ComplaintDetail', { complaintId: id }) },
    pending_transaction: { icon: 'time', onPress: orderCode ? openOrder : openTransaction },
    balance: { icon: 'wallet', onPress: () => navigate('Withdraw') },
  };
  return (
    <ListRow
      tone="warning"
      title={t(`account.deletion.blockers.${kind}.title`, { orderCode, amount: formatRupiah(amount ?? 0) })}
      subtitle={t(`account.deletion.blockers.${kind}.subtitle`)}
      {...linkByKind[kind]}
    />
  );
}
