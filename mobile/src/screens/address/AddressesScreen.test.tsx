import { act, screen, waitFor } from '@testing-library/react-native';

import { fakeApi, FakeApiError, fakeDevice, renderScreen } from '../../../test';
import { buildAddress } from '../../../test/factories/address';
import { pressButton, selectRadio } from '../../../test/forms';
import { clearSession } from '../../queries/session';
import { useActiveAddressStore } from '../../store/activeAddress';
import { AddressesScreen } from './AddressesScreen';

const office = buildAddress({ id: 'address-2', label: 'Office', text: 'Jl. Braga No. 8', note: null });

const selectOffice = async () => selectRadio(/Office/);

beforeEach(() => {
  fakeApi.state.addresses = [buildAddress(), office];
});

test('invites a customer without addresses to add one', async () => {
  fakeApi.state.addresses = [];
  const { getCurrentRoute } = await renderScreen(AddressesScreen);
  expect(await screen.findByText('No saved addresses')).toBeOnTheScreen();
  await pressButton('Add an address');
  expect(getCurrentRoute().name).toBe('AddressSearch');
});

test('keeps the selected address after a restart', async () => {
  const { adapters } = await renderScreen(AddressesScreen);
  await selectOffice();
  await screen.unmountAsync();
  await renderScreen(AddressesScreen, { adapters });
  expect(await screen.findByRole('radio', { name: /Office/ })).toBeChecked();
});

test('forgets the selected address at sign-out', async () => {
  await renderScreen(AddressesScreen);
  await selectOffice();
  await act(async () => clearSession());
  expect(useActiveAddressStore.getState().addressId).toBeNull();
});

test('closes the picker after a selection', async () => {
  const { getCurrentRoute } = await renderScreen(AddressesScreen, { params: { isPicker: true } });
  await selectOffice();
  expect(getCurrentRoute().name).toBe('Previous');
});

test('opens the form with the address to edit', async () => {
  const { getCurrentRoute } = await renderScreen(AddressesScreen);
  await pressButton('Edit Office');
  expect(getCurrentRoute()).toEqual({ name: 'AddressForm', params: { address: office } });
});

test('activates the first address after the active one is deleted', async () => {
  await renderScreen(AddressesScreen);
  await selectOffice();
  await pressButton('Delete Office');
  await pressButton('Delete address');
  await waitFor(() => expect(fakeDevice.toastMessages).toContain('Address deleted'));
  expect(await screen.findByRole('radio', { name: /Home/, checked: true })).toBeOnTheScreen();
  expect(screen.queryByText('Jl. Braga No. 8')).toBeNull();
});

test('shows a failed deletion in the sheet', async () => {
  fakeApi.failOnce('deleteAddress', new FakeApiError(500, { message: 'Please try again.' }));
  await renderScreen(AddressesScreen);
  await pressButton('Delete Office');
  await pressButton('Delete address');
  expect(await screen.findByText('Please try again.')).toBeOnTheScreen();
});
