import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { Keyboard, ScrollView } from 'react-native';

import { fakeApi, fakeDevice, renderScreen } from '../../../test';
import { buildCourier } from '../../../test/factories/jobs';
import { buildOrderInStatus, buildPrice } from '../../../test/factories/orders';
import { buildFieldError, fillField, pressButton } from '../../../test/forms';
import { WeighScreen } from './WeighScreen';

const JOB_ROUTE = { name: 'OrderDetail', params: { orderId: 'order-1' } };
const RANGE_ERROR = 'Enter a weight between 0.5 and 50 kg.';

function renderWeighing(options = {}) {
  return renderScreen(WeighScreen, { user: buildCourier(), params: { orderId: 'order-1' }, ...options });
}

async function addPhoto() {
  await pressButton(/^Add photo/);
  await pressButton('Take photo');
  await screen.findByText('Uploaded');
}

async function expectWeighRequest(body: object) {
  await waitFor(() => expect(fakeApi.getRequests('weighOrder').at(-1)?.body).toEqual(body));
}

beforeEach(() => {
  fakeApi.state.orders = [buildOrderInStatus('courier_assigned')];
});

test.each(['4,2', '4.2', ' 4.2 '])('previews the total for the weight "%s"', async (text) => {
  await renderWeighing();
  await fillField('Weight in kg', text);
  expect(await screen.findByText('Rp34,400')).toBeOnTheScreen();
  expect(fakeApi.getRequests('previewPrice')[0]?.body).toEqual({ weightKg: 4.2 });
});

test.each(['4,25', '4,2,1'])('shows a notation error for the weight "%s"', async (text) => {
  await renderWeighing();
  await fillField('Weight in kg', text);
  expect(await screen.findByRole('alert')).toHaveTextContent('Enter the weight with one decimal at most, such as 4.2.');
});

test.each([
  ['0,3', 0.3],
  ['50.1', 50.1],
])('shows the range error of the server for the weight "%s"', async (text, weightKg) => {
  fakeApi.failOnce('previewPrice', buildFieldError('weightKg', RANGE_ERROR));
  await renderWeighing();

  await fillField('Weight in kg', text);

  expect(await screen.findByRole('alert')).toHaveTextContent(RANGE_ERROR);
  expect(fakeApi.getRequests('previewPrice')[0]?.body).toEqual({ weightKg });
});

test('asks for a correction in place of the price when the server refuses the weight', async () => {
  fakeApi.failOnce('previewPrice', buildFieldError('weightKg', RANGE_ERROR));
  await renderWeighing();
  await screen.findByText('Enter the weight to see the price.');

  await fillField('Weight in kg', '0.3');

  expect(await screen.findByText('Correct the number above to see the price.')).toBeOnTheScreen();
});

test('steps by 0.1 kg from the estimate', async () => {
  await renderWeighing();
  await pressButton('Increase Weight in kg');
  await pressButton('Increase Weight in kg');
  expect(screen.getByLabelText('Weight in kg')).toHaveDisplayValue('4.2');
});

test('warns before a weight that needs approval is confirmed', async () => {
  fakeApi.setHandler('previewPrice', () => ({ ...buildPrice({ total: 299_000 }), requiresApproval: true }));
  await renderWeighing();
  await fillField('Weight in kg', '42');
  expect(await screen.findByText(/The estimate was 4 kg, so Rina has to approve/)).toBeOnTheScreen();
});

test('repeats the total beside the approval warning', async () => {
  fakeApi.setHandler('previewPrice', () => ({ ...buildPrice({ total: 299_000 }), requiresApproval: true }));
  await renderWeighing();
  await fillField('Weight in kg', '42');
  expect(await screen.findAllByText('Rp299,000')).toHaveLength(2);
});

