import { Card, Column, Row, Skeleton, SkeletonCard, SkeletonRow } from '../../../components';
import { radii, sizes } from '../../../constants/theme';

function ChipsSkeleton() {
  return (
    <Row>
      {[0, 1, 2].map((index) => (
        <Column key={index} flex={1}>
          <Skeleton height={sizes.touchTarget} radius={radii.full} />
        </Column>
      ))}
    </Row>
  );
}

export function OffersSkeleton() {
  return [0, 1, 2].map((index) => <SkeletonCard key={index} lineCount={3} />);
}

/** The service chips, the load and the sort chips above the offers. */
export function CompareSkeleton() {
  return (
    <>
      <ChipsSkeleton />
      <Card>
        <SkeletonRow />
      </Card>
      <Skeleton width="20%" height={16} />
      <ChipsSkeleton />
      <OffersSkeleton />
    </>
  );
}
