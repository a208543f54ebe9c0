import { render, screen, userEvent } from '@testing-library/react-native';

import { ReasonSheet } from './ReasonSheet';

function renderSheet() {
  const props = {
    title: 'Decline this order?',
    confirmLabel: 'Decline',
    reasons: ['We are full'],
    onConfirm: jest.fn(),
    onClose: jest.fn(),
  };
  render(<ReasonSheet {...props} isVisible />);
  return props;
}

async function typeCustomReason(text: string) {
  await userEvent.press(screen.getByRole('radio', { name: 'Another reason' }));
  await userEvent.paste(screen.getByLabelText('Reason'), text);
}

test('submits the selected preset reason', async () => {
  const { onConfirm } = renderSheet();

  await userEvent.press(screen.getByRole('radio', { name: 'We are full' }));
  await userEvent.press(screen.getByRole('button', { name: 'Decline' }));

  expect(onConfirm).toHaveBeenCalledWith('We are full');
});

test('submits a custom reason without surrounding whitespace', async () => {
  const { onConfirm } = renderSheet();

  await typeCustomReason(' No water today ');
  await userEvent.press(screen.getByRole('button', { name: 'Decline' }));

  expect(onConfirm).toHaveBeenCalledWith('No water today');
});

test('requires a reason', async () => {
  const { onConfirm } = renderSheet();

  await userEvent.press(screen.getByRole('button', { name: 'Decline' }));

  expect(screen.getByRole('alert')).toHaveTextContent('Choose a reason to continue.');
  expect(onConfirm).not.toHaveBeenCalled();
});

test('has no reason selected when reopened', async () => {
  const props = renderSheet();
  await typeCustomReason('No water today');

  screen.rerender(<ReasonSheet {...props} isVisible={false} />);
  screen.rerender(<ReasonSheet {...props} isVisible />);

  expect(screen.queryByRole('radio', { checked: true })).toBeNull();
});
