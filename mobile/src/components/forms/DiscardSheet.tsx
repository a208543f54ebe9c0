import { useTranslation } from 'react-i18next';

import type { DiscardGuard } from '../../hooks/useDiscardGuard';
import { ConfirmSheet } from '../sheets/ConfirmSheet';

export function DiscardSheet({ guard }: { guard: DiscardGuard }) {
  const { t } = useTranslation();
  return (
    <ConfirmSheet
      isVisible={guard.isConfirming}
      title={t('app.discard.title')}
      message={t('app.discard.message')}
      confirmLabel={t('app.discard.confirm')}
      cancelLabel={t('app.discard.cancel')}
      onConfirm={guard.confirmDiscard}
      onClose={guard.cancelDiscard}
      requiresConnection={false}
      isDestructive
    />
  );
}
