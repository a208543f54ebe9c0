import { AddressesScreen } from '../../screens/address/AddressesScreen';
import { AddressFormScreen } from '../../screens/address/AddressFormScreen';
import { AddressSearchScreen } from '../../screens/address/AddressSearchScreen';
import type { AddressResponse } from '../../services/api/generated';
import type { SelectedPlace } from '../../utils/point';
import type { ScreenGroup } from '../types';

export type AddressParamList = {
  /** A picker closes as soon as an address is selected or added. */
  Addresses: { isPicker: true } | undefined;
  AddressSearch: undefined;
  AddressForm: { place: SelectedPlace; address?: undefined } | { address: AddressResponse; place?: undefined };
};

export const addressScreens: ScreenGroup = {
  Addresses: { component: AddressesScreen, path: 'addresses' },
  AddressSearch: { component: AddressSearchScreen, path: 'addresses/new' },
  AddressForm: { component: AddressFormScreen },
};
