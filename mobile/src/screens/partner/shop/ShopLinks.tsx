import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Card, ListRow } from '../../../components';
import { useFormat } from '../../../hooks/useFormat';
import type { ShopResponse } from '../../../services/api/generated';
import { joinDetails } from '../../../utils/joinDetails';

export function ShopLinks({ shop }: { shop: ShopResponse }) {
  const { t } = useTranslation();
  const { formatRating } = useFormat();
  const navigation = useNavigation();
  const rating = joinDetails(formatRating(shop.ratingAvg), t('partner.reviews.count', { count: shop.ratingCount }));
  return (
    <Card isDivided>
      <ListRow
        icon="star-outline"
        tone="warning"
        title={t('partner.reviews.title')}
        subtitle={shop.ratingCount > 0 ? rating : t('partner.reviews.emptyTitle')}
        onPress={() => navigation.navigate('ShopReviews')}
      />
      <ListRow
        icon="receipt-outline"
        title={t('partner.history.title')}
        onPress={() => navigation.navigate('OrderHistory')}
      />
    </Card>
  );
}
