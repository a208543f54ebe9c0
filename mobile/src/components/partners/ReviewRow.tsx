import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/useFormat';
import type { ReviewResponse } from '../../services/api/generated';
import { Avatar } from '../display/Avatar';
import { ListRow } from '../display/ListRow';
import { Stars } from '../display/Stars';
import { Column } from '../primitives/Flex';
import { Text } from '../primitives/Text';

export function ReviewRow({ review }: { review: ReviewResponse }) {
  const { t } = useTranslation();
  const { formatDay } = useFormat();
  const name = review.customerName ?? t('partner.reviews.formerCustomer');
  return (
    <Column gap="xs">
      <ListRow
        leading={<Avatar name={name} />}
        title={name}
        subtitle={formatDay(review.createdAt)}
        trailing={<Stars rating={review.stars} />}
      />
      {review.comment ? <Text>{review.comment}</Text> : null}
    </Column>
  );
}
