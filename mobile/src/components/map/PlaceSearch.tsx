import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Keyboard } from 'react-native';

import limits from '../../constants/limits.generated.json';
import { useCurrentLocation } from '../../hooks/useCurrentLocation';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useTheme } from '../../hooks/useTheme';
import { describePoint } from '../../queries/places';
import type { Point, SelectedPlace } from '../../utils/point';
import { Card } from '../display/Card';
import { ListRow } from '../display/ListRow';
import { SearchField } from '../inputs/SearchField';
import { HeaderExtension } from '../layout/HeaderExtension';
import { ScrollBody } from '../layout/ScrollBody';
import { appendHouseNumber } from './appendHouseNumber';
import { LocationFailureNotice } from './LocationFailureNotice';
import { PlaceResults } from './PlaceResults';

type PlaceSearchProps = {
  onSelect: (place: SelectedPlace) => void;
  /** Biases the results when the device's position is unknown. */
  near?: Point;
};

/** Typed search and "Use my location". Its field continues the screen's header, above the scrolling results. */
export function PlaceSearch({ onSelect, near }: PlaceSearchProps) {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const [selectionCount, setSelectionCount] = useState(0);
  const query = useDebouncedValue(text.trim());

  function selectPlace({ name, district, lat, lng }: SelectedPlace): void {
    Keyboard.dismiss();
    setSelectionCount((count) => count + 1);
    onSelect({ name, district, lat, lng });
  }

  return (
    <>
      <HeaderExtension>
        <SearchField
          label={t('address.search.field')}
          value={text}
          onChangeText={setText}
          maxLength={limits.maxPlaceQueryLength}
          autoComplete="street-address"
          autoFocus
        />
      </HeaderExtension>
      <ScrollBody>
        {/* Typing or selecting unmounts the card, so that a late position cannot override the user's choice. */}
        {text === '' && <CurrentLocationCard key={selectionCount} onSelect={selectPlace} />}
        <PlaceResults
          query={query}
          near={near}
          onSelect={(place) => selectPlace({ ...place, name: appendHouseNumber(place, text) })}
        />
      </ScrollBody>
    </>
  );
}

function CurrentLocationCard({ onSelect }: Pick<PlaceSearchProps, 'onSelect'>) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { requestLocation, failure } = useCurrentLocation();
  const { mutate, isPending } = useMutation({
    async mutationFn() {
      const point = await requestLocation();
      return point && describePoint(point);
    },
  });
  // A callback passed to `mutate` does not run after the component unmounts.
  const selectCurrentPlace = () => mutate(undefined, { onSuccess: (place) => place && onSelect(place) });

  return (
    <>
      <Card accessibilityLabel={t('address.location.use')} onPress={selectCurrentPlace}>
        <ListRow
          icon="locate"
          tone="warning"
          title={t('address.location.use')}
          subtitle={t(isPending ? 'address.location.locating' : 'address.location.purpose')}
          trailing={isPending && <ActivityIndicator aria-hidden color={colors.link} />}
          hasChevron={!isPending}
        />
      </Card>
      {failure && <LocationFailureNotice failure={failure} />}
    </>
  );
}
