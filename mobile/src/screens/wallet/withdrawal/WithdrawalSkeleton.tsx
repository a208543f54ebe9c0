import { Card, ChipsSkeleton, FieldSkeleton, SectionLabelSkeleton, TextSkeleton } from '../../../components';

export function WithdrawalSkeleton() {
  return (
    <>
      <Card>
        <FieldSkeleton hasHint />
      </Card>
      <SectionLabelSkeleton width="20%" />
      <Card>
        <ChipsSkeleton widths={[60, 80, 56, 56, 56, 104, 88]} />
        <FieldSkeleton />
        <FieldSkeleton hasHint />
      </Card>
      <TextSkeleton variant="caption" width="85%" />
    </>
  );
}
