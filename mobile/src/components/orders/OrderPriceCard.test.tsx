import { screen } from '@testing-library/react-native';

import { renderScreen } from '../../../test';
import { buildOrder, buildOrderInStatus } from '../../../test/factories/orders';
import type { OrderSummary } from '../../services/api/generated';
import { OrderPriceCard } from './OrderPriceCard';

function renderCard(order: OrderSummary, language: 'en' | 'id' = 'en') {
  return renderScreen(() => <OrderPriceCard order={order} />, { language });
}

test('labels the total as an estimate before weighing', async () => {
  await renderCard(buildOrder());

  expect(screen.getByText('Estimated total')).toBeOnTheScreen();
});

test('explains the minimum charge for a weight below 3 kg', async () => {
  await renderCard(buildOrderInStatus('picked_up', { weightKg: 2.4, billableQuantity: 3 }));

  expect(screen.getByText('3 kg × Rp7,000')).toBeOnTheScreen();
  expect(screen.getByText('2.4 kg is charged as the 3 kg minimum')).toBeOnTheScreen();
});

test('formats a measured weight with one decimal digit', async () => {
  await renderCard(buildOrderInStatus('picked_up', { weightKg: 5, billableQuantity: 5 }));

  expect(screen.getByText('5.0 kg × Rp7,000')).toBeOnTheScreen();
});

test('prices shoes by the pair with no minimum', async () => {
  await renderCard(buildOrder({ serviceKind: 'shoes', unit: 'item', unitPrice: 35_000, billableQuantity: 2 }));

  expect(screen.getByText('2 pairs × Rp35,000')).toBeOnTheScreen();
  expect(screen.queryByText(/minimum/)).not.toBeOnTheScreen();
});

test.each([
  ['en', 'Rp5,000 + 0.4 km × Rp2,000'],
  ['id', 'Rp5.000 + 0,4 km × Rp2.000'],
] as const)('shows the delivery fee calculation in language %s', async (language, expectedText) => {
  await renderCard(buildOrder({ distanceKm: 3.4, deliveryFee: 5_800 }), language);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('shows the insurance calculation and the payout limit', async () => {
  await renderCard(buildOrder({ insured: true, insuranceFee: 2_000 }));

  expect(screen.getByText('2% of Rp28,000, at least Rp2,000 Covers up to Rp280,000')).toBeOnTheScreen();
});

test('shows the split of a settled payment', async () => {
  await renderCard(buildOrderInStatus('washing'));

  expect(screen.getByText('Rp20,000')).toBeOnTheScreen();
  expect(screen.getByText('Rp14,400')).toBeOnTheScreen();
});

test('omits the split of a failed payment', async () => {
  await renderCard(buildOrderInStatus('picked_up', { payment: { state: 'failed', walletAmount: 20_000 } }));

  expect(screen.queryByText('Paid from balance')).not.toBeOnTheScreen();
});
