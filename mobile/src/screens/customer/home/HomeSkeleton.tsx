import { Column, Row, Skeleton } from '../../../components';
import { radii } from '../../../constants/theme';
import { PartnerCardSkeleton } from '../partners/PartnerCard';

const TILE_COLUMN_COUNT = 3;

function TileRowSkeleton() {
  return (
    <Row>
      {Array.from({ length: TILE_COLUMN_COUNT }, (_, index) => (
        <Column key={index} flex={1}>
          <Skeleton height={90} radius={radii.card} />
        </Column>
      ))}
    </Row>
  );
}

export function HomeSkeleton() {
  return (
    <>
      <Skeleton width="55%" height={24} />
      <Column gap="sm">
        <TileRowSkeleton />
        <TileRowSkeleton />
      </Column>
      <Skeleton width="45%" height={24} />
      <PartnerCardSkeleton />
      <PartnerCardSkeleton />
    </>
  );
}
