import { useTranslation } from 'react-i18next';

import { Card, Column, Footnote, RadioRow, SectionLabel, type IconName } from '../../components';
import { useNotificationSound } from '../../hooks/useNotificationSound';
import { useOfflineReason } from '../../hooks/useOfflineReason';
import { useUpdateMe } from '../../queries/account';
import { useCurrentUser } from '../../queries/session';
import type { NotificationSound } from '../../services/api/generated';

const OPTIONS: { sound: NotificationSound; icon: IconName }[] = [
  { sound: 'default', icon: 'musical-note' },
  { sound: 'chime', icon: 'musical-notes' },
  { sound: 'bell', icon: 'notifications' },
  { sound: 'silent', icon: 'volume-mute' },
];

export function SoundSetting() {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const offlineReason = useOfflineReason();
  const updateMe = useUpdateMe();
  const playSound = useNotificationSound();
  const selectedSound = updateMe.isPending ? updateMe.variables.notifSound : user.notifSound;

  function selectSound(sound: NotificationSound): void {
    playSound(sound);
    if (sound !== selectedSound) updateMe.mutate({ notifSound: sound });
  }

  return (
    <>
      <SectionLabel title={t('account.settings.sound')} />
      <Column role="radiogroup" aria-label={t('account.settings.sound')}>
        <Card isDivided>
          {OPTIONS.map(({ sound, icon }) => (
            <RadioRow
              key={sound}
              icon={icon}
              tone={sound === selectedSound ? 'warning' : 'neutral'}
              title={t(`account.settings.sounds.${sound}`)}
              isSelected={sound === selectedSound}
              isDisabled={Boolean(offlineReason)}
              onPress={() => selectSound(sound)}
            />
          ))}
        </Card>
      </Column>
      <Footnote icon="volume-medium-outline" message={offlineReason ?? t('account.settings.soundHint')} />
    </>
  );
}
