import { useTranslation } from 'react-i18next';

import { Button, ButtonRow, Column, showSuccessToast, Text } from '../../../components';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useAcceptOrder } from '../../../queries/shopOrders';
import type { OrderSummary } from '../../../services/api/generated';

export function AnswerButtons({ order: { id, code }, onDecline }: { order: OrderSummary; onDecline: () => void }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const accept = useAcceptOrder();
  return (
    <Column gap="xs">
      <ButtonRow>
        <Button
          variant="outline"
          label={t('partner.incoming.decline')}
          accessibilityLabel={t('partner.incoming.declineOrder', { code })}
          onPress={onDecline}
          isDisabled={!isOnline}
        />
        <Button
          label={t('partner.incoming.accept')}
          accessibilityLabel={t('partner.incoming.acceptOrder', { code })}
          onPress={() =>
            accept.mutate(id, { onSuccess: () => showSuccessToast(t('partner.incoming.accepted', { code })) })
          }
          isPending={accept.isPending || accept.isSuccess}
          isDisabled={!isOnline}
        />
      </ButtonRow>
      {!isOnline && (
        <Text variant="caption" color="textMuted" align="center">
          {t('common.offline.actionUnavailable')}
        </Text>
      )}
    </Column>
  );
}
