import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Card, ListRow, SectionLabel } from '../../components';

export function AppLinks() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <SectionLabel title={t('account.profile.app')} />
      <Card isDivided>
        <ListRow
          icon="settings"
          title={t('account.settings.title')}
          subtitle={t('account.profile.settingsSummary')}
          onPress={() => navigation.navigate('Settings')}
        />
        <ListRow
          icon="help-buoy"
          title={t('account.help.title')}
          subtitle={t('account.profile.helpSummary')}
          onPress={() => navigation.navigate('Help')}
        />
      </Card>
    </>
  );
}
