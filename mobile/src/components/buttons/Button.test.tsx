import { render, screen, userEvent } from '@testing-library/react-native';

import { setOnline } from '../../../test';
import { pressButton } from '../../../test/forms';
import { Button } from './Button';
import { IconButton } from './IconButton';

test('calls onPress without the press event', async () => {
  const onPress = jest.fn();
  render(<Button label="Pay now" onPress={onPress} />);

  await pressButton('Pay now');

  expect(onPress.mock.calls).toEqual([[]]);
});

test('ignores a press while pending', async () => {
  const onPress = jest.fn();
  render(<Button label="Pay now" onPress={onPress} isPending />);

  await userEvent.press(screen.getByRole('button', { name: 'Pay now', busy: true }));

  expect(onPress).not.toHaveBeenCalled();
});

test('is disabled and displays disabledReason', () => {
  render(<Button label="Book pickup" onPress={jest.fn()} disabledReason="Choose a pickup time" />);

  expect(screen.getByRole('button', { name: 'Book pickup' })).toBeDisabled();
  expect(screen.getByText('Choose a pickup time')).toBeVisible();
});

test('is disabled offline with a reason when requiresConnection is set', async () => {
  render(<Button label="Top up" onPress={jest.fn()} requiresConnection />);

  await setOnline(false);

  expect(screen.getByRole('button', { name: 'Top up' })).toBeDisabled();
  expect(screen.getByText('Available when you are back online')).toBeVisible();
});

test('an icon button includes badgeCount in its accessible name', () => {
  render(<IconButton icon="notifications-outline" label="Notifications" badgeCount={2} onPress={jest.fn()} />);

  expect(screen.getByRole('button')).toHaveAccessibleName('Notifications, 2 new');
});
