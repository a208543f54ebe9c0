import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Card, KeyValueRow, ListRow, Row, ServiceTile, Text } from '../../components';
import { ComplaintStatusBadge } from '../../components/complaints/ComplaintStatusBadge';
import { useFormat } from '../../hooks/useFormat';
import type { ComplaintResponse } from '../../services/api/generated';
import { joinDetails } from '../../utils/joinDetails';

export function ComplaintCard({ complaint }: { complaint: ComplaintResponse }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDay, formatSignedRupiah } = useFormat();
  return (
    <Card gap="sm" onPress={() => navigation.navigate('ComplaintDetail', { complaintId: complaint.id })}>
      <Row justify="space-between" isWrapping>
        <Text variant="captionStrong" color="textMuted">
          {joinDetails(complaint.orderCode, formatDay(complaint.createdAt))}
        </Text>
        <ComplaintStatusBadge status={complaint.status} />
      </Row>
      <ListRow
        leading={<ServiceTile kind={complaint.serviceKind} />}
        title={joinDetails(t(`complaints.kinds.${complaint.kind}`), t(`complaints.categories.${complaint.category}`))}
        subtitle={complaint.description}
        subtitleLines={2}
      />
      {complaint.payout !== null && (
        <KeyValueRow
          label={t(complaint.isClaim ? 'complaints.payout' : 'complaints.refund')}
          value={formatSignedRupiah(complaint.payout)}
          valueColor="success"
        />
      )}
    </Card>
  );
}
