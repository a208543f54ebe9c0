import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { buildUser, fakeApi, renderScreen } from '../../../../test';
import { pressButton } from '../../../../test/forms';
import { ShopProfileScreen } from './ShopProfileScreen';

test('saves the name with the uploaded photo', async () => {
  const { getCurrentRoute } = await renderScreen(ShopProfileScreen, { user: buildUser({ role: 'partner' }) });

  await userEvent.paste(await screen.findByLabelText('Shop name'), 'Dago Wangi');
  await pressButton('Add photo: Shop photo');
  await pressButton('Take photo');
  await screen.findByText('Uploaded');
  await pressButton('Save');

  await waitFor(() => expect(getCurrentRoute().name).toBe('Previous'));
  expect(fakeApi.getRequests('updateShop')[0]?.body).toEqual({ name: 'Dago Wangi', photoUrl: '/uploads/photo-1' });
});

test('a failed upload disables saving, with the reason', async () => {
  fakeApi.failOnce('uploadPhoto', 'timeout');
  await renderScreen(ShopProfileScreen, { user: buildUser({ role: 'partner' }) });

  await pressButton('Add photo: Shop photo');
  await pressButton('Take photo');

  await screen.findByRole('button', { name: 'Retry' });
  expect(screen.getByRole('button', { name: 'Save', busy: false })).toBeDisabled();
  expect(screen.getByText('Available once the photo is uploaded')).toBeOnTheScreen();
});
