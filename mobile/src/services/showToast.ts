import { AccessibilityInfo, Platform } from 'react-native';
import { toast } from 'sonner-native';

type ToastOptions = { id?: string; description?: string; onPress?: () => void };

/** Returns the toast's id. A toast replaces a visible one that has the same `id`. */
export function showToast(variant: 'success' | 'info' | 'error', message: string, options?: ToastOptions) {
  // The toast is a live region, which only Android announces.
  if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
  return toast[variant](message, options);
}
