import {
  Card,
  Column,
  FooterSkeleton,
  Row,
  SectionLabelSkeleton,
  SkeletonGroup,
  SkeletonList,
  TextSkeleton,
  TitleSkeleton,
} from '../../../components';
import { PartnerLayout } from './PartnerLayout';

export function PartnerProfileSkeleton() {
  return (
    <PartnerLayout footer={<FooterSkeleton />}>
      <SkeletonGroup>
        <TitleSkeleton subtitleVariant="caption" />
        <Card padding="md">
          <Row>
            {[0, 1, 2].map((index) => (
              <Column key={index} flex={1} align="center">
                <TextSkeleton variant="strong" width="50%" />
                <TextSkeleton variant="caption" width="70%" />
              </Column>
            ))}
          </Row>
        </Card>
        <SectionLabelSkeleton width="20%" />
        <SkeletonList variant="rows" count={5} />
      </SkeletonGroup>
    </PartnerLayout>
  );
}
