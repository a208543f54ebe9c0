import {
  ButtonsSkeleton,
  Card,
  ChipRowSkeleton,
  SectionLabelSkeleton,
  Skeleton,
  SkeletonList,
  SkeletonRow,
} from '../../../components';
import { radii, sizes } from '../../../constants/theme';

export function SlotsSkeleton() {
  return (
    <>
      <ButtonsSkeleton count={4} height={sizes.field} radius={radii.field} />
      <ChipRowSkeleton />
    </>
  );
}

export function LoadSkeleton() {
  return (
    <Card>
      <SkeletonRow leading={null} trailing={<Skeleton width={144} height={sizes.touchTarget} radius={radii.full} />} />
    </Card>
  );
}

export function OrderFormSkeleton() {
  return (
    <>
      <SkeletonList variant="rows" count={2} />
      <SectionLabelSkeleton width="25%" />
      <SlotsSkeleton />
      <SectionLabelSkeleton />
      <LoadSkeleton />
      <SkeletonList variant="rows" count={2} />
    </>
  );
}
