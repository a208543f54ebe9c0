import { useTranslation } from 'react-i18next';

import { Card, KeyValueRow, ListRow, Screen, SectionLabel, ServiceTile, StackHeader } from '../../components';
import { ComplaintContent } from '../../components/complaints/ComplaintContent';
import { ScreenFallback } from '../../components/data/ScreenFallback';
import { HeroBody } from '../../components/orders/HeroBody';
import { sizes } from '../../constants/theme';
import { useFormat } from '../../hooks/useFormat';
import type { ScreenProps } from '../../navigation/types';
import { useComplaint } from '../../queries/complaints';
import type { ComplaintResponse } from '../../services/api/generated';
import { ComplaintOutcome } from './ComplaintOutcome';
import { ComplaintProgress } from './ComplaintProgress';
import { ComplaintSkeleton } from './ComplaintSkeleton';

function StepTimes({ complaint: { createdAt, reviewStartedAt, decidedAt } }: { complaint: ComplaintResponse }) {
  const { t } = useTranslation();
  const { formatDayTime } = useFormat();
  return (
    <Card gap="sm">
      <KeyValueRow label={t('complaints.detail.sentAt')} value={formatDayTime(createdAt)} />
      {reviewStartedAt !== null && (
        <KeyValueRow label={t('complaints.detail.reviewStartedAt')} value={formatDayTime(reviewStartedAt)} />
      )}
      {decidedAt !== null && <KeyValueRow label={t('complaints.detail.decidedAt')} value={formatDayTime(decidedAt)} />}
    </Card>
  );
}

export function ComplaintDetailScreen({ navigation, route }: ScreenProps<'ComplaintDetail'>) {
  const { t } = useTranslation();
  const query = useComplaint(route.params.complaintId);
  const complaint = query.data;
  if (!complaint) {
    return <ScreenFallback title={t('complaints.kinds.complaint')} query={query} skeleton={<ComplaintSkeleton />} />;
  }
  return (
    <Screen header={<StackHeader title={t(`complaints.kinds.${complaint.kind}`)} subtitle={complaint.orderCode} />}>
      <HeroBody hero={<ComplaintProgress complaint={complaint} />} onRefresh={query.refetch}>
        <ComplaintOutcome complaint={complaint} />
        <SectionLabel title={t('complaints.detail.submission')} />
        <Card>
          <ComplaintContent complaint={complaint} />
        </Card>
        <SectionLabel title={t('complaints.detail.progress')} />
        <StepTimes complaint={complaint} />
        <Card isDivided>
          <ListRow
            leading={<ServiceTile kind={complaint.serviceKind} size={sizes.touchTarget} />}
            title={t('complaints.detail.order', { code: complaint.orderCode })}
            subtitle={complaint.shopName}
            onPress={() => navigation.navigate('OrderDetail', { orderId: complaint.orderId })}
          />
          <ListRow
            icon="help-buoy-outline"
            title={t('common.contactSupport')}
            onPress={() => navigation.navigate('Help')}
          />
        </Card>
      </HeroBody>
    </Screen>
  );
}
