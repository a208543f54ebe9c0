import {
  ButtonsSkeleton,
  Card,
  Column,
  KeyValueRowsSkeleton,
  SectionLabelSkeleton,
  Skeleton,
  SkeletonRow,
  TextSkeleton,
} from '../../../components';
import { THUMBNAIL_SIZE } from '../../../components/photos/PhotoThumbnail';
import { radii, sizes } from '../../../constants/theme';
import { PartyRowSkeleton } from '../PartyRow';

export function CaseEvidenceSkeleton() {
  return (
    <>
      <Card padding="lg">
        <SkeletonRow trailing={null} />
      </Card>
      <SectionLabelSkeleton width="20%" />
      <Card>
        <TextSkeleton variant="caption" width="90%" />
        <ButtonsSkeleton height={sizes.touchTarget} />
      </Card>
    </>
  );
}

export function CaseSkeleton() {
  return (
    <>
      <Card isDivided>
        <PartyRowSkeleton />
        <Column gap="sm">
          <TextSkeleton variant="strong" width="25%" />
          <Column>
            <TextSkeleton width="100%" />
            <TextSkeleton width="60%" />
          </Column>
          <Skeleton width={THUMBNAIL_SIZE} height={THUMBNAIL_SIZE} radius={radii.field} />
        </Column>
        <KeyValueRowsSkeleton count={1} />
      </Card>
      <CaseEvidenceSkeleton />
    </>
  );
}
