import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/useFormat';
import { useIsOrderFetching, type Order } from '../../queries/orders';
import type { OrderEventKind, OrderEventResponse } from '../../services/api/generated';
import { SkeletonGroup, SkeletonList } from '../data/Skeleton';
import { Card } from '../display/Card';
import { Notice } from '../feedback/Notice';
import { Column } from '../primitives/Flex';
import { Text } from '../primitives/Text';
import { TimelineRow, type TimelineMarker } from './TimelineRow';
import { useEventText } from './useEventText';

const MARKER_BY_KIND: Partial<Record<OrderEventKind, TimelineMarker>> = {
  declined: 'aborted',
  cancelled: 'aborted',
  closed: 'aborted',
  courier_released: 'warning',
  delivery_failed: 'warning',
  completed: 'past',
};

function getMarker(order: Order, event: OrderEventResponse): TimelineMarker {
  const hasCountMismatch = order.garmentCount !== null && event.garmentCount !== order.garmentCount;
  if (event.kind === 'garments_counted' && hasCountMismatch) return 'warning';
  return MARKER_BY_KIND[event.kind] ?? (event === order.events?.at(-1) ? 'current' : 'past');
}

function TimelineFallback({ orderId }: { orderId: string }) {
  const { t } = useTranslation();
  const isFetching = useIsOrderFetching(orderId);
  if (!isFetching) return <Notice tone="muted" icon="time" message={t('orders.timeline.unavailable')} />;
  return (
    <SkeletonGroup>
      <SkeletonList variant="rows" count={3} />
    </SkeletonGroup>
  );
}

/** Lists the events of `order` with their evidence, newest first and grouped by day. */
export function OrderTimeline({ order }: { order: Order }) {
  const { t } = useTranslation();
  const { formatDay, formatTime } = useFormat();
  const { formatEventTitle, formatEventDetail } = useEventText(order);
  if (!order.events) return <TimelineFallback orderId={order.id} />;

  const eventsByDay = new Map<string, OrderEventResponse[]>();
  for (const event of [...order.events].reverse()) {
    const day = formatDay(event.createdAt);
    eventsByDay.set(day, [...(eventsByDay.get(day) ?? []), event]);
  }

  return (
    <Card accessibilityLabel={t('orders.timeline.title')}>
      {[...eventsByDay].map(([day, events]) => (
        <Fragment key={day}>
          <Text variant="overline" color="textMuted">
            {day}
          </Text>
          <Column>
            {events.map((event) => (
              <TimelineRow
                key={event.id}
                marker={getMarker(order, event)}
                title={formatEventTitle(event)}
                detail={formatEventDetail(event)}
                time={formatTime(event.createdAt)}
                photoUrl={event.photoUrl}
                hasConnector={event !== events.at(-1)}
              />
            ))}
          </Column>
        </Fragment>
      ))}
    </Card>
  );
}
