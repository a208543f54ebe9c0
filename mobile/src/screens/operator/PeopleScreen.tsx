import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Avatar,
  EmptyState,
  IconRowsSkeleton,
  ListRow,
  PagedList,
  Row,
  Screen,
  SearchField,
  Text,
} from '../../components';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useFormat } from '../../hooks/useFormat';
import { usePeople, type PeopleFilter } from '../../queries/people';
import type { PersonSummary } from '../../services/api/generated';
import { OperatorHeader } from './OperatorHeader';
import { PeopleFilters } from './people/PeopleFilters';
import { StatusBadge } from './people/StatusBadge';

function PersonRow({ user }: { user: PersonSummary }) {
  const { t } = useTranslation();
  const { formatPhone } = useFormat();
  const navigation = useNavigation();
  const role = t(`common.roles.${user.role}`);
  // A shop has its owner's name until the owner renames it.
  const shopName = user.shopName === user.name ? null : user.shopName;
  const contact = user.phone ? formatPhone(user.phone) : user.email;
  // Separate texts let `contact` wrap as a whole instead of at a hyphen.
  const details = (
    <Row isWrapping style={{ rowGap: 0 }}>
      <Text variant="captionStrong" color="link">
        {shopName || role}
      </Text>
      <Text variant="caption" color="textMuted">
        {contact}
      </Text>
    </Row>
  );
  return (
    <ListRow
      leading={<Avatar name={user.name} photoUrl={user.photoUrl} />}
      title={user.name}
      titleLines={2}
      subtitle={details}
      trailing={user.status !== 'active' && <StatusBadge status={user.status} />}
      onPress={() => navigation.navigate('Person', { userId: user.id })}
      hasChevron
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
    <OperatorHeader title={t('account.people.title')}>
      <SearchField label={t('account.people.search')} value={searchText} onChangeText={setSearchText} />
    </OperatorHeader>
  );
  return (
    <Screen header={header}>
      <PagedList
        variant="rows"
        skeleton={<IconRowsSkeleton count={6} />}
        query={usePeople({ ...filter, query })}
        header={<PeopleFilters filter={filter} onChange={setFilter} />}
        renderItem={(user) => <PersonRow user={user} />}
        empty={
          <EmptyState
            illustration="search"
            title={t('account.people.emptyTitle')}
            message={t(query ? 'account.people.emptyMessage' : 'account.people.emptyFilterMessage')}
            action={{ label: t(query ? 'common.field.clearSearch' : 'common.seeAll'), onPress: clearFilters }}
          />
        }
      />
    </Screen>
  );
}
