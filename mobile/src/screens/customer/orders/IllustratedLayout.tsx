import { useTranslation } from 'react-i18next';

import { Column, IconButton, Row, Screen, StackHeader, Text } from '../../../components';
import { HeroBody, useHeroIllustrationWidth } from './HeroBody';
import type { DetailLayoutProps } from './layoutProps';
import { PhaseIllustration } from './PhaseIllustration';
import { PhaseProgress } from './PhaseProgress';
import { useNavigationActions } from './useNavigationActions';
import { useOrderPhase } from './useOrderPhase';

/** The detail layout outside a courier leg. */
export function IllustratedLayout({ order, onRefresh, footer, children }: DetailLayoutProps) {
  const { t } = useTranslation();
  const { phase, title, message } = useOrderPhase(order);
  const { receipt } = useNavigationActions(order);
  const illustrationWidth = useHeroIllustrationWidth();
  const shareButton = (
    <IconButton
      variant="header"
      icon="share-outline"
      label={t('orders.detail.shareReceipt')}
      onPress={receipt.onPress}
    />
  );
  const hero = (
    <>
      <Row gap="xs">
        <Column flex={1} gap="xs">
          <Text role="heading" variant="title" color="onPrimary">
            {title}
          </Text>
          <Text color="onPrimaryMuted" numberOfLines={4}>
            {message}
          </Text>
        </Column>
        <PhaseIllustration phase={phase} width={illustrationWidth} />
      </Row>
      <PhaseProgress phase={phase} hasLabels isOnHeader />
    </>
  );

  return (
    <Screen header={<StackHeader title={order.code} trailing={order.payment.paidAt ? shareButton : null} />}>
      <HeroBody hero={hero} onRefresh={onRefresh}>
        {children}
      </HeroBody>
      {footer}
    </Screen>
  );
}
