import { useTranslation } from 'react-i18next';

import { useAdapters } from '../../services/adapters/AdaptersContext';
import type { LocationFailure } from '../../services/location';
import { Notice } from '../feedback/Notice';

type LocationFailureNoticeProps = {
  failure: LocationFailure;
  /** Replaces the default message, which refers to a search field. */
  message?: string;
};

export function LocationFailureNotice({ failure, message }: LocationFailureNoticeProps) {
  const { t } = useTranslation();
  const { openSettings } = useAdapters();
  return (
    <Notice
      tone="warning"
      title={t(`address.location.${failure}.title`)}
      message={message ?? t(`address.location.${failure}.message`)}
      action={failure === 'blocked' ? { label: t('address.location.openSettings'), onPress: openSettings } : undefined}
    />
  );
}
