import { TextSkeleton } from '../data/controlSkeletons';
import { CircleSkeleton, Skeleton, SkeletonRow } from '../data/Skeleton';
import { Card } from '../display/Card';
import { Column, Row } from '../primitives/Flex';

export function ReviewRowsSkeleton() {
  return (
    <Card isDivided>
      {[0, 1, 2, 3, 4].map((index) => (
        <Column key={index} gap="xs">
          <SkeletonRow leading={<CircleSkeleton />} />
          <TextSkeleton width="75%" />
        </Column>
      ))}
    </Card>
  );
}

/** The average rating above the reviews. */
export function ReviewsSkeleton() {
  return (
    <>
      <Card>
        <Row gap="lg">
          <Skeleton width={52} height={44} />
          <Column flex={1} gap="sm">
            <Skeleton width={100} height={20} />
            <Skeleton width={64} height={14} />
          </Column>
        </Row>
      </Card>
      <ReviewRowsSkeleton />
    </>
  );
}
