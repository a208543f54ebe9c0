import { toast } from 'sonner-native';

import { showRequestErrorToast } from '../../services/api/errors';
import { showToast } from '../../services/showToast';
import { triggerHaptic } from './haptics';

type InfoToastOptions = { description?: string; onPress?: () => void };

export function showSuccessToast(message: string): void {
  triggerHaptic('success');
  showToast('success', message);
}

export function showInfoToast(message: string, { description, onPress }: InfoToastOptions = {}): void {
  const toastId = showToast('info', message, {
    description,
    onPress() {
      toast.dismiss(toastId);
      onPress?.();
    },
  });
}

/** `error` is a thrown value or an already translated message. */
export function showErrorToast(error: unknown): void {
  triggerHaptic('error');
  if (typeof error === 'string') showToast('error', error);
  else showRequestErrorToast(error);
}
