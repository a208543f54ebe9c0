import { NavigationContext } from '@react-navigation/native';
import { HttpStatusCode } from 'axios';
import { useContext } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../../hooks/useIsOnline';
import { getApiError, getErrorMessage } from '../../services/api/errors';
import { EmptyState } from './EmptyState';

type ErrorStateProps = { error: unknown; onRetry: () => void; isCompact?: boolean };

export function ErrorState({ error, onRetry, isCompact }: ErrorStateProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  // Undefined in `LaunchScreen`, which precedes the navigator.
  const navigation = useContext(NavigationContext);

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
  if (getApiError(error)?.status === HttpStatusCode.NotFound && navigation?.canGoBack()) {
    return (
      <EmptyState
        illustration="search"
        title={t('common.notFoundTitle')}
        message={getErrorMessage(error)}
        action={{ label: t('common.goBack'), onPress: navigation.goBack }}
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
