import { Skeleton, SkeletonList } from '../../../components';
import { radii } from '../../../constants/theme';

const COVER_HEIGHT = 240;

export function ShopSkeleton() {
  return (
    <>
      <Skeleton height={COVER_HEIGHT} radius={radii.card} />
      <SkeletonList variant="rows" />
    </>
  );
}
