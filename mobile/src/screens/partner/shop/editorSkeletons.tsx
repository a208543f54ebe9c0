import {
  ButtonsSkeleton,
  Card,
  ChipsSkeleton,
  Column,
  FieldSkeleton,
  Row,
  SectionLabelSkeleton,
  Skeleton,
  SkeletonRow,
  SwitchSkeleton,
  TextSkeleton,
} from '../../../components';
import { PhotoFieldSkeleton } from '../../../components/photos/PhotoField';
import { SERVICE_KINDS } from '../../../constants/serviceKinds';
import { radii, sizes } from '../../../constants/theme';
import { MediaCard } from './MediaCard';

const KIND_TILE_HEIGHT = 84;

export function ProfileFormSkeleton() {
  return (
    <>
      <Card>
        <FieldSkeleton />
      </Card>
      <MediaCard>
        <PhotoFieldSkeleton />
      </MediaCard>
    </>
  );
}

export function LocationFormSkeleton() {
  return (
    <>
      <MediaCard>
        <ButtonsSkeleton count={2} height={sizes.touchTarget} />
      </MediaCard>
      <Card>
        <FieldSkeleton hasHint />
      </Card>
    </>
  );
}

export function HoursFormSkeleton() {
  return (
    <>
      <Column>
        <TextSkeleton variant="caption" width="100%" />
        <TextSkeleton variant="caption" width="100%" />
        <TextSkeleton variant="caption" width="30%" />
      </Column>
      {[0, 1, 2, 3, 4].map((index) => (
        <Card key={index} gap="lg">
          <SkeletonRow leading={null} trailing={<SwitchSkeleton />} />
          <TextSkeleton width="30%" />
        </Card>
      ))}
    </>
  );
}

function KindPickerSkeleton() {
  return (
    <Row isWrapping>
      {SERVICE_KINDS.map((kind) => (
        <Column key={kind} style={{ flexBasis: '30%', flexGrow: 1 }}>
          <Skeleton height={KIND_TILE_HEIGHT} radius={radii.card} />
        </Column>
      ))}
    </Row>
  );
}

export function ServiceFormSkeleton({ isNew }: { isNew: boolean }) {
  return (
    <>
      {isNew ? (
        <KindPickerSkeleton />
      ) : (
        <Card padding="lg">
          <SkeletonRow trailing={<SwitchSkeleton />} />
        </Card>
      )}
      <SectionLabelSkeleton width="20%" />
      <Card>
        <ChipsSkeleton widths={[82, 82]} />
        <FieldSkeleton hasHint />
      </Card>
      <SectionLabelSkeleton width="20%" />
      <Card>
        <ChipsSkeleton widths={[72, 86]} />
        <FieldSkeleton />
      </Card>
    </>
  );
}
