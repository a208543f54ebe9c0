import { screen } from '@testing-library/react-native';

import { buildUser, fakeApi, renderScreen } from '../../../test';
import { buildEmptyShop } from '../../../test/factories/shop';
import { pressButton } from '../../../test/forms';
import { ShopScreen } from './ShopScreen';

const user = buildUser({ role: 'partner' });

test('a complete shop shows its rating, prices and hours and no checklist', async () => {
  await renderScreen(ShopScreen, { user });

  expect(await screen.findByText('4.8 · 126 reviews')).toBeOnTheScreen();
  expect(screen.getByText('Rp7,000/kg')).toBeOnTheScreen();
  expect(screen.getAllByText('08:00–21:00')).toHaveLength(7);
  expect(screen.queryByText('Set up your shop')).toBeNull();
});

test('a new shop shows the checklist', async () => {
  fakeApi.state.shop = buildEmptyShop();
  await renderScreen(ShopScreen, { user });

  expect(await screen.findByText('0 of 4 done')).toBeOnTheScreen();
});

test('a service opens its editor', async () => {
  const { getCurrentRoute } = await renderScreen(ShopScreen, { user });

  await pressButton(/Wash & fold/);

  expect(getCurrentRoute()).toMatchObject({ name: 'ShopService', params: { serviceId: 'service-1' } });
});
