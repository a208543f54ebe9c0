import { useTranslation } from 'react-i18next';

import { QueryView, Screen, StackHeader } from '../../../components';
import { ReviewList } from '../../../components/partners/ReviewList';
import { ReviewsSkeleton } from '../../../components/partners/ReviewsSkeleton';
import { useShop } from '../../../queries/shop';

export function ShopReviewsScreen() {
  const { t } = useTranslation();
  return (
    <Screen header={<StackHeader title={t('partner.reviews.title')} />}>
      <QueryView query={useShop()} skeleton={<ReviewsSkeleton />}>
        {(shop) => <ReviewList partner={shop} emptyMessage={t('partner.reviews.emptyMessage')} />}
      </QueryView>
    </Screen>
  );
}
