import { useTranslation } from 'react-i18next';

import { Footnote } from '../../../components';
import { useOrderText } from '../../../components/orders/useOrderText';
import type { OrderSummary } from '../../../services/api/generated';
import { getFirstName } from '../../../utils/getFirstName';
import type { PricePreview } from './useWeighingForm';

/** Renders nothing unless `preview` has a valid price that the customer must approve. */
export function ApprovalWarning({ order, preview }: { order: OrderSummary; preview: PricePreview }) {
  const { t } = useTranslation();
  const { formatEstimate } = useOrderText();
  const { query, measurement } = preview;
  if (!measurement || query.error || !query.data?.requiresApproval) return null;

  return (
    <Footnote
      icon="warning"
      color="warning"
      message={t('courier.weigh.needsApproval', {
        estimate: formatEstimate(order),
        customer: getFirstName(order.customer.name),
      })}
    />
  );
}
