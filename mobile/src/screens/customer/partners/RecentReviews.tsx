import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Card, ListRow, QueryView, SectionLabel, SkeletonList } from '../../../components';
import { ReviewRow } from '../../../components/partners/ReviewRow';
import { getPageItems } from '../../../queries/cursorQuery';
import { usePartnerReviews } from '../../../queries/reviews';

const MAX_REVIEW_COUNT = 3;

export function RecentReviews({ partnerId }: { partnerId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = usePartnerReviews(partnerId);
  const reviews = getPageItems(query.data);
  const seeAllAction = {
    label: t('common.seeAll'),
    onPress: () => navigation.navigate('PartnerReviews', { partnerId }),
  };
  return (
    <>
      <SectionLabel
        title={t('partner.reviews.title')}
        action={reviews.length > MAX_REVIEW_COUNT ? seeAllAction : undefined}
      />
      <QueryView isInline query={query} skeleton={<SkeletonList variant="rows" count={MAX_REVIEW_COUNT} />}>
        {() => (
          <Card isDivided>
            {reviews.length === 0 && (
              <ListRow
                icon="star-outline"
                title={t('partner.reviews.emptyTitle')}
                subtitle={t('booking.partner.noReviews')}
              />
            )}
            {reviews.slice(0, MAX_REVIEW_COUNT).map((review) => (
              <ReviewRow key={review.id} review={review} />
            ))}
          </Card>
        )}
      </QueryView>
    </>
  );
}
