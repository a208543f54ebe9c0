import { buildAddress, buildPlace } from '../../factories/address';
import { FakeApiError } from '../FakeApiError';
import type { Handlers } from '../types';

const street = buildPlace();
const landmark = buildPlace({
  name: 'Gedung Sate',
  district: 'Bandung Wetan',
  kind: 'attraction',
  lat: -6.9026,
  lng: 107.6188,
});

export function createAddressState() {
  return { addresses: [buildAddress()] };
}

export const addressHandlers: Handlers = {
  listAddresses: (_request, state) => ({ items: state.addresses, nextCursor: null }),
  createAddress({ body }, state) {
    const address = buildAddress({ ...body, id: `address-${state.addresses.length + 1}`, note: body.note || null });
    state.addresses.push(address);
    return address;
  },
  updateAddress({ path, body }, state) {
    const address = state.addresses.find(({ id }) => id === path.id);
    if (!address) throw new FakeApiError(404, { message: 'Address not found.' });
    return Object.assign(address, body);
  },
  deleteAddress({ path }, state) {
    state.addresses = state.addresses.filter(({ id }) => id !== path.id);
  },
  searchPlaces({ query }) {
    const searchText = query?.query?.toLowerCase();
    const items = searchText ? [street, landmark].filter(({ name }) => name.toLowerCase().includes(searchText)) : [];
    return { items, suggestions: items.length > 0 ? [] : [landmark], nextCursor: null };
  },
  findNearestPlace: () => street,
  findRoute: ({ query }) => ({
    distanceMeters: 2_000,
    polyline: [
      { lat: query.originLat, lng: query.originLng },
      { lat: query.destinationLat, lng: query.destinationLng },
    ],
  }),
};
