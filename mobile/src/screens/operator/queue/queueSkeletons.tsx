import {
  BadgeSkeleton,
  ButtonsSkeleton,
  Card,
  Column,
  KeyValueRowsSkeleton,
  Row,
  SkeletonRow,
  TextSkeleton,
} from '../../../components';
import { sizes } from '../../../constants/theme';
import { PartyRowSkeleton } from '../PartyRow';

export function QueueCardsSkeleton() {
  return [0, 1, 2].map((index) => (
    <Card key={index} gap="sm" padding="lg">
      <Row justify="space-between">
        <BadgeSkeleton />
        <TextSkeleton variant="caption" width="25%" />
      </Row>
      <SkeletonRow trailing={null} />
      <ButtonsSkeleton height={sizes.touchTarget} />
    </Card>
  ));
}

export function TransferSkeleton() {
  return (
    <>
      <Card isDivided>
        <Column>
          <Row justify="space-between">
            <TextSkeleton width="35%" />
            <BadgeSkeleton />
          </Row>
          <TextSkeleton variant="display" width="55%" />
        </Column>
        <PartyRowSkeleton />
      </Card>
      <Card isDivided>
        <SkeletonRow leading={null} />
        <KeyValueRowsSkeleton count={5} />
      </Card>
    </>
  );
}
