import { useNotificationAlerts } from '../components/notifications/useNotificationAlerts';
import { useChatSync } from '../hooks/useChatSync';
import { useLanguageSync } from '../hooks/useLanguageSync';

/** Runs the hooks that last as long as the signed-in navigator, whichever screen is open. */
export function SessionEffects() {
  useChatSync();
  useLanguageSync();
  useNotificationAlerts();
  return null;
}
