import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/useFormat';
import type { ReviewResponse } from '../../services/api/generated';
import { ListRow } from '../display/ListRow';
import { Stars } from '../display/Stars';
import { Column } from '../primitives/Flex';
import { Text } from '../primitives/Text';

export function ReviewRow({ review }: { review: ReviewResponse }) {
  const { t } = useTranslation();
  const { formatDay } = useFormat();
  return (
    <Column gap="xs">
      <ListRow
        title={review.customerName ?? t('partner.reviews.formerCustomer')}
        subtitle={formatDay(review.createdAt)}
        trailing={<Stars rating={review.stars} />}
      />
      {review.comment ? <Text>{review.comment}</Text> : null}
    </Column>
  );
}
