import { useTranslation } from 'react-i18next';

import { useConfig } from '../../queries/config';
import { usePlaceSearch } from '../../queries/places';
import type { PlaceKind, PlaceResponse } from '../../services/api/generated';
import type { Point } from '../../utils/point';
import { QueryView } from '../data/QueryView';
import { GroupedRowsSkeleton } from '../data/screenSkeletons';
import { Card } from '../display/Card';
import { ListRow } from '../display/ListRow';
import { SectionLabel } from '../display/Section';
import { EmptyState } from '../feedback/EmptyState';
import type { IconName } from '../primitives/Icon';
import { Text } from '../primitives/Text';

const PLACE_ICONS: Record<PlaceKind, IconName> = {
  city: 'map',
  town: 'map',
  district: 'map',
  neighborhood: 'map',
  street: 'location',
  campus: 'school',
  school: 'school',
  mall: 'bag-handle',
  market: 'basket',
  hospital: 'medkit',
  station: 'train',
  terminal: 'bus',
  airport: 'airplane',
  estate: 'home',
  hotel: 'bed',
  worship: 'location',
  park: 'leaf',
  sports: 'football',
  attraction: 'flag',
  office: 'business',
  food: 'restaurant',
  shop: 'storefront',
  other: 'location',
};

type PlaceResultsProps = { query: string; near?: Point; onSelect: (place: PlaceResponse) => void };

export function PlaceResults({ query, near, onSelect }: PlaceResultsProps) {
  const { t } = useTranslation();
  const city = useConfig()?.region.name;
  const search = usePlaceSearch(query, near);

  return (
    <QueryView query={search} skeleton={<GroupedRowsSkeleton />} isInline>
      {({ items, suggestions }) => {
        const hasMatches = items.length > 0;
        return (
          <>
            {!hasMatches && query !== '' && !search.isPlaceholderData && (
              <EmptyState
                illustration="search"
                title={t('address.search.emptyTitle', { query })}
                message={t('address.search.emptyMessage', { city })}
                isCompact
              />
            )}
            <SectionLabel title={t(hasMatches ? 'address.search.results' : 'address.search.suggestions')} />
            <Card isDivided>
              {(hasMatches ? items : suggestions).map((place) => (
                <ListRow
                  key={`${place.name} ${place.lat} ${place.lng}`}
                  icon={PLACE_ICONS[place.kind]}
                  title={place.name}
                  subtitle={place.district}
                  onPress={() => onSelect(place)}
                />
              ))}
            </Card>
            <Text variant="caption" color="textMuted" align="center">
              {t('address.attribution')}
            </Text>
          </>
        );
      }}
    </QueryView>
  );
}
