import {
  Card,
  Column,
  IconRowsSkeleton,
  KeyValueRowsSkeleton,
  SectionLabelSkeleton,
  Skeleton,
  StepProgressSkeleton,
  TextSkeleton,
} from '../../components';

/** Reserves the height of `ComplaintProgress` in the header while the complaint loads. */
export function ComplaintProgressSkeleton() {
  return (
    <Column gap="lg">
      <Column gap="sm">
        <Skeleton width="40%" height={30} color="onPrimaryFill" />
        <Skeleton width="60%" height={16} color="onPrimaryFill" />
      </Column>
      <StepProgressSkeleton stepCount={3} color="onPrimaryFill" />
    </Column>
  );
}

/** The submission, the step times and the links of a complaint. */
export function ComplaintSkeleton() {
  return (
    <>
      <SectionLabelSkeleton />
      <Card gap="sm">
        <TextSkeleton variant="strong" width="30%" />
        <Column>
          <TextSkeleton width="100%" />
          <TextSkeleton width="70%" />
        </Column>
      </Card>
      <SectionLabelSkeleton width="25%" />
      <Card>
        <KeyValueRowsSkeleton count={2} />
      </Card>
      <IconRowsSkeleton count={2} />
    </>
  );
}
