import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../../hooks/useIsOnline';
import type { QueryState } from '../data/QueryFallback';
import { Notice } from '../feedback/Notice';

export function RefreshFailureNotice({ query }: { query: QueryState }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  if (!query.error || query.isFetching || !isOnline) return null;
  return (
    <Notice
      tone="warning"
      message={t('orders.detail.refreshFailed')}
      action={{ label: t('common.retry'), onPress: query.refetch }}
    />
  );
}
