import { useTranslation } from 'react-i18next';

import {
  ButtonsSkeleton,
  Card,
  Divider,
  FooterSkeleton,
  IconRowsSkeleton,
  KeyValueRowsSkeleton,
  Screen,
  SectionLabelSkeleton,
  SkeletonGroup,
  SkeletonRow,
  StackHeader,
} from '../../../components';
import { HeroBody } from '../../../components/orders/HeroBody';
import { PhaseHeroSkeleton } from '../../../components/orders/PhaseHero';

export function IncomingCardsSkeleton() {
  return [0, 1].map((index) => (
    <Card key={index}>
      <SkeletonRow />
      <Divider />
      <KeyValueRowsSkeleton count={3} />
      <ButtonsSkeleton count={2} />
    </Card>
  ));
}

export function ShopOrderSkeleton() {
  const { t } = useTranslation();
  return (
    <Screen header={<StackHeader title={t('partner.order.title')} />}>
      <HeroBody hero={<PhaseHeroSkeleton />}>
        <SkeletonGroup>
          <Card isDivided>
            <SkeletonRow trailing={null} />
            <KeyValueRowsSkeleton count={3} />
          </Card>
          <SectionLabelSkeleton width="20%" />
          <IconRowsSkeleton count={1} />
          <SectionLabelSkeleton width="25%" />
          <IconRowsSkeleton count={2} />
        </SkeletonGroup>
      </HeroBody>
      <FooterSkeleton />
    </Screen>
  );
}
