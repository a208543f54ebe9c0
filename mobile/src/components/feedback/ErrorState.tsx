import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../../hooks/useIsOnline';
import { getErrorMessage } from '../../services/api/errors';
import { EmptyState } from './EmptyState';

type ErrorStateProps = { error: unknown; onRetry: () => void; isCompact?: boolean };

export function ErrorState({ error, onRetry, isCompact }: ErrorStateProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();

  // Queries resume on reconnection, so the offline state needs no retry button.
  if (!isOnline) {
    return (
      <EmptyState
        illustration="offline"
        title={t('common.offline.stateTitle')}
        message={t('common.offline.stateMessage')}
        isCompact={isCompact}
      />
    );
  }
  return (
    <EmptyState
      illustration="error"
      title={t('common.errorTitle')}
      message={getErrorMessage(error)}
      action={{ label: t('common.retry'), icon: 'refresh', onPress: onRetry }}
      isCompact={isCompact}
    />
  );
}
