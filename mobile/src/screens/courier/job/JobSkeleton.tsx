import {
  ButtonsSkeleton,
  Card,
  CircleSkeleton,
  Column,
  Footer,
  IconRowSkeleton,
  IconRowsSkeleton,
  Row,
  SectionLabelSkeleton,
  StepProgressSkeleton,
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
      <StepProgressSkeleton stepCount={4} />
      <Card>
        <IconRowSkeleton />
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
