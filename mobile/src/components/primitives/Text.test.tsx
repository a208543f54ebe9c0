import { screen } from '@testing-library/react-native';
import { Dimensions, Platform, StyleSheet } from 'react-native';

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

test('replaces the lineHeight of adjustsFontSizeToFit text with a margin on iOS only', async () => {
  await renderScreen(() => (
    <Text adjustsFontSizeToFit style={{ fontSize: 11, lineHeight: 16 }}>
      Wallet
    </Text>
  ));

  const { lineHeight, marginVertical } = StyleSheet.flatten(screen.getByText('Wallet').props.style);

  expect({ lineHeight, marginVertical }).toEqual(
    Platform.OS === 'ios' ? { marginVertical: expect.closeTo(1.07) } : { lineHeight: 16 },
  );
});

test('keeps the lineHeight of other text', async () => {
  await renderScreen(() => <Text>Wallet</Text>);

  expect(screen.getByText('Wallet')).toHaveStyle({ lineHeight: 20 });
});
