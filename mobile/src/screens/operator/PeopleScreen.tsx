import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar, EmptyState, ListRow, PagedList, Screen, SearchField, TabHeader } from '../../components';
import { NotificationBell } from '../../components/notifications/NotificationBell';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useFormat } from '../../hooks/useFormat';
import { usePeople, type PeopleFilter } from '../../queries/people';
import type { UserResponse } from '../../services/api/generated';
import { joinDetails } from '../../utils/joinDetails';
import { PeopleFilters } from './people/PeopleFilters';
import { StatusBadge } from './people/StatusBadge';

function PersonRow({ user }: { user: UserResponse }) {
  const { t } = useTranslation();
  const { formatPhone } = useFormat();
  const navigation = useNavigation();
  return (
    <ListRow
      leading={<Avatar name={user.name} photoUrl={user.photoUrl} />}
      title={user.name}
      subtitle={joinDetails(t(`common.roles.${user.role}`), user.phone ? formatPhone(user.phone) : user.email)}
      trailing={user.status !== 'active' && <StatusBadge status={user.status} />}
      onPress={() => navigation.navigate('Person', { userId: user.id })}
    />
  );
}

export function PeopleScreen() {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const [filter, setFilter] = useState<PeopleFilter>({});
  const query = useDebouncedValue(searchText.trim()) || undefined;

  function clearFilters(): void {
    setSearchText('');
    setFilter({});
  }

  const header = (
    <TabHeader title={t('account.people.title')} trailing={<NotificationBell />}>
      <SearchField label={t('account.people.search')} value={searchText} onChangeText={setSearchText} isOnHeader />
    </TabHeader>
  );
  return (
    <Screen header={header}>
      <PagedList
        variant="rows"
        query={usePeople({ ...filter, query })}
        header={<PeopleFilters filter={filter} onChange={setFilter} />}
        renderItem={(user) => <PersonRow user={user} />}
        empty={
          <EmptyState
            illustration="search"
            isCompact
            title={t('account.people.emptyTitle')}
            message={t('account.people.emptyMessage')}
            action={{ label: t('account.people.clearFilters'), onPress: clearFilters }}
          />
        }
      />
    </Screen>
  );
}
