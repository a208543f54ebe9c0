import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Badge, ListRow, ServiceTile, Text } from '../../../components';
import { useOrderText } from '../../../components/orders/useOrderText';
import { useFormat } from '../../../hooks/useFormat';
import type { ServiceResponse } from '../../../services/api/generated';

export function PriceListRow({ service }: { service: ServiceResponse }) {
  const { t } = useTranslation();
  const { formatDuration, formatRupiah, formatUnit } = useFormat();
  const navigation = useNavigation();
  const { formatService } = useOrderText();
  const price = (
    <Text variant="bodyStrong">
      {formatRupiah(service.unitPrice)}
      <Text variant="caption" color="textMuted">
        /{formatUnit(service)}
      </Text>
    </Text>
  );
  return (
    <ListRow
      leading={<ServiceTile kind={service.kind} />}
      title={formatService({ serviceKind: service.kind, isExpress: service.isExpress })}
      subtitle={t('partner.services.readyIn', { duration: formatDuration(service.turnaroundHours * 60) })}
      trailing={service.active ? price : <Badge tone="muted" label={t('partner.services.paused')} />}
      onPress={() => navigation.navigate('ShopService', { serviceId: service.id })}
      hasChevron
    />
  );
}
