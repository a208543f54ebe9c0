import { useTranslation } from 'react-i18next';

import { useAdapters } from '../../services/adapters/AdaptersContext';
import type { LocationFailure } from '../../services/location';
import { Notice } from '../feedback/Notice';

export function LocationFailureNotice({ failure }: { failure: LocationFailure }) {
  const { t } = useTranslation();
  const { openSettings } = useAdapters();
  return (
    <Notice
      tone="warning"
      title={t(`address.location.${failure}.title`)}
      message={t(`address.location.${failure}.message`)}
      action={failure === 'blocked' ? { label: t('address.location.openSettings'), onPress: openSettings } : undefined}
    />
  );
}
