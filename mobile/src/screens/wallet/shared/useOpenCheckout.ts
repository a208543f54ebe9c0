import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { showErrorToast } from '../../../components';
import { useAdapters } from '../../../services/adapters/AdaptersContext';

/** Opens a checkout URL outside the app, where the gateway can hand over to a bank or e-wallet app. */
export function useOpenCheckout(): (checkoutUrl: string) => void {
  const { t } = useTranslation();
  const { apiUrl } = useAdapters();
  return (checkoutUrl) => {
    Linking.openURL(new URL(checkoutUrl, apiUrl).href).catch(() => showErrorToast(t('wallet.checkout.openFailed')));
  };
}
