import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { buildUser, fakeApi, FakeApiError, fakeDevice, renderScreen } from '../../../../test';
import { buildShop } from '../../../../test/factories/shop';
import { pressButton } from '../../../../test/forms';
import { ShopHoursScreen } from './ShopHoursScreen';

async function saveHours() {
  await pressButton('Save hours');
  await waitFor(() => expect(fakeDevice.toastMessages).toContain('Changes saved'));
  return fakeApi.state.shop.hours;
}

beforeEach(async () => {
  fakeApi.state.shop = buildShop({ hours: [{ weekday: 0, opens: '18:00', closes: '23:00' }] });
  await renderScreen(ShopHoursScreen, { user: buildUser({ role: 'partner' }) });
  await screen.findByText('18:00–23:00');
});

test('a closing time before the opening time is shown and saved as overnight', async () => {
  await pressButton('Monday closes 23:00');
  fireEvent.changeText(screen.getByDisplayValue('23:00'), '02:00');
  if (Platform.OS === 'ios') await pressButton('Done');

  expect(screen.getByText('18:00–02:00 next day')).toBeOnTheScreen();
  expect(await saveHours()).toEqual([{ weekday: 0, opens: '18:00', closes: '02:00' }]);
});

test('24 hours is saved as midnight to midnight', async () => {
  await userEvent.press(screen.getByRole('checkbox', { name: 'Monday: 24 hours' }));

  expect(await saveHours()).toEqual([{ weekday: 0, opens: '00:00', closes: '00:00' }]);
});

test('copying gives all seven days the same hours', async () => {
  await pressButton('Copy to all days: Monday');

  expect(await saveHours()).toEqual(
    [0, 1, 2, 3, 4, 5, 6].map((weekday) => ({ weekday, opens: '18:00', closes: '23:00' })),
  );
});

test('copying is not offered once all days have the same hours', async () => {
  await pressButton('Copy to all days: Monday');

  expect(screen.queryAllByText('Copy to all days')).toEqual([]);
});

test('a day that is switched off has no entry', async () => {
  await userEvent.press(screen.getByRole('switch', { name: 'Monday' }));

  expect(await saveHours()).toEqual([]);
});

test('a refused save shows the message and keeps the edits', async () => {
  fakeApi.failOnce('updateShop', new FakeApiError(422, { message: 'Open for at least 2 hours.' }));

  await userEvent.press(screen.getByRole('switch', { name: 'Tuesday' }));
  await pressButton('Save hours');

  expect(await screen.findByText('Open for at least 2 hours.')).toBeOnTheScreen();
  expect(screen.getByRole('switch', { name: 'Tuesday' })).toBeChecked();
});
