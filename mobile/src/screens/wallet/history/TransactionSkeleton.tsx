import { Card, Column, Divider, KeyValueRowsSkeleton, Skeleton, SkeletonRow, TextSkeleton } from '../../../components';
import { radii } from '../../../constants/theme';

export function TransactionSkeleton() {
  return (
    <>
      <Card padding="xl">
        <Column align="center" gap="sm">
          <Skeleton width={56} height={56} radius={radii.full} />
          <TextSkeleton variant="strong" width="35%" />
          <TextSkeleton variant="display" width="60%" />
          <Skeleton width={88} height={24} radius={radii.full} />
        </Column>
      </Card>
      <Card>
        <KeyValueRowsSkeleton count={3} />
        <Divider />
        <SkeletonRow leading={null} />
      </Card>
    </>
  );
}
