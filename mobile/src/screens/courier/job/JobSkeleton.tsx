import {
  ButtonsSkeleton,
  Card,
  CircleSkeleton,
  Column,
  Footer,
  IconRowsSkeleton,
  Row,
  SectionLabelSkeleton,
  Skeleton,
  SkeletonRow,
  TextSkeleton,
} from '../../../components';
import { RouteLayoutSkeleton } from '../../../components/orders/RouteLayout';
import { sizes, spacing } from '../../../constants/theme';

export function JobSkeleton() {
  const footer = (
    <Footer>
      <Column style={{ marginBottom: -spacing.sm }}>
        <ButtonsSkeleton />
        <Row justify="center" style={{ height: sizes.touchTarget }}>
          <TextSkeleton width="35%" />
        </Row>
      </Column>
    </Footer>
  );
  return (
    <RouteLayoutSkeleton footer={footer}>
      <Row gap="xs">
        {[0, 1, 2, 3].map((index) => (
          <Column key={index} flex={1} gap="sm" align="center">
            <Skeleton height={5} />
            <TextSkeleton variant="caption" width="50%" />
          </Column>
        ))}
      </Row>
      <Card>
        <SkeletonRow leading={<CircleSkeleton />} trailing={null} />
        <TextSkeleton width="80%" />
        <Row>
          <Column flex={1}>
            <ButtonsSkeleton height={sizes.touchTarget} />
          </Column>
          <CircleSkeleton />
          <CircleSkeleton />
        </Row>
      </Card>
      <SectionLabelSkeleton width="25%" />
      <IconRowsSkeleton count={1} />
    </RouteLayoutSkeleton>
  );
}
