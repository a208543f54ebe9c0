import { useCurrentUser } from '../queries/session';
import { useAdapters } from '../services/adapters/AdaptersContext';
import type { NotificationSound } from '../services/api/generated';
import { playNotificationSound } from '../services/sounds';

/** Returns a function that plays `sound`, which defaults to the user's setting. */
export function useNotificationSound(): (sound?: NotificationSound) => void {
  const adapters = useAdapters();
  const { notifSound } = useCurrentUser();
  return (sound = notifSound) => playNotificationSound(adapters, sound);
}
