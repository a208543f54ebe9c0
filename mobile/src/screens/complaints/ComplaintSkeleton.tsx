import { useTranslation } from 'react-i18next';

import {
  Card,
  Column,
  IconRowsSkeleton,
  KeyValueRowsSkeleton,
  Screen,
  SectionLabelSkeleton,
  Skeleton,
  SkeletonGroup,
  StackHeader,
  StepProgressSkeleton,
  TextSkeleton,
} from '../../components';
import { HeroBody } from '../../components/orders/HeroBody';

function ComplaintProgressSkeleton() {
  return (
    <Column gap="lg">
      <Column gap="sm">
        <Skeleton width="40%" height={30} color="onPrimaryFill" />
        <Skeleton width="60%" height={16} color="onPrimaryFill" />
      </Column>
      <StepProgressSkeleton stepCount={3} color="onPrimaryFill" />
    </Column>
  );
}

export function ComplaintSkeleton() {
  const { t } = useTranslation();
  return (
    <Screen header={<StackHeader title={t('complaints.kinds.complaint')} />}>
      <HeroBody hero={<ComplaintProgressSkeleton />}>
        <SkeletonGroup>
          <SectionLabelSkeleton />
          <Card gap="sm">
            <TextSkeleton variant="strong" width="30%" />
            <Column>
              <TextSkeleton width="100%" />
              <TextSkeleton width="70%" />
            </Column>
          </Card>
          <SectionLabelSkeleton width="25%" />
          <Card>
            <KeyValueRowsSkeleton count={2} />
          </Card>
          <IconRowsSkeleton count={2} />
        </SkeletonGroup>
      </HeroBody>
    </Screen>
  );
}
