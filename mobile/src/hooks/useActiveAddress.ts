import { useAddresses } from '../queries/addresses';
import { useActiveAddressStore } from '../store/activeAddress';

/** Returns the customer's selected address, or the first one when none is selected or the selected one was deleted. */
export function useActiveAddress() {
  const query = useAddresses();
  const { addressId, selectAddress } = useActiveAddressStore();
  const addresses = query.data ?? [];
  const address = addresses.find(({ id }) => id === addressId) ?? addresses.at(0);
  return { address, addresses, selectAddress, query };
}
