import { useTranslation } from 'react-i18next';

import { Button, Card, Footnote, ReasonSheet, SectionLabel } from '../../../components';
import { ReviewRow } from '../../../components/partners/ReviewRow';
import { useFormat } from '../../../hooks/useFormat';
import { useHideReview } from '../../../queries/operatorOrders';
import type { OrderReview, OrderSummary } from '../../../services/api/generated';
import { useActionSheet } from '../useActionSheet';

export function ReviewSection({ order, review }: { order: OrderSummary; review: OrderReview }) {
  const { t } = useTranslation();
  const { formatDayTime } = useFormat();
  const hiding = useActionSheet(useHideReview(order.id), t('operator.order.review.done'));
  return (
    <>
      <SectionLabel title={t('operator.order.review.title')} />
      <Card>
        <ReviewRow review={{ ...review, customerName: order.customer.name }} />
        {review.hiddenAt ? (
          <Footnote
            icon="eye-off-outline"
            message={t('operator.order.review.hidden', {
              time: formatDayTime(review.hiddenAt, { isMidSentence: true }),
            })}
          />
        ) : (
          <Button
            variant="danger"
            size="small"
            label={t('operator.order.review.action')}
            onPress={hiding.openSheet}
            requiresConnection
          />
        )}
      </Card>
      <ReasonSheet
        {...hiding.sheetProps}
        title={t('operator.order.review.confirmTitle')}
        message={t('operator.order.review.message')}
        reasons={[t('operator.order.review.abusive'), t('operator.order.review.personalData')]}
        confirmLabel={t('operator.order.review.confirm')}
        onConfirm={hiding.submitAction}
        isDestructive
      />
    </>
  );
}
