import { screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { renderScreen } from '../../../test';
import { Footer } from '../layout/Footer';
import { StackHeader } from '../layout/StackHeader';
import { Text } from './Text';

function HeaderAndFooter() {
  return (
    <>
      <StackHeader title="Wallet">
        <Text>Balance</Text>
      </StackHeader>
      <Footer>
        <Text>Total</Text>
      </Footer>
    </>
  );
}

test.each([
  [844, { Wallet: 1.4, Balance: 2, Total: 2 }],
  [568, { Wallet: 1.4, Balance: 1.4, Total: 1.4 }],
])('a window of height %i limits the font scales to %j', async (height, expectedScaleByText) => {
  jest.spyOn(Dimensions, 'get').mockReturnValue({ width: 390, height, scale: 2, fontScale: 2 });
  await renderScreen(HeaderAndFooter);

  for (const [text, expectedScale] of Object.entries(expectedScaleByText)) {
    expect(screen.getByText(text)).toHaveProp('maxFontSizeMultiplier', expectedScale);
  }
});
