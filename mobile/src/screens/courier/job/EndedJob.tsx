import { useTranslation } from 'react-i18next';

import { Card, EmptyState, ListRow, Text, useAnnouncement, type IllustrationName } from '../../../components';
import { ReportProblemLink } from '../../../components/complaints/ReportProblemLink';
import { CloseNotice } from '../../../components/orders/CloseNotice';
import { useFormat } from '../../../hooks/useFormat';
import type { OrderSummary } from '../../../services/api/generated';
import { getJobOutcome, isPaidOutcome, type JobOutcome } from '../shared/jobPhase';
import { JobDetails } from './JobDetails';

const ILLUSTRATION_BY_OUTCOME: Record<JobOutcome, IllustrationName> = {
  dropped_off: 'cleaning',
  delivered: 'done',
  cancelled: 'cancelled',
  closed: 'cancelled',
  reassigned: 'pickup',
};

export function ReassignedJob() {
  const { t } = useTranslation();
  const title = t('courier.outcomes.reassigned.title');
  const message = t('courier.outcomes.reassigned.message');
  useAnnouncement(`${title}. ${message}`);
  return <EmptyState illustration={ILLUSTRATION_BY_OUTCOME.reassigned} title={title} message={message} />;
}

export function EndedJob({ order }: { order: OrderSummary }) {
  const { t } = useTranslation();
  const { formatSignedRupiah } = useFormat();
  const outcome = getJobOutcome(order);
  const title = t(`courier.outcomes.${outcome}.title`);
  const message = t(`courier.outcomes.${outcome}.message`, { shop: order.partner.name });
  useAnnouncement(`${title}. ${message}`);

  return (
    <>
      <EmptyState illustration={ILLUSTRATION_BY_OUTCOME[outcome]} title={title} message={message} />
      {isPaidOutcome(outcome) ? (
        <Card variant="highlighted">
          <ListRow
            title={t('courier.outcomes.earned')}
            trailing={<Text variant="title">{formatSignedRupiah(order.legPay)}</Text>}
          />
        </Card>
      ) : (
        <CloseNotice order={order} />
      )}
      <JobDetails order={order} />
      <ReportProblemLink order={order} />
    </>
  );
}
