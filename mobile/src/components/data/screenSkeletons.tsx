import { radii } from '../../constants/theme';
import { Card } from '../display/Card';
import { Column, Row } from '../primitives/Flex';
import { FieldSkeleton } from './controlSkeletons';
import { Skeleton, SkeletonCard, SkeletonList } from './Skeleton';

const BAR_HEIGHTS = [48, 64, 40, 76, 104, 88, 56];

/** A list of cards that each end with their buttons. */
export function ActionCardsSkeleton() {
  return [0, 1, 2].map((index) => <SkeletonCard key={index} hasButton />);
}

/** A summary card above a card of rows and a card of figures. */
export function DetailSkeleton() {
  return (
    <>
      <SkeletonCard />
      <SkeletonList variant="rows" count={2} />
      <SkeletonCard lineCount={4} />
    </>
  );
}

export function FormSkeleton() {
  return [0, 1, 2].map((index) => <FieldSkeleton key={index} />);
}

export function ChartSkeleton() {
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
    </Card>
  );
}

/** A centered amount or status above its details. */
export function SummarySkeleton() {
  return (
    <>
      <Card padding="xl">
        <Column align="center" gap="md">
          <Skeleton width="25%" height={14} />
          <Skeleton width="55%" height={32} />
          <Skeleton width="35%" height={20} radius={radii.full} />
        </Column>
      </Card>
      <SkeletonCard lineCount={4} />
    </>
  );
}
