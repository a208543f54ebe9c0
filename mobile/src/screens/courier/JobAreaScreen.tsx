import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen, ScrollBody, SearchField, StackHeader } from '../../components';
import { PlaceResults } from '../../components/map/PlaceResults';
import limits from '../../constants/limits.generated.json';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import type { ScreenProps } from '../../navigation/types';
import { useJobAreaStore } from '../../store/jobArea';
import type { SelectedPlace } from '../../utils/point';

export function JobAreaScreen({ navigation }: ScreenProps<'JobArea'>) {
  const { t } = useTranslation();
  const setArea = useJobAreaStore((state) => state.setArea);
  const [text, setText] = useState('');
  const query = useDebouncedValue(text.trim());

  function selectArea({ name, district, lat, lng }: SelectedPlace): void {
    setArea({ name, district, lat, lng });
    navigation.goBack();
  }

  const header = (
    <StackHeader title={t('courier.area.title')}>
      <SearchField
        label={t('address.search.field')}
        value={text}
        onChangeText={setText}
        maxLength={limits.maxPlaceQueryLength}
        autoFocus
      />
    </StackHeader>
  );

  return (
    <Screen header={header}>
      <ScrollBody>
        <PlaceResults query={query} onSelect={selectArea} />
      </ScrollBody>
    </Screen>
  );
}
