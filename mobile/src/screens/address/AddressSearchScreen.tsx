import { useTranslation } from 'react-i18next';

import { Screen, StackHeader } from '../../components';
import { PlaceSearch } from '../../components/map/PlaceSearch';
import { useActiveAddress } from '../../hooks/useActiveAddress';
import type { ScreenProps } from '../../navigation/types';

export function AddressSearchScreen({ navigation }: ScreenProps<'AddressSearch'>) {
  const { t } = useTranslation();
  const { address } = useActiveAddress();
  return (
    <Screen header={<StackHeader title={t('address.search.title')} />}>
      <PlaceSearch near={address} onSelect={(place) => navigation.navigate('AddressForm', { place })} />
    </Screen>
  );
}
