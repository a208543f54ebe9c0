import { useTranslation } from 'react-i18next';

import { Button, Footnote, KeyValueRow, ListRow, ServiceTile } from '../../../components';
import { useFormat } from '../../../hooks/useFormat';
import type { CaseResponse } from '../../../services/api/generated';
import { joinDetails } from '../../../utils/joinDetails';

export function CaseSummary({ complaint, onOpen }: { complaint: CaseResponse; onOpen: () => void }) {
  const { t } = useTranslation();
  const { formatRupiah } = useFormat();
  const photoCount = complaint.photoUrls.length;
  return (
    <>
      <ListRow
        leading={<ServiceTile kind={complaint.serviceKind} />}
        title={joinDetails(t(`complaints.categories.${complaint.category}`), complaint.orderCode)}
        subtitle={joinDetails(
          photoCount > 0 && t('complaints.photoCount', { count: photoCount }),
          complaint.description,
        )}
        subtitleLines={2}
      />
      {complaint.isClaim && (
        <KeyValueRow label={t('operator.cases.limits.claim')} value={formatRupiah(complaint.maxAmount)} />
      )}
      {complaint.operatorName !== null && (
        <Footnote icon="eye-outline" message={t('operator.queue.reviewedBy', { name: complaint.operatorName })} />
      )}
      <Button variant="primary" size="small" label={t(`operator.queue.review.${complaint.kind}`)} onPress={onOpen} />
    </>
  );
}
