import { useTranslation } from 'react-i18next';

import { ListRow, Stepper } from '../../../components';
import { useFormat } from '../../../hooks/useFormat';
import { useConfig } from '../../../queries/config';
import type { ServiceKind, ServiceUnit } from '../../../services/api/generated';
import { BASKET_WEIGHT_KG, MIN_QUANTITY, type Load } from './load';

type LoadStepperProps = { kind: ServiceKind; unit: ServiceUnit; load: Load; onChange: (load: Load) => void };

export function LoadStepper({ kind, unit, load, onChange }: LoadStepperProps) {
  const { t } = useTranslation();
  const { formatQuantity } = useFormat();
  const pricing = useConfig()?.pricing;
  if (!pricing) return null;
  const fieldName = unit === 'kg' ? 'estimatedKg' : 'estimatedItemCount';
  const isBelowMinimum = unit === 'kg' && load.estimatedKg < pricing.minBillableKg;
  const minimum = formatQuantity(pricing.minBillableKg, { kind, unit: 'kg' });

  function describeLoad(): string {
    if (unit === 'item') return t('booking.load.itemPrompt');
    if (load.estimatedKg <= BASKET_WEIGHT_KG / 2) return t('booking.load.smallBag');
    const basketCount = Math.round(load.estimatedKg / BASKET_WEIGHT_KG);
    return basketCount === 1 ? t('booking.load.oneBasket') : t('booking.load.severalBaskets', { basketCount });
  }

  return (
    <ListRow
      title={describeLoad()}
      subtitle={isBelowMinimum ? t('orders.price.minimum', { minimum }) : t(`booking.load.hints.${unit}`)}
      trailing={
        <Stepper
          label={t(`booking.load.labels.${unit}`)}
          value={load[fieldName]}
          onChange={(quantity) => onChange({ ...load, [fieldName]: quantity })}
          min={MIN_QUANTITY}
          max={unit === 'kg' ? pricing.maxWeightKg : pricing.maxItemCount}
          formatValue={(quantity) => formatQuantity(quantity, { kind, unit })}
        />
      }
    />
  );
}
