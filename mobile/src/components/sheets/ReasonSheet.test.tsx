import { screen, userEvent } from '@testing-library/react-native';
import { useState } from 'react';

import { renderScreen } from '../../../test';
import { pressAndroidBack } from '../../../test/androidBack';
import { pressButton, selectRadio } from '../../../test/forms';
import { Button } from '../buttons/Button';
import { ReasonSheet } from './ReasonSheet';

async function renderSheet() {
  const onConfirm = jest.fn();
  await renderScreen(function DeclineScreen() {
    const [isVisible, setIsVisible] = useState(true);
    return (
      <>
        <Button label="Reopen" onPress={() => setIsVisible(true)} />
        <ReasonSheet
          isVisible={isVisible}
          title="Decline this order?"
          confirmLabel="Decline"
          reasons={['We are full']}
          onConfirm={onConfirm}
          onClose={() => setIsVisible(false)}
        />
      </>
    );
  });
  return { onConfirm };
}

async function typeCustomReason(text: string) {
  await selectRadio('Another reason');
  await userEvent.paste(screen.getByLabelText('Reason'), text);
}

test('submits the selected preset reason', async () => {
  const { onConfirm } = await renderSheet();

  await selectRadio('We are full');
  await pressButton('Decline');

  expect(onConfirm).toHaveBeenCalledWith('We are full');
});

test('submits a custom reason without surrounding whitespace', async () => {
  const { onConfirm } = await renderSheet();

  await typeCustomReason(' No water today ');
  await pressButton('Decline');

  expect(onConfirm).toHaveBeenCalledWith('No water today');
});

test('requires a reason', async () => {
  const { onConfirm } = await renderSheet();

  await pressButton('Decline');

  expect(screen.getByRole('alert')).toHaveTextContent('Choose a reason to continue.');
  expect(onConfirm).not.toHaveBeenCalled();
});

test('keeps the typed reason when discarding it is declined', async () => {
  const { onConfirm } = await renderSheet();
  await typeCustomReason('No water today');
  await pressAndroidBack();
  for (const name of ['Keep editing', 'Decline']) await pressButton(name);
  expect(onConfirm).toHaveBeenCalledWith('No water today');
});

test('has no reason selected when reopened', async () => {
  await renderSheet();
  await typeCustomReason('No water today');
  for (const name of ['Close', 'Discard', 'Reopen']) await pressButton(name);
  expect(screen.getAllByRole('radio', { checked: false })).toHaveLength(2);
});
