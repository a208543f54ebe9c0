import {
  Card,
  ChartSkeleton,
  Column,
  IconRowSkeleton,
  KeyValueRowsSkeleton,
  Row,
  TextSkeleton,
} from '../../../components';

export function PeriodReportSkeleton() {
  return (
    <>
      <ChartSkeleton>
        <KeyValueRowsSkeleton count={1} />
        <Column>
          <TextSkeleton variant="caption" width="90%" />
          <TextSkeleton variant="caption" width="25%" />
        </Column>
      </ChartSkeleton>
      <Row gap="md">
        {[0, 1].map((index) => (
          <Card key={index} gap="sm" style={{ flex: 1 }}>
            <TextSkeleton width="60%" />
            <TextSkeleton variant="title" width="40%" />
            <TextSkeleton width="70%" />
          </Card>
        ))}
      </Row>
      <ChartSkeleton />
    </>
  );
}

export function ReconciliationSkeleton() {
  return (
    <Card isDivided>
      <IconRowSkeleton />
      <KeyValueRowsSkeleton count={1} />
      <KeyValueRowsSkeleton count={5} />
      <KeyValueRowsSkeleton count={1} />
    </Card>
  );
}
