import { useTranslation } from 'react-i18next';

import { Badge } from '../../../components';
import type { OrderSummary } from '../../../services/api/generated';
import { getFirstName } from '../../../utils/getFirstName';

export function ReturnCourierBadge({ courier }: Pick<OrderSummary, 'courier'>) {
  const { t } = useTranslation();
  if (!courier) return <Badge label={t('partner.board.findingCourier')} />;
  return (
    <Badge
      tone="success"
      icon="bicycle"
      label={t('partner.board.courierComing', { name: getFirstName(courier.name) })}
    />
  );
}
