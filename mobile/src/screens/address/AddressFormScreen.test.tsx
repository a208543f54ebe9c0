import { fireEventAsync, screen, userEvent, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { fakeApi, FakeApiError, fakeDevice, renderScreen } from '../../../test';
import { pressAndroidBack } from '../../../test/androidBack';
import { buildAddress } from '../../../test/factories/address';
import { pressButton, selectRadio } from '../../../test/forms';
import { sendMapMessage } from '../../../test/mapPage';
import { useActiveAddressStore } from '../../store/activeAddress';
import { AddressFormScreen } from './AddressFormScreen';

const PIN_MAP_LABEL = 'Map with a movable pin';
const place = { name: 'Gedung Sate', district: 'Bandung Wetan', lat: -6.9026, lng: 107.6188 };

const getTextField = () => screen.getByLabelText('Street and house number');

async function renderDetails() {
  const result = await renderScreen(AddressFormScreen, { params: { place } });
  await pressButton('Confirm location');
  return result;
}

async function movePin() {
  await pressButton('Move pin');
  await sendMapMessage(PIN_MAP_LABEL, { type: 'pinMoved', point: { lat: -6.89, lng: 107.616 } });
  await screen.findByRole('button', { name: 'Confirm location', busy: false });
  await pressButton('Confirm location');
}

async function saveAddress() {
  await pressButton('Save address');
  await waitFor(() => expect(fakeDevice.toastMessages).toEqual(['Address saved']));
}

test('saves the pin, label, text and landmark', async () => {
  await renderDetails();
  await selectRadio('Kos');
  await userEvent.paste(getTextField(), 'Jl. Diponegoro No. 22');
  await userEvent.paste(screen.getByLabelText('Landmark (optional)'), 'Blue gate');
  await saveAddress();
  expect(fakeApi.getRequests('createAddress')[0]?.body).toEqual({
    label: 'Kos',
    text: 'Jl. Diponegoro No. 22',
    note: 'Blue gate',
    lat: -6.9026,
    lng: 107.6188,
  });
});

test('activates a new address and returns to the previous screen', async () => {
  const { getCurrentRoute } = await renderDetails();
  await saveAddress();
  expect(useActiveAddressStore.getState().addressId).toBe('address-2');
  expect(getCurrentRoute().name).toBe('Previous');
});

test('saves the address when the WebView fails to load', async () => {
  await renderScreen(AddressFormScreen, { params: { place } });
  await fireEventAsync(screen.getByLabelText(PIN_MAP_LABEL), 'error');
  expect(screen.getByText('The map could not load.')).toBeOnTheScreen();
  await pressButton('Confirm location');
  await saveAddress();
  expect(fakeApi.state.addresses[1]).toMatchObject({ text: 'Gedung Sate', lat: -6.9026, lng: 107.6188 });
});

test('renames untouched text after the place under the moved pin', async () => {
  await renderDetails();
  await movePin();
  expect(getTextField()).toHaveDisplayValue('Jalan Dipati Ukur');
});

test('keeps the searched house number when the pin moves along the street', async () => {
  await renderScreen(AddressFormScreen, { params: { place: { ...place, name: 'Jalan Dipati Ukur No. 35' } } });
  await pressButton('Confirm location');
  await movePin();
  expect(getTextField()).toHaveDisplayValue('Jalan Dipati Ukur No. 35');
});

test('keeps typed text when the pin moves', async () => {
  await renderDetails();
  await userEvent.paste(getTextField(), 'Gang Mawar No. 3');
  await movePin();
  expect(getTextField()).toHaveDisplayValue('Gang Mawar No. 3');
});

test('moves the pin of a saved address without changing its other fields', async () => {
  await renderScreen(AddressFormScreen, { params: { address: buildAddress() } });
  await movePin();
  await saveAddress();
  expect(fakeApi.state.addresses).toEqual([buildAddress({ lat: -6.89, lng: 107.616 })]);
});

test('requires a name for the Other label', async () => {
  await renderDetails();
  await selectRadio('Other');
  await pressButton('Save address');
  expect(await screen.findByText('Fill this in to continue.')).toBeOnTheScreen();
  expect(fakeApi.getRequests('createAddress')).toEqual([]);
});

test("shows the server's field error and keeps the text", async () => {
  fakeApi.failOnce('createAddress', new FakeApiError(422, { message: 'Invalid', fields: { text: 'Too long.' } }));
  await renderDetails();
  await pressButton('Save address');
  expect(await screen.findByText('Too long.')).toBeOnTheScreen();
  expect(getTextField()).toHaveDisplayValue('Gedung Sate');
});

test('shows "No partners nearby" for a point outside the region', async () => {
  fakeApi.failOnce('findNearestPlace', new FakeApiError(404, { code: 'outside_region', message: 'Outside' }));
  await renderScreen(AddressFormScreen, { params: { place: { name: '', district: '', lat: -6.175, lng: 106.827 } } });
  expect(await screen.findByText('No partners nearby')).toBeOnTheScreen();
});

test('Android Back returns from moving the pin to the typed details', async () => {
  await renderDetails();
  await userEvent.paste(getTextField(), 'Gang Mawar No. 3');
  await pressButton('Move pin');
  await pressAndroidBack();
  expect(getTextField()).toHaveDisplayValue('Gang Mawar No. 3');
});

test('explains the empty map outside the region', async () => {
  await renderScreen(AddressFormScreen, { params: { place: { ...place, lat: -6.175, lng: 106.827 } } });
  await sendMapMessage(PIN_MAP_LABEL, { type: 'rendered' });
  expect(screen.getByText('The map only covers Bandung')).toBeOnTheScreen();
});

test('announces that the pin has left the region', async () => {
  await renderScreen(AddressFormScreen, { params: { place } });
  await sendMapMessage(PIN_MAP_LABEL, { type: 'pinMoved', point: { lat: -6.175, lng: 106.827 } });
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('The map only covers Bandung');
});
