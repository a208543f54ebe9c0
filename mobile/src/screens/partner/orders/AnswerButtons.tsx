import { useTranslation } from 'react-i18next';

import { OnlineButtonRow, showSuccessToast } from '../../../components';
import { useAcceptOrder } from '../../../queries/shopOrders';
import type { OrderSummary } from '../../../services/api/generated';

export function AnswerButtons({ order: { id, code }, onDecline }: { order: OrderSummary; onDecline: () => void }) {
  const { t } = useTranslation();
  const accept = useAcceptOrder();

  function acceptOrder(): void {
    accept.mutate(id, { onSuccess: () => showSuccessToast(t('partner.incoming.accepted', { code })) });
  }

  return (
    <OnlineButtonRow
      buttons={[
        {
          variant: 'outline',
          label: t('partner.incoming.decline'),
          accessibilityLabel: t('partner.incoming.declineOrder', { code }),
          onPress: onDecline,
        },
        {
          label: t('partner.incoming.accept'),
          accessibilityLabel: t('partner.incoming.acceptOrder', { code }),
          onPress: acceptOrder,
          isPending: accept.isPending || accept.isSuccess,
        },
      ]}
    />
  );
}
