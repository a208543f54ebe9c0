import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Card, ListRow, SectionLabel } from '../../components';
import { useCurrentUser } from '../../queries/session';

export function CredentialLinks() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { email, hasPassword } = useCurrentUser();
  return (
    <>
      <SectionLabel title={t('account.security.title')} />
      <Card isDivided>
        <ListRow
          icon="mail"
          tone={email ? 'neutral' : 'warning'}
          title={t('account.email')}
          subtitle={email ?? t('account.security.noEmail')}
          onPress={() => navigation.navigate('ChangeEmail')}
        />
        <ListRow
          icon="lock-closed"
          title={t(hasPassword ? 'account.security.changePassword' : 'account.security.setPassword')}
          onPress={() => navigation.navigate('ChangePassword')}
        />
      </Card>
    </>
  );
}
