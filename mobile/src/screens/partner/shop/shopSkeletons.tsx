import {
  BadgeSkeleton,
  Card,
  CircleSkeleton,
  Column,
  IconRowSkeleton,
  IconRowsSkeleton,
  Row,
  SectionLabelSkeleton,
  SkeletonList,
  SkeletonRow,
  TextSkeleton,
} from '../../../components';
import { MediaCard } from './MediaCard';

function CoverSkeleton() {
  return (
    <MediaCard>
      <SkeletonRow leading={null} trailing={<CircleSkeleton />} />
    </MediaCard>
  );
}

export function ShopSkeleton() {
  return (
    <>
      <CoverSkeleton />
      <IconRowsSkeleton count={2} />
      <SectionLabelSkeleton />
      <SkeletonList variant="rows" count={2} />
    </>
  );
}

export function ShopSetupSkeleton() {
  return (
    <>
      <Card>
        <Row justify="space-between">
          <TextSkeleton variant="heading" width="45%" />
          <BadgeSkeleton />
        </Row>
        <Column>
          <TextSkeleton width="90%" />
          <TextSkeleton width="60%" />
        </Column>
        {[0, 1, 2, 3].map((index) => (
          <IconRowSkeleton key={index} />
        ))}
      </Card>
      <CoverSkeleton />
    </>
  );
}
