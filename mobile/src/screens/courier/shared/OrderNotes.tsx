import { useTranslation } from 'react-i18next';

import { Notice } from '../../../components';
import type { OrderSummary } from '../../../services/api/generated';
import { getFirstName } from '../../../utils/getFirstName';

export function OrderNotes({ order: { notes, customer } }: { order: OrderSummary }) {
  const { t } = useTranslation();
  if (!notes) return null;
  return (
    <Notice
      icon="document-text"
      title={t('courier.job.notes', { customer: getFirstName(customer.name) })}
      message={notes}
    />
  );
}
