import type { ReactNode } from 'react';

import { spacing } from '../../constants/theme';
import { BadgeSkeleton, TextSkeleton } from '../data/controlSkeletons';
import { SkeletonRow } from '../data/Skeleton';
import { Card } from '../display/Card';
import { Row } from '../primitives/Flex';

/** A list of `OrderCard`. `children` are the skeletons of the rows that each card adds. */
export function OrderCardsSkeleton({ children }: { children?: ReactNode }) {
  return [0, 1, 2, 3].map((index) => (
    <Card key={index} gap="sm" style={{ paddingTop: spacing.md, paddingBottom: spacing.lg }}>
      <Row justify="space-between">
        <TextSkeleton variant="caption" width="35%" />
        <BadgeSkeleton />
      </Row>
      <SkeletonRow trailing={<TextSkeleton width={64} />} />
      {children}
    </Card>
  ));
}
