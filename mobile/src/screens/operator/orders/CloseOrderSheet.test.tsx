import { screen } from '@testing-library/react-native';

import { renderScreen } from '../../../../test';
import { CloseOrderSheet } from './CloseOrderSheet';

test.each([
  [true, 'This ends the order without a delivery and refunds what was paid.'],
  [false, 'This ends the order without a delivery. The customer has not paid.'],
])('with isPaid %s, the message is "%s"', async (isPaid, expectedMessage) => {
  await renderScreen(() => <CloseOrderSheet isVisible isPaid={isPaid} onConfirm={jest.fn()} onClose={jest.fn()} />);

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});
