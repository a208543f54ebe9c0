import { useTranslation } from 'react-i18next';

import { IconButton, Screen, StackHeader } from '../../../components';
import { HeroBody } from '../../../components/orders/HeroBody';
import { PhaseHero } from '../../../components/orders/PhaseHero';
import type { DetailLayoutProps } from './layoutProps';
import { useNavigationActions } from './useNavigationActions';
import { useOrderPhase } from './useOrderPhase';

/** The detail layout outside a courier leg. */
export function IllustratedLayout({ order, onRefresh, footer, children }: DetailLayoutProps) {
  const { t } = useTranslation();
  const phaseDescription = useOrderPhase(order);
  const { receipt } = useNavigationActions(order);
  const shareButton = (
    <IconButton
      variant="header"
      icon="share-outline"
      label={t('orders.detail.shareReceipt')}
      onPress={receipt.onPress}
    />
  );

  return (
    <Screen header={<StackHeader title={order.code} trailing={order.payment.paidAt ? shareButton : null} />}>
      <HeroBody hero={<PhaseHero {...phaseDescription} />} onRefresh={onRefresh}>
        {children}
      </HeroBody>
      {footer}
    </Screen>
  );
}
