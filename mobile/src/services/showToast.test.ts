import { AccessibilityInfo, Platform } from 'react-native';
import { toast } from 'sonner-native';

import { showToast } from './showToast';

test('announces a toast on iOS only', () => {
  showToast('success', 'Address saved');
  expect(jest.mocked(AccessibilityInfo.announceForAccessibilityWithOptions).mock.calls).toEqual(
    Platform.select({ ios: [['Address saved', { queue: true }]], android: [] }),
  );
});

test('toasts share an id only if they have the same text', () => {
  for (const description of ['Hello', 'Hello', 'On my way']) showToast('info', 'Budi', { description });

  const [firstId, repeatedId, otherId] = jest.mocked(toast.info).mock.calls.map(([, options]) => options?.id);

  expect(repeatedId).toBe(firstId);
  expect(otherId).not.toBe(firstId);
});
