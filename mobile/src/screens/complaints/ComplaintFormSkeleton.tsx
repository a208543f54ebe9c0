import {
  Card,
  ChipsSkeleton,
  CircleSkeleton,
  FieldSkeleton,
  KeyValueRowsSkeleton,
  SectionLabelSkeleton,
  Skeleton,
  SkeletonRow,
  SwitchSkeleton,
  TextSkeleton,
} from '../../components';
import { THUMBNAIL_SIZE } from '../../components/photos/PhotoThumbnail';
import { radii } from '../../constants/theme';

const CATEGORY_CHIP_WIDTHS = [108, 80, 80, 84, 88];
const DESCRIPTION_HEIGHT = 106;

export function ComplaintFormSkeleton() {
  return (
    <>
      <SectionLabelSkeleton width="40%" />
      <ChipsSkeleton widths={CATEGORY_CHIP_WIDTHS} />
      <Card>
        <FieldSkeleton height={DESCRIPTION_HEIGHT} />
      </Card>
      <Card gap="sm">
        <TextSkeleton width="20%" />
        <Skeleton width={THUMBNAIL_SIZE} height={THUMBNAIL_SIZE} radius={radii.field} />
      </Card>
      <TextSkeleton variant="caption" width="70%" />
    </>
  );
}

export function ClaimCardSkeleton() {
  return (
    <Card>
      <SkeletonRow leading={<CircleSkeleton />} trailing={<SwitchSkeleton />} />
      <KeyValueRowsSkeleton count={3} />
    </Card>
  );
}
