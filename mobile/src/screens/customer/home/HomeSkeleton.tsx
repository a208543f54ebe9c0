import { ButtonsSkeleton, Column, Skeleton } from '../../../components';
import { radii } from '../../../constants/theme';
import { PartnerCardSkeleton } from '../partners/PartnerCard';

const TILE_HEIGHT = 90;

export function HomeSkeleton() {
  return (
    <>
      <Skeleton width="55%" height={24} />
      <Column gap="sm">
        <ButtonsSkeleton count={3} height={TILE_HEIGHT} radius={radii.card} />
        <ButtonsSkeleton count={3} height={TILE_HEIGHT} radius={radii.card} />
      </Column>
      <Skeleton width="45%" height={24} />
      <PartnerCardSkeleton />
      <PartnerCardSkeleton />
    </>
  );
}
