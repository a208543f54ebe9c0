import { useTranslation } from 'react-i18next';

import {
  CircleSkeleton,
  Column,
  FooterSkeleton,
  IconRowsSkeleton,
  Row,
  Screen,
  SkeletonCard,
  SkeletonGroup,
  StackHeader,
  StepProgressSkeleton,
  TextSkeleton,
} from '../../../components';
import { ILLUSTRATION_ASPECT_RATIO } from '../../../components/illustrations/Illustration';
import { HeroBody, useHeroIllustrationWidth } from './HeroBody';
import { STEPS } from './phases';

function HeroSkeleton() {
  const illustrationWidth = useHeroIllustrationWidth();
  const illustrationHeight = illustrationWidth / ILLUSTRATION_ASPECT_RATIO;
  return (
    <>
      <Row gap="xs">
        <Column flex={1} gap="xs">
          <TextSkeleton variant="title" width="85%" color="onPrimaryFill" />
          <TextSkeleton width="65%" color="onPrimaryFill" />
        </Column>
        <Column align="center" style={{ width: illustrationWidth }}>
          <CircleSkeleton size={illustrationHeight} color="onPrimaryFill" />
        </Column>
      </Row>
      <StepProgressSkeleton stepCount={STEPS.length} color="onPrimaryFill" />
    </>
  );
}

/** Has the shape of `IllustratedLayout`, which an order uses for most of its lifetime. */
export function OrderDetailSkeleton() {
  const { t } = useTranslation();
  return (
    <Screen header={<StackHeader title={t('orders.detail.title')} />}>
      <HeroBody hero={<HeroSkeleton />}>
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
