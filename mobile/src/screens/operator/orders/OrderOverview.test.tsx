import { screen } from '@testing-library/react-native';

import { renderScreen } from '../../../../test';
import { buildOrder } from '../../../../test/factories/orders';
import { OrderOverview } from './OrderOverview';

test.each([
  ['a street address', 'Jl. Dipati Ukur No. 35'],
  ['the erased address of a deleted account', 'Coblong'],
])('shows the district once for %s', async (_description, text) => {
  const order = buildOrder();
  const address = { ...order.address, district: 'Coblong', text };

  await renderScreen(() => <OrderOverview order={{ ...order, address }} />);

  expect(screen.getAllByText('Coblong')).toHaveLength(1);
});
