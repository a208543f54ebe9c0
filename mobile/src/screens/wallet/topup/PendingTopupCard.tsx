import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, Card, ListRow } from '../../../components';
import { spacing } from '../../../constants/theme';
import { useFormat } from '../../../hooks/useFormat';
import type { TransactionResponse } from '../../../services/api/generated';
import { useOpenTransaction } from '../history/useOpenTransaction';
import { TransferCard } from './TransferCard';

export function PendingTopupCard({ topup }: { topup: TransactionResponse }) {
  const { t } = useTranslation();
  const { formatRupiah } = useFormat();
  const openTopup = useOpenTransaction(topup);

  if (topup.method === 'bank_transfer') {
    const detailsButton = (
      <Button
        variant="link"
        label={t('wallet.transfer.details')}
        trailingIcon="chevron-forward"
        onPress={openTopup}
        style={styles.details}
      />
    );
    return <TransferCard topup={topup} action={detailsButton} />;
  }
  return (
    <Card variant="highlighted">
      <ListRow
        icon="time-outline"
        title={t('wallet.checkout.waitingTitle')}
        subtitle={t('wallet.payment.topUpAmount', { amount: formatRupiah(topup.amount) })}
        onPress={openTopup}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ details: { marginVertical: -spacing.md } });
