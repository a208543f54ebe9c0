import { Card, Row, Skeleton, SkeletonList } from '../../components';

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
