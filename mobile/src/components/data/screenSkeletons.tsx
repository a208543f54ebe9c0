import type { ReactNode } from 'react';

import { spacing } from '../../constants/theme';
import { Card } from '../display/Card';
import { Column, Row } from '../primitives/Flex';
import { IconRowsSkeleton, SectionLabelSkeleton, TextSkeleton } from './controlSkeletons';
import { CircleSkeleton, Skeleton } from './Skeleton';

const BAR_HEIGHTS = [48, 64, 40, 76, 104, 88, 56];

/** The first group of a list of icon rows that is grouped by day. */
export function GroupedRowsSkeleton() {
  return (
    <>
      <SectionLabelSkeleton width="20%" />
      <IconRowsSkeleton count={6} />
    </>
  );
}

export function ChartSkeleton({ children }: { children?: ReactNode }) {
  return (
    <Card>
      <Skeleton width="50%" height={14} />
      <Skeleton width="60%" height={32} />
      <Row align="flex-end">
        {BAR_HEIGHTS.map((height) => (
          <Column key={height} flex={1}>
            <Skeleton height={height} />
          </Column>
        ))}
      </Row>
      <Skeleton height={12} />
      {children}
    </Card>
  );
}

/** An illustration above a centered title and message. */
export function StatusSkeleton({ illustrationSize }: { illustrationSize: number }) {
  return (
    <Column align="center" gap="lg" style={{ paddingVertical: spacing.sm }}>
      <CircleSkeleton size={illustrationSize} />
      <Column align="center" style={{ alignSelf: 'stretch' }}>
        <TextSkeleton variant="title" width="55%" />
        <TextSkeleton width="80%" />
        <TextSkeleton width="40%" />
      </Column>
    </Column>
  );
}
