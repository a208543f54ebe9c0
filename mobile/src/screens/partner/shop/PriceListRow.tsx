import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Badge, ListRow, ServiceTile } from '../../../components';
import { UnitPrice } from '../../../components/partners/UnitPrice';
import { useServiceText } from '../../../components/partners/useServiceText';
import type { ServiceResponse } from '../../../services/api/generated';

export function PriceListRow({ service }: { service: ServiceResponse }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatName, formatTurnaround } = useServiceText();
  return (
    <ListRow
      leading={<ServiceTile kind={service.kind} />}
      title={formatName(service)}
      subtitle={t('partner.services.readyIn', { duration: formatTurnaround(service) })}
      trailing={
        service.active ? <UnitPrice service={service} /> : <Badge tone="muted" label={t('partner.services.paused')} />
      }
      onPress={() => navigation.navigate('ShopService', { serviceId: service.id })}
      hasChevron
    />
  );
}
