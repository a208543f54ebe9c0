import { useMutation, useQuery } from '@tanstack/react-query';
import { screen, waitFor } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';

import { fakeApi, FakeApiError, fakeDevice, renderScreen, setOnline } from '../../../test';
import { pressButton } from '../../../test/forms';
import { Button, FormTextField, QueryView, Text } from '../../components';
import { showFormErrors } from './errors';
import { getHealth } from './generated';
import { getHealthOptions } from './generated/@tanstack/react-query.gen';

function QueryScreen() {
  return <QueryView query={useQuery(getHealthOptions())}>{(health) => <Text>{health.status}</Text>}</QueryView>;
}

function MutationScreen() {
  const mutation = useMutation({ mutationFn: () => getHealth() });
  return <Button label="Save" onPress={mutation.mutate} />;
}

function FormScreen() {
  const form = useForm({ defaultValues: { weight: '0,3' } });
  const submitForm = () => getHealth().catch((error) => showFormErrors(error, form, { weightKg: 'weight' }));
  return (
    <>
      <FormTextField control={form.control} name="weight" label="Weight" />
      <Button label="Save" onPress={submitForm} />
    </>
  );
}

const pressSave = () => pressButton('Save');

beforeEach(() => fakeApi.setHandler('getHealth', () => ({ status: 'ok' as const })));

test.each([
  ['a timeout', 'timeout', 'This is taking too long. Check your connection and try again.'],
  ['a network error', 'network', 'We cannot reach Lipat. Check your connection and try again.'],
  ['a 500', new FakeApiError(500, { message: 'Server fault' }), 'Server fault'],
  [
    'a 502 without an API error body',
    new FakeApiError(502, { code: '', message: 'Bad Gateway' }),
    'Something went wrong on our side. Please try again.',
  ],
] as const)('%s shows its message and a retry that loads the data', async (_name, failure, message) => {
  fakeApi.failOnce('getHealth', failure);
  await renderScreen(QueryScreen);
  await screen.findByText(message);

  await pressButton('Try again');

  expect(await screen.findByText('ok')).toBeOnTheScreen();
});

test("a 403 on a mutation shows the server's message as a toast", async () => {
  fakeApi.failOnce('getHealth', new FakeApiError(403, { message: 'Your account cannot do this.' }));
  await renderScreen(MutationScreen);

  await pressSave();

  await waitFor(() => expect(fakeDevice.toastMessages).toEqual(['Your account cannot do this.']));
});

test('a mutation made offline fails and is not sent after reconnecting', async () => {
  await renderScreen(MutationScreen);
  await setOnline(false);

  await pressSave();
  await setOnline(true);

  expect(fakeDevice.toastMessages).toEqual(['We cannot reach Lipat. Check your connection and try again.']);
  expect(fakeApi.getRequests('getHealth')).toEqual([]);
});

test('a 422 shows the message beside the field and keeps the typed value', async () => {
  fakeApi.failOnce('getHealth', new FakeApiError(422, { message: 'Too light', fields: { weightKg: 'Too light' } }));
  await renderScreen(FormScreen);

  await pressSave();

  expect(await screen.findByRole('alert')).toHaveTextContent('Too light');
  expect(screen.getByDisplayValue('0,3')).toBeOnTheScreen();
  expect(fakeDevice.toastMessages).toEqual([]);
});

test('an error on a field that the form lacks becomes a toast', async () => {
  fakeApi.failOnce('getHealth', new FakeApiError(422, { message: 'Invalid', fields: { slotStart: 'Slot passed' } }));
  await renderScreen(FormScreen);

  await pressSave();

  await waitFor(() => expect(fakeDevice.toastMessages).toEqual(['Slot passed']));
});
