import { Card, CircleSkeleton, Row, SectionLabelSkeleton, Skeleton, SkeletonRow } from '../../../components';
import { PhotoFieldSkeleton } from '../../../components/photos/PhotoField';
import { radii, sizes } from '../../../constants/theme';
import { CustomerSummarySkeleton } from '../shared/CustomerSummary';

const WEIGHT_FIELD_HEIGHT = 100;
const EMPTY_PREVIEW_HEIGHT = 47;

export function WeighingSkeleton() {
  return (
    <>
      <CustomerSummarySkeleton />
      <SectionLabelSkeleton width="50%" />
      <Card padding="md" style={{ height: WEIGHT_FIELD_HEIGHT }}>
        <Row flex={1} justify="space-between">
          <CircleSkeleton />
          <Skeleton width="30%" height={sizes.button} radius={radii.field} />
          <CircleSkeleton />
        </Row>
      </Card>
      <Card isDivided>
        <PhotoFieldSkeleton />
        <SkeletonRow
          leading={null}
          trailing={
            <Row gap="xxxl">
              <CircleSkeleton />
              <CircleSkeleton />
            </Row>
          }
        />
      </Card>
      <SectionLabelSkeleton width="40%" />
      <Skeleton height={EMPTY_PREVIEW_HEIGHT} radius={radii.card} />
    </>
  );
}
