import Constants from 'expo-constants';
import { useTranslation } from 'react-i18next';

import { Card, ChipGroup, ListRow, Screen, ScrollBody, SectionLabel, StackHeader, Text } from '../../components';
import { LegalLinks } from '../../components/account/LegalLinks';
import type { ScreenProps } from '../../navigation/types';
import { usePreferencesStore } from '../../store/preferences';
import { SignOutButton } from './SignOutButton';
import { SoundSetting } from './SoundSetting';

// Each language is named in itself, so that its speakers can find it in any other language.
const LANGUAGE_OPTIONS = [
  { value: 'en', label: 'English' },
  { value: 'id', label: 'Bahasa Indonesia' },
] as const;

const THEMES = ['system', 'light', 'dark'] as const;

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>) {
  const { t } = useTranslation();
  const { language, theme, setLanguage, setTheme } = usePreferencesStore();
  return (
    <Screen header={<StackHeader title={t('account.settings.title')} />}>
      <ScrollBody>
        <SoundSetting />
        <SectionLabel title={t('account.settings.language')} />
        <ChipGroup
          label={t('account.settings.language')}
          options={LANGUAGE_OPTIONS}
          value={language}
          onChange={setLanguage}
          isWrapping
        />
        <SectionLabel title={t('account.settings.theme')} />
        <ChipGroup
          label={t('account.settings.theme')}
          options={THEMES.map((value) => ({ value, label: t(`account.settings.themes.${value}`) }))}
          value={theme}
          onChange={setTheme}
          isWrapping
        />
        <SectionLabel title={t('account.settings.more')} />
        <Card isDivided>
          <ListRow icon="help-buoy" title={t('account.help.title')} onPress={() => navigation.navigate('Help')} />
          <ListRow
            icon="document-text"
            title={t('account.settings.licenses')}
            onPress={() => navigation.navigate('Licenses')}
          />
          <ListRow
            icon="trash"
            tone="danger"
            title={t('account.deletion.title')}
            onPress={() => navigation.navigate('DeleteAccount')}
          />
        </Card>
        <SignOutButton />
        <LegalLinks />
        <Text variant="caption" color="textMuted" align="center">
          {t('account.settings.version', { version: Constants.expoConfig?.version })}
        </Text>
      </ScrollBody>
    </Screen>
  );
}
