import { useTranslation } from 'react-i18next';

import type { ComplaintResponse } from '../../services/api/generated';
import { PhotoThumbnail } from '../photos/PhotoThumbnail';
import { Column, Row } from '../primitives/Flex';
import { Text } from '../primitives/Text';

/** The category, description and photos of `complaint`. Has no padding. */
export function ComplaintContent({ complaint }: { complaint: ComplaintResponse }) {
  const { t } = useTranslation();
  return (
    <Column gap="sm">
      <Text variant="strong">{t(`complaints.categories.${complaint.category}`)}</Text>
      <Text selectable>{complaint.description}</Text>
      {complaint.photoUrls.length > 0 && (
        <Row isWrapping>
          {complaint.photoUrls.map((url, index) => (
            <PhotoThumbnail key={url} url={url} label={t('photos.viewAt', { position: index + 1 })} />
          ))}
        </Row>
      )}
    </Column>
  );
}
