import bellSound from '../../assets/sounds/bell.wav';
import chimeSound from '../../assets/sounds/chime.wav';
import defaultSound from '../../assets/sounds/default.wav';
import type { Adapters } from './adapters/types';
import type { NotificationSound } from './api/generated';

const MODULE_ID_BY_SOUND = { default: defaultSound, chime: chimeSound, bell: bellSound };

export function playNotificationSound({ playSound }: Adapters, sound: NotificationSound): void {
  // Playback fails while a phone call holds the audio session; the notification is still shown.
  if (sound !== 'silent') playSound(MODULE_ID_BY_SOUND[sound]).catch(() => {});
}
