import { useTranslation } from 'react-i18next';

import { openLink } from '../../../components/account/openLink';
import { useAdapters } from '../../../services/adapters/AdaptersContext';

/** Opens a checkout URL outside the app, where the gateway can hand over to a bank or e-wallet app. */
export function useOpenCheckout(): (checkoutUrl: string) => void {
  const { t } = useTranslation();
  const { apiUrl } = useAdapters();
  return (checkoutUrl) => openLink(new URL(checkoutUrl, apiUrl).href, t('wallet.checkout.openFailed'));
}
