import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/useFormat';
import { usePartnerReviews } from '../../queries/reviews';
import type { PartnerIdentity } from '../../services/api/generated';
import { PagedList } from '../data/PagedList';
import { Card } from '../display/Card';
import { Stars } from '../display/Stars';
import { EmptyState } from '../feedback/EmptyState';
import { Column, Row } from '../primitives/Flex';
import { Text } from '../primitives/Text';
import { ReviewRow } from './ReviewRow';
import { ReviewRowsSkeleton } from './ReviewsSkeleton';

type ReviewListProps = { partner: PartnerIdentity; emptyMessage: string };

export function ReviewList({ partner: { id, ratingAvg, ratingCount }, emptyMessage }: ReviewListProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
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
      skeleton={<ReviewRowsSkeleton />}
      empty={
        <EmptyState
          illustration="reviews"
          title={t('partner.reviews.emptyTitle')}
          message={emptyMessage}
          action={{ label: t('common.goBack'), onPress: navigation.goBack }}
        />
      }
      renderItem={(review) => <ReviewRow review={review} />}
    />
  );
}
