import { useNavigation } from '@react-navigation/native';
import { HttpStatusCode } from 'axios';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../../hooks/useIsOnline';
import { getApiError, getErrorMessage } from '../../services/api/errors';
import { EmptyState } from './EmptyState';

type ErrorStateProps = { error: unknown; onRetry: () => void; isCompact?: boolean };

function NotFoundState({ message, isCompact }: { message: string; isCompact?: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      illustration="search"
      title={t('common.notFoundTitle')}
      message={message}
      action={{ label: t('common.goBack'), onPress: navigation.goBack }}
      isCompact={isCompact}
    />
  );
}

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
  if (getApiError(error)?.status === HttpStatusCode.NotFound) {
    return <NotFoundState message={getErrorMessage(error)} isCompact={isCompact} />;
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
