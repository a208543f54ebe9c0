import { screen } from '@testing-library/react-native';
import { useState } from 'react';

import { renderScreen, setOnline } from '../../../test';
import { pressButton } from '../../../test/forms';
import { Button } from '../buttons/Button';
import { HeaderExtension } from './HeaderExtension';
import { Screen } from './Screen';
import { StackHeader } from './StackHeader';

function ExtendedScreen() {
  const [isExtended, setIsExtended] = useState(true);
  return (
    <Screen header={<StackHeader title="Location" />}>
      {isExtended && (
        <HeaderExtension>
          <Button label="Collapse" onPress={() => setIsExtended(false)} />
        </HeaderExtension>
      )}
    </Screen>
  );
}

test('renders a single offline banner, below the extension', async () => {
  await renderScreen(ExtendedScreen);

  await setOnline(false);

  const texts = screen.getAllByText(/^(Collapse|You are offline\.)$/);
  expect(texts).toHaveLength(2);
  expect(texts[1]).toHaveTextContent('You are offline.');
});

test('keeps the offline banner after the extension unmounts', async () => {
  await renderScreen(ExtendedScreen);
  await setOnline(false);

  await pressButton('Collapse');

  expect(screen.getByText('You are offline.')).toBeOnTheScreen();
});
