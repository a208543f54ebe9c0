import { useTranslation } from 'react-i18next';

import { Button, Card } from '../../../components';
import { useFormat } from '../../../hooks/useFormat';
import type { JobResponse } from '../../../services/api/generated';
import { joinDetails } from '../../../utils/joinDetails';
import { JobHeadline } from '../shared/JobHeadline';
import { RouteStops, sortStops } from '../shared/RouteStops';
import { ShopHours } from '../shared/ShopHours';

type OfferCardProps = { job: JobResponse; isFromDevice: boolean; isAccepting: boolean; onAccept: () => void };

export function OfferCard({ job, isFromDevice, isAccepting, onAccept }: OfferCardProps) {
  const { t } = useTranslation();
  const { formatDistance, formatQuantity } = useFormat();

  const [origin, destination] = sortStops(job.leg, job.district, job.partnerName);
  const distance = t(isFromDevice ? 'courier.offers.fromYou' : 'courier.offers.fromArea', {
    distance: formatDistance(job.distanceFromCourierKm),
  });
  const quantity = formatQuantity(job.weightKg ?? job.itemCount ?? 0, {
    kind: job.serviceKind,
    unit: job.weightKg === null ? 'item' : 'kg',
  });
  // A pickup's distance is measured to the district's center, and its quantity is the customer's estimate.
  const originDetails =
    job.leg === 'pickup'
      ? joinDetails(t('courier.offers.approximately', { distance }), t('orders.aboutQuantity', { quantity }))
      : joinDetails(distance, quantity);

  return (
    <Card
      variant="elevated"
      testID={`offer-${job.orderId}`}
      accessibilityLabel={t('courier.offers.card', { leg: t(`courier.legs.${job.leg}`), origin, destination })}
    >
      <JobHeadline leg={job.leg} slotStart={job.slotStart} pay={job.pay} />
      <RouteStops
        origin={{ name: origin, details: originDetails }}
        destination={{ name: destination, details: t('courier.byRoad', { distance: formatDistance(job.distanceKm) }) }}
      />
      {job.leg === 'return' && <ShopHours {...job.partnerOpening} />}
      <Button label={t('courier.offers.accept')} onPress={onAccept} isPending={isAccepting} requiresConnection />
    </Card>
  );
}
