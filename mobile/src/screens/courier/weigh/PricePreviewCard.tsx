import { useTranslation } from 'react-i18next';

import { Card, Footnote, KeyValueRowsSkeleton, Notice, SkeletonGroup } from '../../../components';
import { PriceBreakdown } from '../../../components/orders/PriceBreakdown';
import { opacities } from '../../../constants/theme';
import { getErrorMessage } from '../../../services/api/errors';
import type { PricePreview } from './useWeighingForm';

export function PricePreviewCard({ preview }: { preview: PricePreview }) {
  const { t } = useTranslation();
  const { query, measurement, isOutdated, fieldErrors } = preview;
  const isInvalid = Object.keys(fieldErrors).length > 0;

  if (!measurement || isInvalid) {
    return (
      <Card variant="muted">
        <Footnote
          icon="pricetag-outline"
          message={t(isInvalid ? 'courier.weigh.previewInvalid' : 'courier.weigh.previewEmpty')}
        />
      </Card>
    );
  }
  if (query.error) {
    return (
      <Notice
        tone="danger"
        message={getErrorMessage(query.error)}
        action={{ label: t('common.retry'), onPress: query.refetch }}
      />
    );
  }
  if (!query.data) {
    return (
      <SkeletonGroup>
        <Card isDivided>
          <KeyValueRowsSkeleton count={4} />
          <KeyValueRowsSkeleton count={1} />
        </Card>
      </SkeletonGroup>
    );
  }

  return (
    <Card variant="highlighted" style={isOutdated && { opacity: opacities.disabled }}>
      <PriceBreakdown price={query.data} measuredKg={measurement.weightKg} totalVariant="title" />
    </Card>
  );
}
