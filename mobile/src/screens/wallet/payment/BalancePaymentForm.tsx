import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button, Card, ErrorNotice, Footer, ListRow, Notice, ScrollBody, SectionLabel } from '../../../components';
import { useFormat } from '../../../hooks/useFormat';
import { SplitCard } from './SplitCard';
import type { PaymentFormProps } from './SplitPaymentForm';

/** The form for a server without a payment gateway, where the balance must cover the total. */
export function BalancePaymentForm({ split, error, onSubmit }: PaymentFormProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatRupiah } = useFormat();
  const shortfall = split.externalAmount;

  return (
    <>
      <ScrollBody>
        <ErrorNotice error={error} />
        <SplitCard split={split} />
        <SectionLabel title={t('wallet.payment.payWith')} />
        <Card>
          <ListRow
            icon="wallet"
            title={t('wallet.methods.internal')}
            subtitle={t('wallet.available', { amount: formatRupiah(split.balance) })}
          />
        </Card>
        {shortfall > 0 && (
          <Notice tone="warning" message={t('wallet.payment.shortfall', { amount: formatRupiah(shortfall) })} />
        )}
      </ScrollBody>
      {shortfall > 0 ? (
        <Footer total={{ label: t('wallet.payment.leftToPay'), amount: shortfall }}>
          <Button label={t('wallet.topUp')} onPress={() => navigation.navigate('TopUp', { amount: shortfall })} />
        </Footer>
      ) : (
        <Footer total={{ label: t('wallet.payment.fromBalance'), amount: split.total }}>
          <Button label={t('wallet.payment.payNow')} onPress={onSubmit} requiresConnection />
        </Footer>
      )}
    </>
  );
}
