import type { ReactNode } from 'react';

import { BadgeSkeleton, ButtonsSkeleton, Card, Column, Row, Skeleton, TextSkeleton } from '../../../components';
import { radii } from '../../../constants/theme';

const STOP_ICON_SIZE = 20;

function StopSkeleton() {
  return (
    <Row gap="md" align="flex-start">
      <Skeleton width={STOP_ICON_SIZE} height={STOP_ICON_SIZE} radius={radii.full} />
      <Column flex={1}>
        <TextSkeleton width="40%" />
        <TextSkeleton variant="caption" width="55%" />
      </Column>
    </Row>
  );
}

/** Cards with a headline and two stops above `footer`, which defaults to an offer's button. */
export function JobCardsSkeleton({ footer = <ButtonsSkeleton /> }: { footer?: ReactNode }) {
  return [0, 1, 2].map((index) => (
    <Card key={index}>
      <Row justify="space-between">
        <BadgeSkeleton />
        <TextSkeleton variant="heading" width="25%" />
      </Row>
      <StopSkeleton />
      <StopSkeleton />
      {footer}
    </Card>
  ));
}
