import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { ButtonAction } from '../../../components';
import { useAddresses } from '../../../queries/addresses';

/** Returns the action that switches the active address, or that adds the first one. */
export function useAddressAction(): ButtonAction {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasNoAddress = useAddresses().data?.length === 0;
  return hasNoAddress
    ? { label: t('booking.addAddress'), onPress: () => navigation.navigate('AddressSearch') }
    : { label: t('booking.changeAddress'), onPress: () => navigation.navigate('Addresses', { isPicker: true }) };
}
