import { useTranslation } from 'react-i18next';

import { QueryView, Screen, StackHeader } from '../../../components';
import { ReviewList } from '../../../components/partners/ReviewList';
import { ReviewsSkeleton } from '../../../components/partners/ReviewsSkeleton';
import { useActiveAddress } from '../../../hooks/useActiveAddress';
import type { ScreenProps } from '../../../navigation/types';
import { usePartner } from '../../../queries/partners';

export function PartnerReviewsScreen({ route }: ScreenProps<'PartnerReviews'>) {
  const { t } = useTranslation();
  const query = usePartner(route.params.partnerId, useActiveAddress().address);
  return (
    <Screen header={<StackHeader title={t('partner.reviews.title')} subtitle={query.data?.name} />}>
      <QueryView query={query} skeleton={<ReviewsSkeleton />}>
        {(partner) => <ReviewList partner={partner} emptyMessage={t('booking.partner.noReviews')} />}
      </QueryView>
    </Screen>
  );
}
