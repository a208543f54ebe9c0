import {
  ButtonsSkeleton,
  Card,
  IconRowsSkeleton,
  KeyValueRowsSkeleton,
  SectionLabelSkeleton,
} from '../../../components';

export function PersonSkeleton() {
  return (
    <>
      <SectionLabelSkeleton width="20%" />
      <IconRowsSkeleton count={2} />
      <SectionLabelSkeleton width="25%" />
      <Card>
        <KeyValueRowsSkeleton count={3} />
      </Card>
      <ButtonsSkeleton />
    </>
  );
}
