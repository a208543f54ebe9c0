import { useTranslation } from 'react-i18next';

import {
  Card,
  Column,
  EmptyState,
  PagedList,
  QueryView,
  Row,
  Screen,
  StackHeader,
  Stars,
  Text,
} from '../../../components';
import { ReviewRow } from '../../../components/partners/ReviewRow';
import { useFormat } from '../../../hooks/useFormat';
import { usePartnerReviews } from '../../../queries/reviews';
import { useShop } from '../../../queries/shop';
import type { ShopResponse } from '../../../services/api/generated';

function ReviewList({ shop: { id, ratingAvg, ratingCount } }: { shop: ShopResponse }) {
  const { t } = useTranslation();
  const { formatRating } = useFormat();
  const summary = (
    <Card>
      <Row gap="lg">
        <Text variant="display">{formatRating(ratingAvg)}</Text>
        <Column gap="xs" flex={1} align="flex-start">
          <Stars rating={ratingAvg} size={20} />
          <Text color="textMuted">{t('partner.reviews.count', { count: ratingCount })}</Text>
        </Column>
      </Row>
    </Card>
  );
  return (
    <PagedList
      variant="rows"
      query={usePartnerReviews(id)}
      header={ratingCount > 0 && summary}
      empty={
        <EmptyState
          illustration="reviews"
          title={t('partner.reviews.emptyTitle')}
          message={t('partner.reviews.emptyMessage')}
        />
      }
      renderItem={(review) => <ReviewRow review={review} />}
    />
  );
}

export function ShopReviewsScreen() {
  const { t } = useTranslation();
  return (
    <Screen header={<StackHeader title={t('partner.reviews.title')} />}>
      <QueryView query={useShop()}>{(shop) => <ReviewList shop={shop} />}</QueryView>
    </Screen>
  );
}
