import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { fakeApi, FakeApiError, fakeDevice, renderScreen } from '../../../test';
import { pressButton, selectRadio } from '../../../test/forms';
import { TopUpScreen } from './TopUpScreen';

const submitForm = () => pressButton('Continue');

beforeEach(() => void jest.spyOn(Linking, 'openURL').mockClear().mockResolvedValue(undefined));

test.each(['50.000', '50,000', 'Rp 50.000', 'Rp50.000,00'])('charges 50,000 for the text %s', async (text) => {
  await renderScreen(TopUpScreen);
  await userEvent.paste(await screen.findByLabelText('Amount'), text);
  await submitForm();
  await waitFor(() => expect(Linking.openURL).toHaveBeenCalledWith('https://api.test/checkout/charge-1'));
  expect(fakeApi.getRequests('createTopup')[0]?.body).toEqual({ amount: 50_000, method: 'external' });
});

test('a quick amount and a bank lead to the transfer instructions', async () => {
  const { getCurrentRoute } = await renderScreen(TopUpScreen);
  await selectRadio('100,000');
  await selectRadio(/Mandiri/);
  await submitForm();
  await waitFor(() =>
    expect(getCurrentRoute()).toEqual({ name: 'TransactionDetail', params: { transactionId: 'transaction-1' } }),
  );
  expect(fakeApi.getRequests('createTopup')[0]?.body).toEqual({
    amount: 100_000,
    method: 'bank_transfer',
    bankCode: '008',
  });
});

test('confirms a top-up with a haptic effect', async () => {
  await renderScreen(TopUpScreen);
  await selectRadio('100,000');
  await selectRadio(/Mandiri/);
  await submitForm();
  await waitFor(() => expect(fakeDevice.hapticEffects).toEqual(['success']));
});

test('shows the server message beside the amount and keeps the text', async () => {
  fakeApi.failOnce('createTopup', new FakeApiError(422, { message: 'Too low', fields: { amount: 'Too low' } }));
  await renderScreen(TopUpScreen);
  await userEvent.paste(await screen.findByLabelText('Amount'), '9999');
  await submitForm();
  expect(await screen.findByText('Too low')).toBeOnTheScreen();
  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('9,999');
});

test('raises a suggested amount to the minimum', async () => {
  await renderScreen(TopUpScreen, { params: { amount: 400 } });
  expect(await screen.findByLabelText('Amount')).toHaveDisplayValue('10,000');
});

test('offers only banks without a gateway', async () => {
  fakeApi.state.config.hasPaymentGateway = false;
  await renderScreen(TopUpScreen);
  expect(await screen.findByRole('radio', { name: /BCA/ })).toBeChecked();
  expect(screen.queryByText('QRIS, e-wallet or card')).toBeNull();
});
