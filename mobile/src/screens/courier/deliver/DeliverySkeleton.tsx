import { ButtonsSkeleton, Card, ChipsSkeleton, Column, TextSkeleton } from '../../../components';
import limits from '../../../constants/limits.generated.json';
import { radii } from '../../../constants/theme';
import { CustomerSummarySkeleton } from '../shared/CustomerSummary';

const DIGIT_BOX_HEIGHT = 58;

export function DeliverySkeleton() {
  return (
    <>
      <CustomerSummarySkeleton />
      <ChipsSkeleton widths={[124, 140]} />
      <Card gap="lg" padding="lg">
        <Column gap="xs">
          <TextSkeleton variant="heading" width="60%" />
          <TextSkeleton width="80%" />
        </Column>
        <ButtonsSkeleton count={limits.deliveryCodeLength} height={DIGIT_BOX_HEIGHT} radius={radii.field} />
        <TextSkeleton variant="caption" width="25%" />
      </Card>
    </>
  );
}
