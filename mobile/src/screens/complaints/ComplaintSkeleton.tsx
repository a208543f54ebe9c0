import { Card, Column, Row, Skeleton, SkeletonList } from '../../components';

/** Reserves the height of `ComplaintProgress` in the header while the complaint loads. */
export function ComplaintProgressSkeleton() {
  return (
    <Column gap="lg">
      <Column gap="sm">
        <Skeleton width="40%" height={30} color="onPrimaryFill" />
        <Skeleton width="60%" height={16} color="onPrimaryFill" />
      </Column>
      <Row gap="xs">
        {[0, 1, 2].map((index) => (
          <Column key={index} flex={1} gap="md" align="center">
            <Skeleton height={5} color="onPrimaryFill" />
            <Skeleton width="40%" height={13} color="onPrimaryFill" />
          </Column>
        ))}
      </Row>
    </Column>
  );
}

/** The submission, the step times and the links of a complaint. */
export function ComplaintSkeleton() {
  return (
    <>
      <Skeleton width="35%" height={14} />
      <Card>
        <Skeleton width="30%" height={16} />
        <Skeleton height={12} />
        <Skeleton width="70%" height={12} />
      </Card>
      <Skeleton width="25%" height={14} />
      <Card gap="lg">
        {[0, 1].map((index) => (
          <Row key={index} justify="space-between">
            <Skeleton width="30%" height={12} />
            <Skeleton width="35%" height={12} />
          </Row>
        ))}
      </Card>
      <SkeletonList variant="rows" count={2} />
    </>
  );
}
