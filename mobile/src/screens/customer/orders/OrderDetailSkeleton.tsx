import { useTranslation } from 'react-i18next';

import {
  FooterSkeleton,
  IconRowsSkeleton,
  Screen,
  SkeletonCard,
  SkeletonGroup,
  StackHeader,
} from '../../../components';
import { HeroBody } from '../../../components/orders/HeroBody';
import { PhaseHeroSkeleton } from '../../../components/orders/PhaseHero';

/** Has the shape of `IllustratedLayout`, which an order uses for most of its lifetime. */
export function OrderDetailSkeleton() {
  const { t } = useTranslation();
  return (
    <Screen header={<StackHeader title={t('orders.detail.title')} />}>
      <HeroBody hero={<PhaseHeroSkeleton />}>
        <SkeletonGroup>
          <IconRowsSkeleton count={1} />
          <SkeletonCard lineCount={0} />
          <IconRowsSkeleton count={4} />
        </SkeletonGroup>
      </HeroBody>
      <FooterSkeleton buttonCount={2} />
    </Screen>
  );
}
