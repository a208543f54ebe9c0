import { Card, Column, Row, Skeleton } from '../../../components';
import { radii } from '../../../constants/theme';

/** The footnote above the first days' cards, each with its switch. */
export function HoursSkeleton() {
  return (
    <>
      <Column gap="sm">
        <Skeleton height={12} />
        <Skeleton height={12} />
        <Skeleton width="30%" height={12} />
      </Column>
      {[0, 1, 2, 3].map((index) => (
        <Card key={index} gap="lg">
          <Row>
            <Column flex={1} gap="sm">
              <Skeleton width="30%" height={16} />
              <Skeleton width="40%" height={12} />
            </Column>
            <Skeleton width={50} height={30} radius={radii.full} />
          </Row>
          <Skeleton width="30%" height={24} />
        </Card>
      ))}
    </>
  );
}
