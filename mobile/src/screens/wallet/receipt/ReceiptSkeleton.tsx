import { BadgeSkeleton, Card, Column, KeyValueRowsSkeleton, Skeleton, TextSkeleton } from '../../../components';
import { radii } from '../../../constants/theme';

export function ReceiptSkeleton() {
  return (
    <Card isDivided gap="lg" padding="lg">
      <Column align="center" gap="sm">
        <Skeleton width={48} height={48} radius={radii.field} />
        <TextSkeleton variant="display" width="50%" />
        <BadgeSkeleton />
      </Column>
      <KeyValueRowsSkeleton count={5} />
      <KeyValueRowsSkeleton count={3} />
      <KeyValueRowsSkeleton count={1} />
      <KeyValueRowsSkeleton count={2} />
    </Card>
  );
}
