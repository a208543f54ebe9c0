import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  Button,
  Card,
  Column,
  FieldError,
  IconCircle,
  ListRow,
  RadioRow,
  ServiceTile,
  Sheet,
} from '../../../components';
import { useServiceText } from '../../../components/partners/useServiceText';
import { sizes } from '../../../constants/theme';
import { useFormat } from '../../../hooks/useFormat';
import { useConfig } from '../../../queries/config';
import type { ServiceResponse } from '../../../services/api/generated';
import { joinDetails } from '../../../utils/joinDetails';
import type { OrderDraft } from './useOrderDraft';

export function ServiceField({ draft, services }: { draft: OrderDraft; services: ServiceResponse[] }) {
  const { t } = useTranslation();
  const { formatQuantity } = useFormat();
  const { formatName, formatTurnaround, formatUnitPrice } = useServiceText();
  const pricing = useConfig()?.pricing;
  const { field, fieldState } = useController({ control: draft.form.control, name: 'serviceId' });
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const { service } = draft;
  if (services.length === 0) return <FieldError message={t('booking.partner.noServices')} />;

  const error = service ? (fieldState.error?.message ?? draft.serviceError) : t('booking.form.serviceWithdrawn');
  const minimumText =
    service?.unit === 'kg' &&
    pricing &&
    t('booking.form.minimum', { quantity: formatQuantity(pricing.minBillableKg, service) });

  function selectService(serviceId: string): void {
    field.onChange(serviceId);
    setIsSheetVisible(false);
  }

  return (
    <Column gap="sm">
      <ListRow
        leading={service ? <ServiceTile kind={service.kind} size={sizes.touchTarget} /> : <IconCircle name="shirt" />}
        title={service ? formatName(service) : t('booking.form.chooseService')}
        subtitle={service && joinDetails(formatUnitPrice(service), minimumText)}
        trailing={
          <Button
            variant="link"
            label={t('common.change')}
            accessibilityLabel={t('booking.form.changeService')}
            onPress={() => setIsSheetVisible(true)}
          />
        }
      />
      {error ? <FieldError message={error} /> : null}
      <Sheet
        isVisible={isSheetVisible}
        title={t('booking.form.chooseService')}
        onClose={() => setIsSheetVisible(false)}
      >
        <Card isDivided>
          {services.map((option) => (
            <RadioRow
              key={option.id}
              leading={<ServiceTile kind={option.kind} />}
              title={formatName(option)}
              subtitle={joinDetails(
                formatUnitPrice(option),
                t('partner.services.readyIn', { duration: formatTurnaround(option) }),
              )}
              isSelected={option.id === field.value}
              onPress={() => selectService(option.id)}
            />
          ))}
        </Card>
      </Sheet>
    </Column>
  );
}
