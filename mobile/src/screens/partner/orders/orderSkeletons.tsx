import {
  ButtonsSkeleton,
  Card,
  Divider,
  IconRowsSkeleton,
  KeyValueRowsSkeleton,
  SectionLabelSkeleton,
  SkeletonRow,
} from '../../../components';
import { sizes } from '../../../constants/theme';

export function IncomingCardsSkeleton() {
  return [0, 1].map((index) => (
    <Card key={index}>
      <SkeletonRow />
      <Divider />
      <KeyValueRowsSkeleton count={2} />
      <ButtonsSkeleton count={2} />
    </Card>
  ));
}

export function ShopOrderSkeleton() {
  return (
    <>
      <Card isDivided>
        <SkeletonRow trailing={null} />
        <KeyValueRowsSkeleton count={3} />
      </Card>
      <Card gap="sm">
        <KeyValueRowsSkeleton count={2} />
        <ButtonsSkeleton height={sizes.touchTarget} />
      </Card>
      <SectionLabelSkeleton width="20%" />
      <IconRowsSkeleton count={1} />
      <SectionLabelSkeleton width="25%" />
      <IconRowsSkeleton count={2} />
    </>
  );
}
