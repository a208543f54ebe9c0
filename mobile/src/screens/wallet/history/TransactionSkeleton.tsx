import {
  BadgeSkeleton,
  Card,
  CircleSkeleton,
  Column,
  Divider,
  KeyValueRowsSkeleton,
  SkeletonRow,
  TextSkeleton,
} from '../../../components';

export function TransactionSkeleton() {
  return (
    <>
      <Card padding="xl">
        <Column align="center" gap="sm">
          <CircleSkeleton size={56} />
          <TextSkeleton variant="strong" width="35%" />
          <TextSkeleton variant="display" width="60%" />
          <BadgeSkeleton />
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
