import { toast } from 'sonner-native';

import { getErrorMessage } from '../../services/api/errors';
import { triggerHaptic } from './haptics';

type InfoToastOptions = { description?: string; onPress?: () => void };

export function showSuccessToast(message: string): void {
  triggerHaptic('success');
  toast.success(message);
}

export function showInfoToast(message: string, options?: InfoToastOptions): void {
  toast.info(message, options);
}

/** `error` is a thrown value or an already translated message. */
export function showErrorToast(error: unknown): void {
  triggerHaptic('error');
  toast.error(typeof error === 'string' ? error : getErrorMessage(error));
}
