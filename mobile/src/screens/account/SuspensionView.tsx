import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Card, EmptyState, ListRow, Notice, ScrollBody } from '../../components';
import { SupportContacts } from '../../components/account/SupportContacts';
import { useFormat } from '../../hooks/useFormat';
import { invalidateTags } from '../../queries/queryClient';
import { useCurrentUser } from '../../queries/session';
import { useWallet } from '../../queries/wallet';

function HistoryLinks() {
  const { t } = useTranslation();
  const { formatRupiah } = useFormat();
  const { navigate } = useNavigation();
  const balance = useWallet().data?.balance;
  return (
    <Card isDivided>
      <ListRow icon="receipt" title={t('account.suspension.orders')} onPress={() => navigate('AccountOrders')} />
      <ListRow icon="wallet" title={t('wallet.title')} onPress={() => navigate('Transactions')} />
      {balance ? (
        <ListRow
          icon="arrow-up"
          title={t('account.suspension.withdraw')}
          subtitle={formatRupiah(balance)}
          onPress={() => navigate('Withdraw')}
        />
      ) : null}
    </Card>
  );
}

export function SuspensionView() {
  const { t } = useTranslation();
  const { role, statusNote } = useCurrentUser();
  return (
    <ScrollBody onRefresh={() => invalidateTags('account', 'wallet')}>
      <EmptyState
        illustration="suspended"
        title={t('account.suspension.title')}
        message={t(role === 'operator' ? 'account.suspension.operatorMessage' : 'account.suspension.message')}
        isCompact
      />
      {statusNote ? <Notice tone="danger" title={t('account.application.note')} message={statusNote} /> : null}
      {role !== 'operator' && <HistoryLinks />}
      <SupportContacts title={t('account.suspension.appeal')} />
    </ScrollBody>
  );
}
