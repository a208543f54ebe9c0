import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Card, SectionLabel, Text } from '../../../components';
import { MapView } from '../../../components/map/MapView';
import { WeeklyHoursList } from '../../../components/partners/WeeklyHoursList';
import type { ShopResponse } from '../../../services/api/generated';
import { MediaCard } from './MediaCard';
import { PriceListRow } from './PriceListRow';

/** The price list, hours and location, each with a link to its editor. */
export function ShopSections({ shop: { services, hours, lat, lng, addressText } }: { shop: ShopResponse }) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  return (
    <>
      <SectionLabel
        title={t('partner.services.title')}
        action={{ label: t('partner.services.add'), icon: 'add', onPress: () => navigate('ShopService') }}
      />
      <Card isDivided>
        {services.map((service) => (
          <PriceListRow key={service.id} service={service} />
        ))}
        {services.length === 0 && <Text color="textMuted">{t('partner.services.empty')}</Text>}
      </Card>
      {hours.length > 0 && (
        <>
          <SectionLabel
            title={t('partner.hours.title')}
            action={{ label: t('partner.hours.edit'), onPress: () => navigate('ShopHours') }}
          />
          <Card>
            <WeeklyHoursList hours={hours} />
          </Card>
        </>
      )}
      {lat !== null && lng !== null && (
        <>
          <SectionLabel
            title={t('partner.location.title')}
            action={{ label: t('partner.location.edit'), onPress: () => navigate('ShopLocation') }}
          />
          <MediaCard
            media={<MapView accessibilityLabel={t('partner.location.map')} pin={{ lat, lng }} isInteractive={false} />}
          >
            <Text variant="bodyStrong">{addressText}</Text>
          </MediaCard>
        </>
      )}
    </>
  );
}
