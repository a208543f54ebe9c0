import { useTranslation } from 'react-i18next';

import { useCancelTopup } from '../../../queries/wallet';
import { CancelButton } from '../shared/CancelButton';

export function CancelTopupButton({ topupId }: { topupId: string }) {
  const { t } = useTranslation();
  return (
    <CancelButton
      variant="danger"
      label={t('wallet.topup.cancel')}
      title={t('wallet.topup.cancelTitle')}
      message={t('wallet.topup.cancelMessage')}
      mutation={useCancelTopup(topupId)}
    />
  );
}
