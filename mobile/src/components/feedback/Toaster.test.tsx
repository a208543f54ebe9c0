import { act, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import { toast } from 'sonner-native';

import { renderScreen } from '../../../test';
import { Toaster } from './Toaster';

jest.unmock('sonner-native');
jest.useFakeTimers();

test('shows a toast in a non-modal overlay on iOS, and without an overlay on Android', async () => {
  await renderScreen(Toaster);

  await act(async () => toast.success('Address saved'));

  const overlays = screen.UNSAFE_queryAllByType(FullWindowOverlay);
  expect(screen.getByText('Address saved')).toBeOnTheScreen();
  expect(overlays.map(({ props }) => props.unstable_accessibilityContainerViewIsModal)).toEqual(
    Platform.select({ ios: [false], android: [] }),
  );
});
