import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Column, Footer, ListRow, Notice } from '../../components';
import { appendHouseNumber } from '../../components/map/appendHouseNumber';
import { PinPicker } from '../../components/map/PinPicker';
import { useConfig } from '../../queries/config';
import { useNearestPlace } from '../../queries/places';
import { getApiError } from '../../services/api/errors';
import { containsPoint, type Point, type SelectedPlace } from '../../utils/point';

type PinStepProps = {
  purpose: 'pickup' | 'shop';
  initialPlace: SelectedPlace;
  onConfirm: (place: SelectedPlace) => void;
};

export function PinStep({ purpose, initialPlace, onConfirm }: PinStepProps) {
  const { t } = useTranslation();
  const region = useConfig()?.region;
  const [movedPoint, setMovedPoint] = useState<Point>();
  const { data: nearestPlace, error, isFetching } = useNearestPlace(movedPoint ?? initialPlace);
  const nearestName = nearestPlace ? appendHouseNumber(nearestPlace, initialPlace.name) : '';
  const place = movedPoint
    ? { ...movedPoint, name: nearestName, district: nearestPlace?.district ?? '' }
    : initialPlace;
  // The API also reports `outside_region` far from any known place, where it still accepts a shop.
  const isOutsideRegion =
    purpose === 'shop' ? region && !containsPoint(region.bounds, place) : getApiError(error)?.code === 'outside_region';

  return (
    <>
      <PinPicker point={place} onChange={setMovedPoint} />
      <Footer>
        <Column gap="md">
          {isOutsideRegion ? (
            <Notice
              tone="warning"
              title={t(`address.pin.outside.${purpose}.title`)}
              message={t(`address.pin.outside.${purpose}.message`, { city: region?.name })}
            />
          ) : (
            <ListRow
              icon="location"
              titleVariant="strong"
              title={place.name || t('address.pin.unnamed')}
              subtitle={place.district || nearestPlace?.district}
            />
          )}
          <Button
            label={t('address.pin.confirm')}
            isPending={movedPoint !== undefined && isFetching}
            isDisabled={purpose === 'shop' && isOutsideRegion}
            onPress={() => onConfirm(place)}
          />
        </Column>
      </Footer>
    </>
  );
}
