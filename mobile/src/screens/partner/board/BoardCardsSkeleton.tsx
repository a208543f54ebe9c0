import { BadgeSkeleton, Card, Column, Row, Skeleton, SkeletonRow } from '../../../components';
import { radii, sizes } from '../../../constants/theme';

export function BoardCardsSkeleton() {
  return (
    <Column gap="sm">
      {[0, 1, 2].map((index) => (
        <Card key={index} padding="md">
          <SkeletonRow trailing={null} />
          <Row justify="space-between">
            <BadgeSkeleton />
            <Skeleton width="48%" height={sizes.touchTarget} radius={radii.full} />
          </Row>
        </Card>
      ))}
    </Column>
  );
}
