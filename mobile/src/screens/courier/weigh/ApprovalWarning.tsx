import { useTranslation } from 'react-i18next';

import { Column, Footnote, KeyValueRow } from '../../../components';
import { useOrderText } from '../../../components/orders/useOrderText';
import { opacities } from '../../../constants/theme';
import { useFormat } from '../../../hooks/useFormat';
import type { OrderSummary } from '../../../services/api/generated';
import { getFirstName } from '../../../utils/getFirstName';
import type { PricePreview } from './useWeighingForm';

type ApprovalWarningProps = {
  order: OrderSummary;
  preview: PricePreview;
  /** Repeats the total, for a footer that covers the last row of `PricePreviewCard`. */
  hasTotal?: boolean;
};

/** Renders nothing unless `preview` has a valid price that the customer must approve. */
export function ApprovalWarning({ order, preview, hasTotal = false }: ApprovalWarningProps) {
  const { t } = useTranslation();
  const { formatEstimate } = useOrderText();
  const { formatRupiah } = useFormat();
  const { query, measurement, isOutdated } = preview;
  if (!measurement || query.error || !query.data?.requiresApproval) return null;

  return (
    <Column gap="xs" style={isOutdated && { opacity: opacities.disabled }}>
      {hasTotal && <KeyValueRow isTotal label={t('common.total')} value={formatRupiah(query.data.total)} />}
      <Footnote
        icon="warning"
        color="warning"
        message={t('courier.weigh.needsApproval', {
          estimate: formatEstimate(order),
          customer: getFirstName(order.customer.name),
        })}
      />
    </Column>
  );
}
