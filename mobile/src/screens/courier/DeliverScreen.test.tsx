import { screen, waitFor } from '@testing-library/react-native';

import { fakeApi, renderScreen } from '../../../test';
import { buildCourier } from '../../../test/factories/jobs';
import { buildOrderInStatus } from '../../../test/factories/orders';
import { buildFieldError, fillField, pressButton, selectRadio } from '../../../test/forms';
import { DeliverScreen } from './DeliverScreen';

function setAttemptsLeft(deliveryCodeAttemptsLeft: number) {
  fakeApi.state.orders = [buildOrderInStatus('out_for_delivery', { deliveryCode: null, deliveryCodeAttemptsLeft })];
}

function renderDelivery() {
  return renderScreen(DeliverScreen, { user: buildCourier(), params: { orderId: 'order-1' } });
}

async function submitCode(code: string) {
  await screen.findByText('Ask Rina for the code');
  await fillField('Four-digit code', code);
  await pressButton('Confirm delivery');
}

beforeEach(() => setAttemptsLeft(5));

test('sends a code with its leading zero, then returns to the job', async () => {
  const { getCurrentRoute } = await renderDelivery();

  await submitCode('0482');

  await waitFor(() => expect(getCurrentRoute()).toEqual({ name: 'OrderDetail', params: { orderId: 'order-1' } }));
  expect(fakeApi.getRequests('deliverToCustomer')[0]?.body).toEqual({ deliveryCode: '0482' });
});

test('does not spend an attempt on an incomplete code', async () => {
  await renderDelivery();
  await submitCode('48');
  expect(await screen.findByText('Enter all 4 digits.')).toBeOnTheScreen();
  expect(fakeApi.getRequests('deliverToCustomer')).toEqual([]);
});

test('shows the remaining attempts while a wrong code is corrected', async () => {
  await renderDelivery();
  await screen.findByText('5 tries left');
  fakeApi.failOnce('deliverToCustomer', buildFieldError('deliveryCode', 'That code is not right.'));
  setAttemptsLeft(4);
  await submitCode('1111');
  await screen.findByText('That code is not right.');

  await fillField('Four-digit code', '111');

  expect(await screen.findByText('4 tries left')).toBeOnTheScreen();
});

test('offers only the photo once the attempts are used up', async () => {
  setAttemptsLeft(0);
  await renderDelivery();
  expect(await screen.findByLabelText('Who received it?')).toBeOnTheScreen();
  expect(screen.queryByRole('radio', { name: 'Delivery code' })).toBeNull();
});

test('sends the photo and the name of the recipient', async () => {
  await renderDelivery();
  await selectRadio('Photo and name');
  await pressButton('Add photo: Photo of the handover');
  await pressButton('Take photo');
  await screen.findByText('Uploaded');
  await fillField('Who received it?', 'Pak Dedi');

  await pressButton('Confirm delivery');

  await waitFor(() =>
    expect(fakeApi.getRequests('deliverToCustomer')[0]?.body).toEqual({
      photoUrl: '/uploads/photo-1',
      recipientName: 'Pak Dedi',
    }),
  );
});
