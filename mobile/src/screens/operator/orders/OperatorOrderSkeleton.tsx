import {
  Card,
  IconRowSkeleton,
  IconRowsSkeleton,
  KeyValueRowsSkeleton,
  SectionLabelSkeleton,
  SkeletonRow,
} from '../../../components';
import { PartyRowSkeleton } from '../PartyRow';

export function OrderActionsSkeleton() {
  return (
    <>
      <SectionLabelSkeleton width="20%" />
      <IconRowsSkeleton count={2} />
    </>
  );
}

export function OperatorOrderSkeleton() {
  return (
    <>
      <Card isDivided padding="lg">
        <SkeletonRow trailing={null} />
        <KeyValueRowsSkeleton count={2} />
        <IconRowSkeleton />
      </Card>
      <SectionLabelSkeleton width="20%" />
      <Card isDivided>
        <PartyRowSkeleton />
        <PartyRowSkeleton />
      </Card>
      <OrderActionsSkeleton />
    </>
  );
}
