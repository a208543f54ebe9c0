import {
  Card,
  CircleSkeleton,
  Column,
  IconRowsSkeleton,
  KeyValueRowsSkeleton,
  SectionLabelSkeleton,
  Skeleton,
  SkeletonRow,
  TextSkeleton,
} from '../../../components';
import { radii, sizes } from '../../../constants/theme';

export function PaymentSkeleton() {
  return (
    <>
      <Card padding="lg">
        <Column align="center">
          <TextSkeleton width="15%" />
          <TextSkeleton variant="display" width="50%" />
        </Column>
        <Skeleton height={10} radius={radii.full} />
        <KeyValueRowsSkeleton count={1} />
      </Card>
      <SectionLabelSkeleton />
      <Card>
        <SkeletonRow leading={<CircleSkeleton />} />
        <Skeleton height={sizes.field} radius={radii.field} />
      </Card>
      <SectionLabelSkeleton />
      <IconRowsSkeleton count={2} />
    </>
  );
}
