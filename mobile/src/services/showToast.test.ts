import { AccessibilityInfo, Platform } from 'react-native';

import { showToast } from './showToast';

test('announces a toast on iOS only', () => {
  showToast('success', 'Address saved');
  expect(jest.mocked(AccessibilityInfo.announceForAccessibilityWithOptions).mock.calls).toEqual(
    Platform.select({ ios: [['Address saved', { queue: true }]], android: [] }),
  );
});
