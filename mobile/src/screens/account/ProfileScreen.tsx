import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Card, ListRow, Screen, ScrollBody, TabHeader } from '../../components';
import { UserSummary } from '../../components/account/UserSummary';
import { NotificationBell } from '../../components/notifications/NotificationBell';
import { useFormat } from '../../hooks/useFormat';
import { invalidateTags } from '../../queries/queryClient';
import { useCurrentUser } from '../../queries/session';
import { AppLinks } from './AppLinks';
import { CredentialLinks } from './CredentialLinks';

export function ProfileScreen() {
  const { t } = useTranslation();
  const { formatPhone } = useFormat();
  const navigation = useNavigation();
  const user = useCurrentUser();
  const header = (
    <TabHeader title={t('account.profile.title')} trailing={<NotificationBell />}>
      <UserSummary user={user} />
    </TabHeader>
  );
  return (
    <Screen header={header}>
      <ScrollBody onRefresh={() => invalidateTags('account')}>
        <Card isDivided>
          <ListRow
            icon="person"
            tone={user.phone ? 'neutral' : 'warning'}
            title={t('account.edit.title')}
            subtitle={user.phone ? formatPhone(user.phone) : t('account.profile.addPhone')}
            onPress={() => navigation.navigate('EditProfile')}
          />
          {user.role === 'courier' && (
            <ListRow
              icon="bicycle"
              tone={user.vehiclePlate ? 'neutral' : 'warning'}
              title={t('account.vehiclePlate')}
              subtitle={user.vehiclePlate ?? t('account.profile.notAdded')}
              onPress={() => navigation.navigate('EditProfile')}
            />
          )}
          {user.role === 'customer' && (
            <ListRow
              icon="location"
              title={t('account.profile.addresses')}
              onPress={() => navigation.navigate('Addresses')}
            />
          )}
          {user.role !== 'operator' && (
            <ListRow
              icon="flag"
              title={t(user.role === 'customer' ? 'account.profile.complaints' : 'account.profile.reports')}
              onPress={() => navigation.navigate('Complaints')}
            />
          )}
        </Card>
        <CredentialLinks />
        <AppLinks />
      </ScrollBody>
    </Screen>
  );
}
