import { Card, CircleSkeleton, Column, FieldSkeleton, Skeleton } from '../../../components';
import { radii } from '../../../constants/theme';

/** The laundry and the stars above the comment field. */
export function RatingSkeleton() {
  return (
    <>
      <Card>
        <Column align="center" gap="md">
          <CircleSkeleton size={72} />
          <Skeleton width="65%" height={22} />
          <Skeleton width="40%" height={14} />
          <Skeleton width="75%" height={44} radius={radii.full} />
          <Skeleton width="35%" height={14} />
        </Column>
      </Card>
      <Card>
        <FieldSkeleton height={106} hasHint />
      </Card>
    </>
  );
}
