import { fireEvent, screen } from '@testing-library/react-native';

import { renderScreen } from '../../../test';
import { pressButton } from '../../../test/forms';
import { Text } from '../primitives/Text';
import { CoverLayout } from './CoverLayout';

function CoverScreen() {
  return (
    <CoverLayout title="Dago Bersih" coverHeight={200} isCoverDark={false} footer={null}>
      <Text>Services</Text>
    </CoverLayout>
  );
}

function scrollContent(offset: number): void {
  fireEvent.scroll(screen.getByText('Services'), { nativeEvent: { contentOffset: { y: offset } } });
}

test('shows the header only while the cover is scrolled away', async () => {
  await renderScreen(CoverScreen);

  scrollContent(150);
  expect(screen.getByRole('heading', { name: 'Dago Bersih' })).toBeOnTheScreen();

  scrollContent(50);
  expect(screen.queryByRole('heading')).toBeNull();
});

test.each([0, 150])('has a back button at scroll offset %i', async (offset) => {
  const { getCurrentRoute } = await renderScreen(CoverScreen);
  scrollContent(offset);
  await pressButton('Back');
  expect(getCurrentRoute().name).toBe('Previous');
});
