import { screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { renderScreen } from '../../../test';
import { Text } from './Text';

beforeEach(() => Dimensions.set({ window: { ...Dimensions.get('window'), fontScale: 2 } }));

test('keeps an order code on one line at large text', async () => {
  await renderScreen(() => <Text>Order LP-4K7Q</Text>);

  expect(screen.getByText('Order LP-\u20604K7Q')).toBeOnTheScreen();
});

test('adds no characters to selectable text', async () => {
  await renderScreen(() => <Text selectable>Order LP-4K7Q</Text>);

  expect(screen.getByText('Order LP-4K7Q')).toBeOnTheScreen();
});
