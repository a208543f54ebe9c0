import {
  Card,
  ChipRowSkeleton,
  Column,
  FieldSkeleton,
  IconRowsSkeleton,
  SectionLabelSkeleton,
} from '../../../components';

export function TopupSkeleton({ hasGateway }: { hasGateway: boolean }) {
  return (
    <>
      <Card>
        <FieldSkeleton hasHint />
        <Column gap="sm">
          <ChipRowSkeleton />
          <ChipRowSkeleton />
        </Column>
      </Card>
      {hasGateway && (
        <>
          <SectionLabelSkeleton width="20%" />
          <IconRowsSkeleton count={1} />
        </>
      )}
      <SectionLabelSkeleton />
      <IconRowsSkeleton count={3} />
    </>
  );
}
