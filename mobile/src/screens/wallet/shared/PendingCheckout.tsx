import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Card, Countdown, Footer, Illustration, KeyValueRow } from '../../../components';
import { StatusBody } from '../../../components/feedback/StatusBody';
import { useFormat } from '../../../hooks/useFormat';
import { useOpenCheckout } from './useOpenCheckout';

type PendingCheckoutProps = {
  amount: number;
  heldAmount?: number | null;
  /** Absent until the gateway has answered. */
  checkoutUrl?: string | null;
  expiresAt?: string | null;
  cancelButton: ReactNode;
};

export function PendingCheckout({ amount, heldAmount, checkoutUrl, expiresAt, cancelButton }: PendingCheckoutProps) {
  const { t } = useTranslation();
  const { formatRupiah } = useFormat();
  const openCheckout = useOpenCheckout();
  const stage = checkoutUrl ? 'waiting' : 'checking';
  return (
    <>
      <StatusBody
        illustration={<Illustration name="waiting" />}
        title={t(`wallet.checkout.${stage}Title`)}
        message={t(`wallet.checkout.${stage}Message`)}
      >
        <Card>
          <KeyValueRow
            isTotal
            label={t(heldAmount ? 'wallet.payment.leftToPay' : 'common.total')}
            value={formatRupiah(amount)}
          />
          {heldAmount ? (
            <KeyValueRow label={t('wallet.payment.heldFromBalance')} value={formatRupiah(heldAmount)} />
          ) : null}
          {expiresAt ? (
            <KeyValueRow label={t('wallet.checkout.timeLeft')} value={<Countdown deadline={expiresAt} />} />
          ) : null}
        </Card>
      </StatusBody>
      <Footer>
        {checkoutUrl ? (
          <Button
            icon="open-outline"
            label={t('wallet.checkout.open')}
            onPress={() => openCheckout(checkoutUrl)}
            requiresConnection
          />
        ) : null}
        {cancelButton}
      </Footer>
    </>
  );
}
