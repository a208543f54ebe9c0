import { useTranslation } from 'react-i18next';

import { Notice } from '../../../components';
import { useFormat } from '../../../hooks/useFormat';
import { getErrorMessage } from '../../../services/api/errors';
import type { OrderDraft } from './useOrderDraft';

/** Reports a balance shortfall, or a quote failure that belongs to no field. */
export function QuoteNotice({ draft: { quote, quoteQuery, serviceError, addressError } }: { draft: OrderDraft }) {
  const { t } = useTranslation();
  const { formatRupiah } = useFormat();
  if (quoteQuery.isError && !serviceError && !addressError) {
    const retryAction = { label: t('common.retry'), onPress: quoteQuery.refetch };
    return <Notice tone="danger" message={getErrorMessage(quoteQuery.error)} action={retryAction} />;
  }
  if (!quote?.balanceShortfall) return null;
  return (
    <Notice
      tone="warning"
      icon="wallet"
      message={t('booking.form.shortfall', { amount: formatRupiah(quote.balanceShortfall) })}
    />
  );
}
