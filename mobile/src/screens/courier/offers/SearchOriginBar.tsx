import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button, ButtonRow, Card, Column, Icon, IconButton, ListRow, Row, Text } from '../../../components';
import { LocationFailureNotice } from '../../../components/map/LocationFailureNotice';
import { useIsLargeText } from '../../../components/primitives/FontScaleLimit';
import { spacing } from '../../../constants/theme';
import type { SearchOrigin } from './useSearchOrigin';

type SearchOriginBarProps = { origin: SearchOrigin; city: string };

function LocationPrompt({ origin, city }: SearchOriginBarProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Card variant="muted">
      <ListRow
        title={t('courier.area.center', { city })}
        subtitle={origin.isOutsideRegion ? t('courier.area.outsideRegion', { city }) : t('courier.area.purpose')}
      />
      <ButtonRow>
        {!origin.isOutsideRegion && (
          <Button variant="primary" size="small" label={t('address.location.use')} onPress={origin.followDevice} />
        )}
        <Button
          variant="outline"
          size="small"
          label={t('courier.area.choose')}
          onPress={() => navigation.navigate('JobArea')}
        />
      </ButtonRow>
    </Card>
  );
}

function OriginRow({ origin: { areaName, isLocating, followDevice } }: { origin: SearchOrigin }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  const originName = areaName ? t('courier.area.place', { place: areaName }) : t('courier.area.device');
  return (
    <Row style={!isLargeText && { marginVertical: -spacing.sm }}>
      <Icon name={areaName ? 'map-outline' : 'locate'} size={18} color="textMuted" />
      <Column flex={1}>
        <Text color="textMuted" numberOfLines={2}>
          {isLocating ? t('address.location.locating') : originName}
        </Text>
      </Column>
      {areaName ? (
        <IconButton variant="plain" icon="locate" label={t('address.location.use')} onPress={followDevice} />
      ) : null}
      <Button
        variant="link"
        label={t('common.change')}
        accessibilityLabel={t('courier.area.change')}
        onPress={() => navigation.navigate('JobArea')}
      />
    </Row>
  );
}

export function SearchOriginBar({ origin, city }: SearchOriginBarProps) {
  const { t } = useTranslation();
  const needsOrigin = !origin.areaName && !origin.isDevice && !origin.isLocating;
  return (
    <>
      {needsOrigin ? <LocationPrompt origin={origin} city={city} /> : <OriginRow origin={origin} />}
      {origin.failure && <LocationFailureNotice failure={origin.failure} message={t('courier.area.fallbackHint')} />}
    </>
  );
}
