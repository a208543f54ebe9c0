import { useTranslation } from 'react-i18next';

import { Card, Footnote, SkeletonCard, SkeletonGroup } from '../../../components';
import { PriceBreakdown } from '../../../components/orders/PriceBreakdown';
import { useConfig } from '../../../queries/config';
import type { OrderDraft } from './useOrderDraft';

export function EstimateCard({ draft }: { draft: OrderDraft }) {
  const { t } = useTranslation();
  const percent = useConfig()?.pricing.approvalThresholdPercent;
  const { quote, quoteQuery, quoteRequest } = draft;
  if (!quote) {
    return (
      quoteQuery.isFetching && (
        <SkeletonGroup>
          <SkeletonCard />
        </SkeletonGroup>
      )
    );
  }
  return (
    <Card>
      <PriceBreakdown
        price={quote}
        totalLabel={t('orders.price.estimatedTotal')}
        estimatedKg={quoteRequest?.estimatedKg}
      />
      <Footnote icon="information-circle-outline" message={t('booking.form.approvalRule', { percent })} />
    </Card>
  );
}
