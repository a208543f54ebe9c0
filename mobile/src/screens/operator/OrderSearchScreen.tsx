import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen, SearchField, TabHeader } from '../../components';
import { NotificationBell } from '../../components/notifications/NotificationBell';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { SearchResults } from './search/SearchResults';

export function OrderSearchScreen() {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const query = useDebouncedValue(searchText.trim());
  const header = (
    <TabHeader eyebrow={t('common.roles.operator')} title={t('app.tabs.OrderSearch')} trailing={<NotificationBell />}>
      <SearchField label={t('operator.search.label')} value={searchText} onChangeText={setSearchText} isOnHeader />
    </TabHeader>
  );
  return (
    <Screen header={header}>
      <SearchResults query={query} onClear={() => setSearchText('')} />
    </Screen>
  );
}
