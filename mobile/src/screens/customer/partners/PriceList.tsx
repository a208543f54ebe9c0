import { useTranslation } from 'react-i18next';

import { Card, ListRow, SectionLabel, ServiceTile } from '../../../components';
import { UnitPrice } from '../../../components/partners/UnitPrice';
import { useServiceText } from '../../../components/partners/useServiceText';
import type { ServiceResponse } from '../../../services/api/generated';

type PriceListProps = { services: ServiceResponse[]; onSelect?: (serviceId: string) => void };

export function PriceList({ services, onSelect }: PriceListProps) {
  const { t } = useTranslation();
  const { formatName, formatTurnaround } = useServiceText();
  if (services.length === 0) return null;
  return (
    <>
      <SectionLabel title={t('booking.partner.services')} />
      <Card isDivided>
        {services.map((service) => (
          <ListRow
            key={service.id}
            leading={<ServiceTile kind={service.kind} />}
            title={formatName(service)}
            subtitle={t('partner.services.readyIn', { duration: formatTurnaround(service) })}
            trailing={<UnitPrice service={service} />}
            onPress={onSelect && (() => onSelect(service.id))}
          />
        ))}
      </Card>
    </>
  );
}