test('requires the weight and the photo', async () => {
  await renderWeighing();
  await pressButton('Confirm weight');
  expect(await screen.findByText('Enter the weight shown on the scale.')).toBeOnTheScreen();
  expect(screen.getByText('Add a photo to continue.')).toBeOnTheScreen();
  expect(fakeApi.getRequests('weighOrder')).toEqual([]);
});

test('dismisses the keyboard and scrolls to the fields when only the photo is missing', async () => {
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');
  await renderWeighing();
  await fillField('Weight in kg', '4.2');
  await fireEvent(screen.getByLabelText('Weight in kg'), 'layout', { nativeEvent: { layout: { y: 108 } } });

  await pressButton('Confirm weight');

  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
  expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({ y: 100, animated: true });
});

test('sends the weight, the garment count and the photo, then returns to the job', async () => {
  const { getCurrentRoute } = await renderWeighing();
  await fillField('Weight in kg', '4,2');
  await fillField('Pieces', '18');
  await addPhoto();

  await pressButton('Confirm weight');

  await expectWeighRequest({ weightKg: 4.2, garmentCount: 18, scalePhotoUrl: '/uploads/photo-1' });
  await waitFor(() => expect(getCurrentRoute()).toEqual(JOB_ROUTE));
});

test('sends an item count without a weight for a per-item service', async () => {
  fakeApi.state.orders = [
    buildOrderInStatus('courier_assigned', {
      serviceKind: 'shoes',
      unit: 'item',
      estimatedKg: null,
      estimatedItemCount: 2,
    }),
  ];
  await renderWeighing();
  await pressButton('Increase Quantity');
  await addPhoto();

  await pressButton('Confirm count');

  await expectWeighRequest({ itemCount: 3, weightKg: null, garmentCount: null, scalePhotoUrl: '/uploads/photo-1' });
});

test('keeps the photo and the garment count when a weight is corrected', async () => {
  fakeApi.state.orders = [buildOrderInStatus('picked_up', { allowedActions: ['weigh'] })];
  await renderWeighing();
  await fillField('Weight in kg', '4');

  await pressButton('Confirm weight');

  await expectWeighRequest({ weightKg: 4, garmentCount: 18, scalePhotoUrl: '/uploads/scale-1' });
});

test('blocks confirmation until a failed upload is retried', async () => {
  fakeApi.failOnce('uploadPhoto', 'timeout');
  await renderWeighing();
  await pressButton(/^Add photo/);
  await pressButton('Take photo');
  await screen.findByRole('button', { name: 'Retry' });
  expect(screen.getByRole('button', { name: 'Confirm weight' })).toBeDisabled();

  await pressButton('Retry');

  await waitFor(() => expect(screen.getByRole('button', { name: 'Confirm weight' })).toBeEnabled());
});

test('reports the conflict and returns to the job when the order was cancelled meanwhile', async () => {
  const { getCurrentRoute } = await renderWeighing();
  await fillField('Weight in kg', '4.2');
  await addPhoto();
  fakeApi.state.orders = [buildOrderInStatus('cancelled')];

  await pressButton('Confirm weight');

  await waitFor(() => expect(getCurrentRoute()).toEqual(JOB_ROUTE));
  expect(fakeDevice.toastMessages).toEqual(['This order has changed.']);
});

test('restores the draft and the photo after the app is killed in the gallery', async () => {
  jest.mocked(launchImageLibraryAsync).mockReturnValueOnce(new Promise(() => {}));
  const { adapters } = await renderWeighing();
  await fillField('Weight in kg', '4,2');
  await fillField('Pieces', '18');
  await pressButton(/^Add photo/);
  await pressButton('Choose from gallery');
  await screen.unmountAsync();
  fakeDevice.pendingGalleryUris = ['file:///gallery/scale.jpg'];

  await renderWeighing({ adapters });

  expect(await screen.findByText('Uploaded')).toBeOnTheScreen();
  expect(screen.getByLabelText('Weight in kg')).toHaveDisplayValue('4,2');
  expect(screen.getByLabelText('Pieces')).toHaveDisplayValue('18');
});
