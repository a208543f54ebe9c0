import { AccessibilityInfo, Platform } from 'react-native';
import { toast } from 'sonner-native';

type ToastOptions = { description?: string; onPress?: () => void };

/** Returns the toast's id. A toast replaces a visible one that has the same text. */
export function showToast(variant: 'success' | 'info' | 'error', message: string, options?: ToastOptions) {
  // The toast is a live region, which only Android announces.
  if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
  // The library's own ids restart after `toast.dismiss()`, so a new toast would reuse the view of a dismissed one.
  const id = JSON.stringify([message, options?.description]);
  return toast[variant](message, { ...options, id });
}
