import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen, SearchField } from '../../components';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { OperatorHeader } from './OperatorHeader';
import { SearchResults } from './search/SearchResults';

export function OrderSearchScreen() {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const query = useDebouncedValue(searchText.trim());
  const header = (
    <OperatorHeader title={t('app.tabs.OrderSearch')}>
      <SearchField label={t('operator.search.label')} value={searchText} onChangeText={setSearchText} />
    </OperatorHeader>
  );
  return (
    <Screen header={header}>
      <SearchResults query={query} onClear={() => setSearchText('')} />
    </Screen>
  );
}
